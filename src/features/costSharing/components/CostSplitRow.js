import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components';
import { useBookingMatch } from '../../matches/useBookingMatch';
import { summarizeSplit } from '../shareLabels';
import { useCostSplit } from '../useCostSplit';

/** Whether the user has a share, or can request some. */
export const hasSplitToShow = split =>
  Boolean(split?.ownShare || (split?.isBooker && !split.isCancelled));

export function CostSplitRow({ matchId, split, style }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="call-split"
      title={split.isBooker ? 'Split the cost' : 'Your share'}
      subtitle={summarizeSplit(split)}
      onPress={() => navigation.navigate('CostSplit', { matchId })}
      style={style}
    />
  );
}

function MatchSplitCard({ matchId }) {
  const { split } = useCostSplit(matchId);
  return (
    hasSplitToShow(split) && (
      <Card isFlush>
        <CostSplitRow matchId={matchId} split={split} style={styles.row} />
      </Card>
    )
  );
}

export function BookingSplitCard({ booking }) {
  const match = useBookingMatch(booking);
  return match ? <MatchSplitCard matchId={match.id} /> : null;
}

const styles = StyleSheet.create({ row: { padding: 14 } });
