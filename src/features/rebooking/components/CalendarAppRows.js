import { useState } from 'react';
import { Platform } from 'react-native';
import { Icon, ListRow, Notice, Stack } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

/**
 * One row per calendar app, the platform's own first.
 *
 * @param {{icalendarUrl: string, googleUrl?: string}} props `icalendarUrl` is an .ics file or feed.
 */
export function CalendarAppRows({ icalendarUrl, googleUrl }) {
  const { links } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);
  const [openUrl] = useAsyncAction(
    url => {
      setErrorMessage(null);
      return links.openUrl(url);
    },
    () =>
      setErrorMessage(
        'No app on this phone can open that. Try another option.',
      ),
  );
  const googleApp = {
    icon: 'google',
    title: 'Google Calendar',
    url: googleUrl,
  };
  const apps =
    Platform.OS === 'ios'
      ? [
          { icon: 'apple', title: 'Apple Calendar', url: icalendarUrl },
          googleApp,
        ]
      : [
          googleApp,
          {
            icon: 'calendar-import',
            title: googleUrl ? 'Another calendar app' : 'My calendar app',
            url: icalendarUrl,
          },
        ];
  return (
    <Stack>
      {apps
        .filter(app => app.url)
        .map(({ url, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            aria-label={row.title}
            trailing={<Icon name="open-in-new" color="muted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      <Notice message={errorMessage} />
    </Stack>
  );
}
