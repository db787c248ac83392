import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFinishTournamentMutation } from '../../../api';
import { Button, ConfirmSheet, FormFooter } from '../../../components';

/** Shown to the organiser once every match has a result. */
export function FinishFooter({ tournament }) {
  const navigation = useNavigation();
  const [finishTournament] = useFinishTournamentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: tournamentId, canOrganise, status } = tournament;
  const canFinish =
    canOrganise && status === 'running' && !tournament.pendingFixtureCount;

  async function finishAndCelebrate() {
    await finishTournament({ tournamentId }).unwrap();
    navigation.push('Celebration', { tournamentId });
  }

  return (
    <>
      {canFinish && (
        <FormFooter>
          <Button
            requiresNetwork
            icon="trophy"
            label="Finish tournament"
            onPress={() => setIsConfirming(true)}
          />
        </FormFooter>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Crown the champions?"
        message="The results become final and can't be corrected any more. The top scorer gets a medal, and every player sees the celebration."
        confirmLabel="Finish and celebrate"
        onConfirm={finishAndCelebrate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
