import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useGetTeamInboxQuery,
  useListMyTeamsInfiniteQuery,
} from '../../../api';
import {
  ActionTile,
  EmptyState,
  IconButton,
  PaginatedList,
  Row,
  RowSkeleton,
  Screen,
  ScreenHeader,
  SectionHeader,
  Stack,
  Tabs,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatBadgeCount } from '../../../utils/text';
import { ConversationList } from '../../chat/components/ConversationList';
import { useUnreadMessageCount } from '../../chat/useUnreadMessageCount';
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

function TeamList({ navigation, inboxQuery }) {
  const teamsQuery = useListMyTeamsInfiniteQuery();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const inboxItems = inboxQuery.data?.items ?? [];
  const openTeamForm = () => navigation.navigate('TeamForm');
  const refetch = () =>
    Promise.all([teamsQuery.refetch(), inboxQuery.refetch()]);

  return (
    <>
      <PaginatedList
        query={{ ...teamsQuery, refetch }}
        skeleton={<RowSkeleton />}
        renderItem={team => <TeamCard team={team} />}
        header={
          <Stack gap="md">
            <Row align="stretch">
              <ActionTile
                icon="ticket-confirmation-outline"
                label="Join with a code"
                onPress={() => setIsEnteringCode(true)}
              />
              <ActionTile
                icon="magnify"
                label="Find a team"
                onPress={() =>
                  navigation.navigate('PlayersNearby', { tab: 'teams' })
                }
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
    </>
  );
}

const formatTabLabel = (name, newCount) =>
  newCount > 0 ? `${name} · ${formatBadgeCount(newCount)} new` : name;

export function TeamsScreen({ navigation, route }) {
  const inboxQuery = useGetTeamInboxQuery();
  const unreadCount = useUnreadMessageCount();
  const tab = route.params?.tab === 'chats' ? 'chats' : 'teams';
  const setTab = value => navigation.setParams({ tab: value });
  const tabs = [
    {
      value: 'teams',
      label: formatTabLabel('Teams', inboxQuery.data?.items.length),
    },
    { value: 'chats', label: formatTabLabel('Chats', unreadCount) },
  ];
  return (
    <Screen>
      <ScreenHeader title="Teams and chats">
        <IconButton
          icon="plus"
          label="New team"
          variant="primary"
          onPress={() => navigation.navigate('TeamForm')}
        />
      </ScreenHeader>
      <Tabs
        variant="segmented"
        options={tabs}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'chats' ? (
        <ConversationList onShowTeams={() => setTab('teams')} />
      ) : (
        <TeamList navigation={navigation} inboxQuery={inboxQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
