import { useNavigation } from '@react-navigation/native';
import { LinkCard, ListRow } from '../../../components';
import { useBookingMatch } from '../../matches/useBookingMatch';
import { summarizeSplit } from '../shareLabels';
import { useCostSplit } from '../useCostSplit';

/** Whether the user has a share, or can request some. */
export const hasSplitToShow = split =>
  Boolean(split?.ownShare || (split?.isBooker && !split.isCancelled));

export function CostSplitRow({ matchId, split, RowComponent = ListRow }) {
  const navigation = useNavigation();
  return (
    <RowComponent
      icon="call-split"
      title={split.isBooker ? 'Split the cost' : 'Your share'}
      subtitle={summarizeSplit(split)}
      onPress={() => navigation.navigate('CostSplit', { matchId })}
    />
  );
}

function MatchSplitCard({ matchId }) {
  const { split } = useCostSplit(matchId);
  return (
    hasSplitToShow(split) && (
      <CostSplitRow matchId={matchId} split={split} RowComponent={LinkCard} />
    )
  );
}

export function BookingSplitCard({ booking }) {
  const match = useBookingMatch(booking);
  return match ? <MatchSplitCard matchId={match.id} /> : null;
}
