import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listPageItems, useListRankingsInfiniteQuery } from '../../../api';
import {
  EmptyState,
  PaginatedList,
  RowSkeleton,
  Screen,
  ScreenHeader,
  Tabs,
} from '../../../components';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { PODIUM_SIZE, Podium } from '../components/Podium';
import { RankingRow } from '../components/RankingRow';
import { POSITION_LABELS, describeOwnRank } from '../reputationLabels';
import { useOwnRank } from '../useProfile';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'This month' },
  { value: 'all_time', label: 'All time' },
];

function OwnRankRow({ period }) {
  const account = useAccount();
  const { currentData: ownRank } = useOwnRank(period);
  return ownRank ? (
    <RankingRow
      isHighlighted
      rank={ownRank.rank}
      points={ownRank.points}
      user={account}
      title="You"
      subtitle={describeOwnRank(ownRank)}
      style={styles.ownRank}
    />
  ) : null;
}

export function RankingsScreen({ navigation }) {
  const account = useAccount();
  const [period, setPeriod] = useState('month');
  const query = useListRankingsInfiniteQuery({ period });
  const entries = listPageItems(query.currentData);

  const renderEntry = ({ rank, user, position, points }) => (
    <RankingRow
      rank={rank}
      user={user}
      points={points}
      title={user.nickname}
      subtitle={POSITION_LABELS[position]}
      isHighlighted={user.id === account.id}
      onPress={() => navigation.push('Player', { userId: user.id })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={`${account.region.name} rankings`} />
      <Tabs
        variant="segmented"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
        style={styles.tabs}
      />
      <PaginatedList
        key={period}
        query={query}
        skeleton={<RowSkeleton />}
        data={entries.slice(PODIUM_SIZE)}
        header={entries.length > 0 ? <Podium entries={entries} /> : null}
        renderItem={renderEntry}
        empty={
          entries.length === 0 && (
            <EmptyState
              icon="podium"
              title="No points yet"
              message="Rate a match for 2 points, and get 1 for every thumbs up you receive."
            />
          )
        }
      />
      {account.role === 'player' && <OwnRankRow period={period} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  ownRank: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
