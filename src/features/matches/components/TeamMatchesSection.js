import { useNavigation } from '@react-navigation/native';
import { listPageItems, useListMatchesInfiniteQuery } from '../../../api';
import {
  CardSkeleton,
  Notice,
  QueryState,
  SectionHeader,
} from '../../../components';
import { MatchCard } from './MatchCard';

const PREVIEW_COUNT = 3;

function MatchGroupPreview({ teamId, group, title, emptyMessage }) {
  const navigation = useNavigation();
  const query = useListMatchesInfiniteQuery({
    teamId,
    group,
    limit: PREVIEW_COUNT,
  });
  const matches = listPageItems(query.currentData);
  const openList = () => navigation.push('Matches', { teamId, group });
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel="See all"
        onAction={query.hasNextPage ? openList : undefined}
      />
      <QueryState query={query} skeleton={<CardSkeleton count={1} />}>
        {() =>
          matches.length === 0 ? (
            <Notice tone="neutral" message={emptyMessage} />
          ) : (
            matches.map(match => <MatchCard key={match.id} match={match} />)
          )
        }
      </QueryState>
    </>
  );
}

export function TeamMatchesSection({ team }) {
  return (
    <>
      <MatchGroupPreview
        teamId={team.id}
        group="upcoming"
        title="Upcoming"
        emptyMessage="No upcoming matches to show."
      />
      <MatchGroupPreview
        teamId={team.id}
        group="past"
        title="Played"
        emptyMessage="No past matches to show."
      />
    </>
  );
}
