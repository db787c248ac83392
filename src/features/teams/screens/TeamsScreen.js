import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useGetTeamInboxQuery,
  useListMyTeamsInfiniteQuery,
} from '../../../api';
import {
  Button,
  EmptyState,
  IconButton,
  PaginatedList,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Stack,
} from '../../../components';
import { JoinCodeSheet } from '../components/JoinCodeSheet';
import { PendingCard } from '../components/PendingCard';
import { TeamCard } from '../components/TeamCard';

function InboxSection({ items }) {
  return (
    <>
      <SectionHeader title="Waiting for you" icon="email-outline" />
      {items.map(item => (
        <PendingCard key={`${item.team.id}:${item.user.id}`} {...item} />
      ))}
      <SectionHeader title="Your teams" icon="shield-account" />
    </>
  );
}

export function TeamsScreen({ navigation }) {
  const teamsQuery = useListMyTeamsInfiniteQuery();
  const inboxQuery = useGetTeamInboxQuery();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const inboxItems = inboxQuery.data?.items ?? [];
  const openTeamForm = () => navigation.navigate('TeamForm');
  const refetch = () =>
    Promise.all([teamsQuery.refetch(), inboxQuery.refetch()]);

  return (
    <Screen>
      <ScreenHeader title="Teams">
        <IconButton
          icon="plus"
          label="New team"
          variant="primary"
          onPress={openTeamForm}
        />
      </ScreenHeader>
      <PaginatedList
        query={{ ...teamsQuery, refetch }}
        renderItem={team => <TeamCard team={team} />}
        header={
          <Stack gap="md">
            <Row wrap>
              <Button
                isCompact
                variant="secondary"
                icon="ticket-confirmation-outline"
                label="Join with a code"
                onPress={() => setIsEnteringCode(true)}
                style={styles.shortcut}
              />
              <Button
                isCompact
                variant="secondary"
                icon="magnify"
                label="Find a team"
                onPress={() =>
                  navigation.navigate('PlayersNearby', { tab: 'teams' })
                }
                style={styles.shortcut}
              />
            </Row>
            {inboxItems.length > 0 && <InboxSection items={inboxItems} />}
          </Stack>
        }
        empty={
          <EmptyState
            icon="shield-account"
            title="No team yet"
            message="Start a team and invite your friends, or ask to join one nearby."
            actionLabel="Create a team"
            onAction={openTeamForm}
          />
        }
      />
      <JoinCodeSheet
        isVisible={isEnteringCode}
        onClose={() => setIsEnteringCode(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
