import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useListTournamentsInfiniteQuery } from '../../../api';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  TabHeader,
  Tabs,
} from '../../../components';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { TournamentCard } from '../components/TournamentCard';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
];
const EMPTY_TITLES = {
  all: 'No leagues here yet',
  mine: 'None of your own yet',
  open: 'Nothing is open for entry',
  finished: 'Nothing has finished yet',
};

export function LeaguesScreen({ navigation }) {
  const { role, region } = useAccount();
  const [filter, setFilter] = useState('all');
  const query = useSavedQuery(
    `tournaments:${filter}`,
    useListTournamentsInfiniteQuery({ filter }),
  );
  const openForm =
    role === 'player' ? null : () => navigation.navigate('TournamentForm');

  return (
    <Screen>
      <TabHeader title="Leagues" eyebrow={region.city}>
        {openForm && (
          <IconButton
            icon="plus"
            variant="primary"
            label="New tournament"
            onPress={openForm}
          />
        )}
      </TabHeader>
      <Tabs
        variant="segmented"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
        style={styles.tabs}
      />
      <PaginatedList
        query={query}
        renderItem={tournament => <TournamentCard tournament={tournament} />}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={EMPTY_TITLES[filter]}
            message={
              openForm
                ? 'Run a league or a cup, and fill your fields every week.'
                : `Venues in ${region.city} post their leagues and cups here. When one is open, your captain can ask to enter.`
            }
            actionLabel="Create a tournament"
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
