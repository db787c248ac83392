import { useGetPlayerQuery } from '../../../api';
import {
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { PlayerSafetySection } from '../../safety/components/PlayerSafetySection';
import { PlayerHero } from '../components/PlayerHero';
import { PlayerInviteSection } from '../components/PlayerInviteSection';
import { PlayerTeamsSection } from '../components/PlayerTeamsSection';

export function PlayerScreen({ route }) {
  const query = useGetPlayerQuery({ userId: route.params.userId });
  return (
    <Screen>
      <ScreenHeader title="Player" />
      <QueryState query={query}>
        {player => (
          <ScreenBody onRefresh={query.refetch}>
            <PlayerHero player={player} />
            <PlayerTeamsSection player={player} />
            <PlayerInviteSection player={player} />
            <PlayerSafetySection player={player} />
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
