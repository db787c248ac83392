import {
  useCreateTeamMutation,
  useGetTeamQuery,
  useUpdateTeamMutation,
} from '../../../api';
import { QueryState, Screen, ScreenHeader } from '../../../components';
import { TeamForm } from '../components/TeamForm';

/** Edits `teamId`, or creates a team without that parameter. */
export function TeamFormScreen({ navigation, route }) {
  const teamId = route.params?.teamId;
  const query = useGetTeamQuery({ teamId }, { skip: !teamId });
  const [createTeam] = useCreateTeamMutation();
  const [updateTeam] = useUpdateTeamMutation();

  async function saveNewTeam(teamRequest) {
    const team = await createTeam({ teamRequest }).unwrap();
    navigation.replace('Team', { teamId: team.id });
  }

  async function saveChanges(teamRequest) {
    await updateTeam({ teamId, teamRequest }).unwrap();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={teamId ? 'Edit team' : 'New team'} />
      {teamId ? (
        <QueryState query={query}>
          {team => (
            <TeamForm team={team} submitLabel="Save" onSubmit={saveChanges} />
          )}
        </QueryState>
      ) : (
        <TeamForm submitLabel="Create team" onSubmit={saveNewTeam} />
      )}
    </Screen>
  );
}
