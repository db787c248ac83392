import { StyleSheet } from 'react-native';
import { Card, Meter, Row, Text } from '../../../components';
import { describeReplies, formatInCount } from '../matchDayLabels';
import { ReplyButtons } from './ReplyButtons';

/** `children` go under the counts. */
export function AttendanceSummary({ counts, children }) {
  return (
    <Card>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="heading" aria-live="polite">
          {formatInCount(counts)}
        </Text>
        <Text variant="detail" color="muted">
          {describeReplies(counts)}
        </Text>
      </Row>
      <Meter value={counts.inCount} max={counts.playerCount} />
      {children}
    </Card>
  );
}

export function AttendanceCard({ matchId, attendance }) {
  return (
    <AttendanceSummary counts={attendance.counts}>
      <ReplyButtons
        matchId={matchId}
        reply={attendance.reply}
        buttonStyle={styles.button}
      />
    </AttendanceSummary>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
