import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  useListNearbyPlayersInfiniteQuery,
  useListNearbyTeamsInfiniteQuery,
} from '../../../api';
import {
  Card,
  EmptyState,
  PaginatedList,
  RowSkeleton,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { TeamCard } from '../../teams/components/TeamCard';
import { PlayerRow } from './PlayerRow';

function NoSearchResults({ search }) {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No results"
      message={`Nothing in your region matches “${search}”. Check the spelling, or try part of the name.`}
    />
  );
}

function describePlayer({ username, teams }) {
  const teamNames = teams.map(team => team.name).join(', ');
  return joinDetails(`@${username}`, teamNames || 'No team');
}

export function NearbyPlayerList({ search }) {
  return (
    <PaginatedList
      query={useListNearbyPlayersInfiniteQuery({ search })}
      keyboardDismissMode="on-drag"
      skeleton={<RowSkeleton />}
      renderItem={player => (
        <Card isFlush>
          <PlayerRow
            user={player}
            subtitle={describePlayer(player)}
            style={styles.player}
          />
        </Card>
      )}
      empty={
        search ? (
          <NoSearchResults search={search} />
        ) : (
          <EmptyState
            icon="account-group"
            title="You're the first here"
            message="Share your team's invite link to bring your friends to Kickslot."
          />
        )
      }
    />
  );
}

export function NearbyTeamList({ search }) {
  const navigation = useNavigation();
  return (
    <PaginatedList
      query={useListNearbyTeamsInfiniteQuery({ search })}
      keyboardDismissMode="on-drag"
      skeleton={<RowSkeleton />}
      renderItem={team => <TeamCard team={team} />}
      empty={
        search ? (
          <NoSearchResults search={search} />
        ) : (
          <EmptyState
            icon="shield-account"
            title="No teams here yet"
            message="Start the first team in your region."
            actionLabel="Create a team"
            onAction={() => navigation.navigate('TeamForm')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
