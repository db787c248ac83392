import { StyleSheet } from 'react-native';
import { Meter, Row, Stack, Text } from '../../../components';
import { formatInCount } from '../matchDayLabels';
import { ReplyButtons } from './ReplyButtons';

/** The footer of a MatchCard: how many are in, and the user's reply. */
export function AttendanceRow({ matchId, attendance }) {
  const { counts, canReply, reply } = attendance;
  if (!counts) {
    return null;
  }
  return (
    <Row wrap gap="md">
      <Stack gap="xs" style={styles.count}>
        <Text variant="label" aria-live="polite">
          {formatInCount(counts)}
        </Text>
        <Meter value={counts.inCount} max={counts.playerCount} />
      </Stack>
      {canReply && <ReplyButtons matchId={matchId} reply={reply} />}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
