import { useState } from 'react';
import { useDeleteTournamentMutation } from '../../../api';
import {
  ConfirmSheet,
  ListRow,
  QueryState,
  RowCard,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { SanctionSections } from '../components/SanctionSections';
import { useSavedTournament } from '../useSavedTournament';

export function TournamentManagementScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const query = useSavedTournament(tournamentId);
  const [deleteTournament] = useDeleteTournamentMutation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAndLeave() {
    await deleteTournament({ tournamentId }).unwrap();
    navigation.popToTop();
  }

  return (
    <Screen>
      <ScreenHeader title="Manage" subtitle={query.currentData?.name} />
      <QueryState query={query}>
        {tournament => (
          <ScreenBody onRefresh={query.refetch}>
            <RowCard>
              <ListRow
                icon="pencil-outline"
                title="Details, cover and banner"
                onPress={() =>
                  navigation.navigate('TournamentForm', { tournament })
                }
              />
              {tournament.status === 'draft' && (
                <ListRow
                  icon="delete-outline"
                  tone="error"
                  title="Delete tournament"
                  onPress={() => setIsDeleting(true)}
                />
              )}
            </RowCard>
            {tournament.status === 'running' && (
              <SanctionSections tournament={tournament} />
            )}
          </ScreenBody>
        )}
      </QueryState>
      <ConfirmSheet
        isDestructive
        isVisible={isDeleting}
        title="Delete this tournament?"
        message="It disappears for everyone, and the captains who entered are told."
        confirmLabel="Delete"
        onConfirm={deleteAndLeave}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
