import { useLinkTo } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListRow, Text } from '../../../components';
import { spacing } from '../../../theme';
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
            style={styles.row}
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

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
