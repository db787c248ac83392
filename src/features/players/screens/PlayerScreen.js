import { useGetPlayerProfileQuery, useGetPlayerQuery } from '../../../api';
import {
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { ProfileCard } from '../../reputation/components/ProfileCard';
import { ProfileHighlights } from '../../reputation/components/ProfileHighlights';
import { ProfileHistory } from '../../reputation/components/ProfileHistory';
import { describePlayingStyle } from '../../reputation/reputationLabels';
import { PlayerSafetySection } from '../../safety/components/PlayerSafetySection';
import { PlayerInviteSection } from '../components/PlayerInviteSection';
import { PlayerTeamsSection } from '../components/PlayerTeamsSection';

export function PlayerScreen({ route }) {
  const { userId } = route.params;
  const query = useGetPlayerQuery({ userId });
  const profileQuery = useGetPlayerProfileQuery({ userId });
  const profile = profileQuery.currentData;
  const refresh = () => Promise.all([query.refetch(), profileQuery.refetch()]);
  return (
    <Screen>
      <ScreenHeader
        title="Player"
        subtitle={query.currentData && `@${query.currentData.username}`}
      />
      <QueryState query={query}>
        {player => (
          <ScreenBody onRefresh={refresh}>
            <ProfileCard
              user={player}
              subtitle={joinDetails(
                profile && describePlayingStyle(profile),
                player.regionName,
              )}
              bio={profile?.bio}
              points={profile?.popularity}
            />
            <ProfileHighlights query={profileQuery} />
            <PlayerTeamsSection player={player} />
            <PlayerInviteSection player={player} />
            {profile && <ProfileHistory profile={profile} />}
            <PlayerSafetySection player={player} />
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
