import { useListBlockedPlayersInfiniteQuery } from '../../../api';
import {
  EmptyState,
  PaginatedList,
  RowCard,
  RowSkeleton,
  Screen,
  ScreenHeader,
} from '../../../components';
import { PlayerRow } from '../../players/components/PlayerRow';
import { UnblockButton } from '../components/UnblockButton';

export function BlockedPlayersScreen() {
  const query = useListBlockedPlayersInfiniteQuery({});
  return (
    <Screen>
      <ScreenHeader
        title="Blocked players"
        subtitle="Their messages and invitations are hidden"
      />
      <PaginatedList
        query={query}
        skeleton={<RowSkeleton count={3} />}
        renderItem={player => (
          <RowCard>
            <PlayerRow
              user={player}
              onPress={null}
              trailing={<UnblockButton player={player} />}
            />
          </RowCard>
        )}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="Nobody is blocked"
            message="To block a player, open their profile or hold one of their messages."
          />
        }
      />
    </Screen>
  );
}
