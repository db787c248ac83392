import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  listPageItems,
  useListMyChallengesInfiniteQuery,
  useListNearbyChallengesInfiniteQuery,
  useListVacanciesInfiniteQuery,
} from '../../../api';
import { EmptyState, PaginatedList, Stack } from '../../../components';
import { spacing } from '../../../theme';
import { hasActiveFilter } from '../../fields/searchFilters';
import { VacanciesSection } from '../../matchDay/components/VacanciesSection';
import { ChallengeCard } from './ChallengeCard';
import { ChallengeFilters } from './ChallengeFilters';

// No socket event tells other users that a challenge or a vacancy has opened or closed.
const POLLING_INTERVAL_MS = 30000;
const MAX_VACANCY_COUNT = 2;

function NoChallenges({ title, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="sword-cross"
      title={title}
      message={message}
      actionLabel="Post a challenge"
      onAction={() => navigation.navigate('ChallengeForm')}
    />
  );
}

export function NearbyChallengeList() {
  const [filters, setFilters] = useState({});
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  const query = useListNearbyChallengesInfiniteQuery(filters, {
    pollingInterval,
  });
  const vacanciesQuery = useListVacanciesInfiniteQuery(
    { limit: MAX_VACANCY_COUNT },
    { pollingInterval },
  );
  const refetch = () =>
    Promise.all([query.refetch(), vacanciesQuery.refetch()]);
  const empty = hasActiveFilter(filters) ? (
    <EmptyState
      icon="filter-off-outline"
      tone="neutral"
      title="Nothing matches"
      message="No open challenge fits these filters."
      actionLabel="Clear filters"
      onAction={() => setFilters({})}
    />
  ) : (
    <NoChallenges
      title="No open challenges"
      message="Post a slot, and split the price with the team that accepts."
    />
  );
  return (
    <>
      <ChallengeFilters
        filters={filters}
        onChange={changes => setFilters({ ...filters, ...changes })}
      />
      <PaginatedList
        query={{ ...query, refetch }}
        renderItem={challenge => (
          <ChallengeCard isNearby challenge={challenge} />
        )}
        empty={empty}
        {...(!query.hasNextPage && {
          ListFooterComponent: (
            <Stack gap="md">
              <VacanciesSection
                vacancies={listPageItems(vacanciesQuery.currentData)}
              />
            </Stack>
          ),
        })}
      />
    </>
  );
}

export function MyChallengeList() {
  return (
    <PaginatedList
      query={useListMyChallengesInfiniteQuery({})}
      renderItem={challenge => <ChallengeCard challenge={challenge} />}
      contentContainerStyle={styles.myList}
      empty={
        <NoChallenges
          title="No challenges yet"
          message="The challenges that your teams post or accept appear here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ myList: { paddingTop: spacing.xs } });
