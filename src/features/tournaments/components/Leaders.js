import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useListTournamentLeadersQuery } from '../../../api';
import {
  ChipGroup,
  EmptyState,
  QueryState,
  RowSkeleton,
  Stack,
} from '../../../components';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { LeaderCard } from './LeaderCard';

const STATISTIC_OPTIONS = [
  { value: 'goals', label: 'Goals' },
  { value: 'assists', label: 'Assists' },
  { value: 'cards', label: 'Cards' },
];

export function Leaders({ tournament }) {
  const [statistic, setStatistic] = useState('goals');
  const query = useSavedQuery(
    `tournament:${tournament.id}:${statistic}`,
    useListTournamentLeadersQuery({ tournamentId: tournament.id, statistic }),
  );
  return (
    <Stack gap="md" style={styles.container}>
      <ChipGroup
        label="Ranking"
        options={STATISTIC_OPTIONS}
        value={statistic}
        onChange={setStatistic}
      />
      <QueryState query={query} skeleton={<RowSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="soccer"
              title={`No ${statistic} yet`}
              message="Players appear here once a confirmed result names them."
            />
          ) : (
            <Stack gap="sm">
              {items.map(leader => (
                <LeaderCard
                  key={leader.user.id}
                  leader={leader}
                  statistic={statistic}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
