import {
  useCreateTournamentMutation,
  useUpdateTournamentMutation,
} from '../../../api';
import { FormTextField, Screen, ScreenHeader } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { FormBody } from '../components/FormBody';
import { PictureInput } from '../components/PictureInput';
import { RuleInputs } from '../components/RuleInputs';

const getDefaultValues = tournament => ({
  name: tournament?.name ?? '',
  description: tournament?.description ?? '',
  format: tournament?.format ?? 'league',
  isDoubleRoundRobin: tournament?.isDoubleRoundRobin ?? false,
  tieBreak: tournament?.tieBreak ?? 'goal_difference',
  maxTeamCount: tournament?.maxTeamCount ?? 8,
  coverId: tournament?.cover?.id ?? null,
  bannerId: tournament?.banner?.id ?? null,
});

/** Edits the `tournament` parameter, or creates a tournament without it. */
export function TournamentFormScreen({ navigation, route }) {
  const tournament = route.params?.tournament;
  const [createTournament] = useCreateTournamentMutation();
  const [updateTournament] = useUpdateTournamentMutation();
  const form = useApiForm({
    defaultValues: getDefaultValues(tournament),
    async onSubmit(tournamentRequest) {
      if (tournament) {
        const tournamentId = tournament.id;
        await updateTournament({ tournamentId, tournamentRequest }).unwrap();
        navigation.goBack();
      } else {
        const { id } = await createTournament({ tournamentRequest }).unwrap();
        navigation.replace('Tournament', { tournamentId: id });
      }
    },
  });
  return (
    <Screen>
      <ScreenHeader title={tournament ? 'Edit tournament' : 'New tournament'} />
      <FormBody
        form={form}
        submitLabel={tournament ? 'Save changes' : 'Open for entry'}
      >
        <FormTextField
          form={form}
          name="name"
          label="Name"
          placeholder="Thursday Night League"
          autoCapitalize="words"
        />
        {(!tournament || tournament.status === 'draft') && (
          <RuleInputs form={form} />
        )}
        <FormTextField
          multiline
          form={form}
          name="description"
          label="About (optional)"
          placeholder="Match days, team size, entry fee, prizes"
        />
        <PictureInput
          form={form}
          name="coverId"
          label="Cover"
          hint="At the top of the tournament's page."
          initialImage={tournament?.cover}
        />
        <PictureInput
          form={form}
          name="bannerId"
          label="Banner"
          hint="In the city's list. Without one, the cover is used."
          initialImage={tournament?.banner}
        />
      </FormBody>
    </Screen>
  );
}
