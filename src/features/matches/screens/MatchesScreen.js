import { StyleSheet } from 'react-native';
import { useListMatchesInfiniteQuery } from '../../../api';
import {
  EmptyState,
  PaginatedList,
  Screen,
  ScreenHeader,
  Tabs,
} from '../../../components';
import { spacing } from '../../../theme';
import { MatchCard } from '../components/MatchCard';

const GROUPS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Played' },
];

/** The user's matches, or those of `teamId`. */
export function MatchesScreen({ navigation, route }) {
  const { teamId, group = 'upcoming' } = route.params ?? {};
  const query = useListMatchesInfiniteQuery({ teamId, group });
  return (
    <Screen>
      <ScreenHeader title={teamId ? 'Team matches' : 'My matches'} />
      <Tabs
        options={GROUPS}
        value={group}
        onChange={value => navigation.setParams({ group: value })}
        style={styles.tabs}
      />
      <PaginatedList
        query={query}
        renderItem={match => <MatchCard match={match} />}
        empty={
          <EmptyState
            icon="soccer"
            title={group === 'past' ? 'No matches played' : 'No match planned'}
            message="A match appears here when you or a teammate books a field."
            actionLabel="Find a field"
            onAction={() => navigation.popTo('Tabs', { screen: 'Fields' })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
