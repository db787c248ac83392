import { Button, ListRow, Notice, RowCard, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { CalendarAppRows } from './CalendarAppRows';

export function CalendarFeedSection({ links, onRevoke }) {
  const { sharing } = useServices();
  const [shareLink] = useAsyncAction(() => sharing.shareText(links.feedUrl));
  return (
    <>
      <Text variant="caption" color="muted">
        Subscribe in
      </Text>
      <RowCard>
        <CalendarAppRows
          icalendarUrl={links.webcalUrl}
          googleUrl={links.googleUrl}
        />
        <ListRow
          icon="link-variant"
          title="Copy or send the link"
          subtitle="To subscribe from a computer"
          onPress={shareLink}
        />
      </RowCard>
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="Anyone with the link can see when and where you play. Calendars can take a few hours to show a change."
      />
      <Button
        requiresNetwork
        variant="danger"
        label="Turn off the link"
        onPress={onRevoke}
      />
    </>
  );
}
