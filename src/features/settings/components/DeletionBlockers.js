import { useLinkTo } from '@react-navigation/native';
import { ListRow, Text } from '../../../components';
import { SettingsGroup } from './SettingsGroup';

const BLOCKER_ICONS = {
  booking: 'calendar-check',
  venue_booking: 'calendar-account',
  tournament: 'trophy',
};

export function DeletionBlockers({ blockers, blockerCount }) {
  const openLink = useLinkTo();
  const unlistedCount = blockerCount - blockers.length;
  return (
    <>
      <SettingsGroup title="Settle these first">
        {blockers.map(({ kind, title, instruction, link }) => (
          <ListRow
            key={link}
            icon={BLOCKER_ICONS[kind]}
            tone="warning"
            title={title}
            subtitle={instruction}
            onPress={() => openLink(link)}
          />
        ))}
      </SettingsGroup>
      {unlistedCount > 0 && (
        <Text color="muted" align="center">
          And {unlistedCount} more after these.
        </Text>
      )}
    </>
  );
}
