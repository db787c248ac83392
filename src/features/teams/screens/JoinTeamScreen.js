import {
  getErrorMessage,
  useGetTeamByCodeQuery,
  useJoinTeamByCodeMutation,
} from '../../../api';
import {
  Button,
  FormFooter,
  Notice,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { RosterSection } from '../components/RosterSection';
import { TeamHero } from '../components/TeamHero';
import { isTeamMember } from '../teamRelations';

/** Opened by an invite link or code. The player joins only by pressing the button. */
export function JoinTeamScreen({ navigation, route }) {
  const { code } = route.params;
  const query = useGetTeamByCodeQuery({ code });
  const [joinTeamByCode, { error }] = useJoinTeamByCodeMutation();
  const [joinTeam, isJoining] = useAsyncAction(async () => {
    const { data: team } = await joinTeamByCode({ code });
    if (team) {
      navigation.replace('Team', { teamId: team.id });
    }
  });

  return (
    <Screen>
      <ScreenHeader title="Team invitation" />
      <QueryState query={query}>
        {team => (
          <>
            <ScreenBody onRefresh={query.refetch}>
              <TeamHero team={team} />
              <Notice
                tone="accent"
                message={
                  isTeamMember(team)
                    ? "You're already in this team."
                    : "You're invited. Join to be in this team's line-ups and chat."
                }
              />
              <RosterSection team={team} />
            </ScreenBody>
            <FormFooter errorMessage={error && getErrorMessage(error)}>
              <Button
                requiresNetwork
                label={isTeamMember(team) ? 'Open team' : 'Join team'}
                isLoading={isJoining}
                onPress={joinTeam}
              />
            </FormFooter>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
