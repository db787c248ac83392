import { useState } from 'react';
import { useGenerateFixturesMutation } from '../../../api';
import { ActionBar, Button, ConfirmSheet } from '../../../components';
import { formatCount } from '../../../utils/text';

export function StartFooter({ tournament }) {
  const [generateFixtures] = useGenerateFixturesMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: tournamentId, teamCount, maxTeamCount } = tournament;
  return (
    <>
      <ActionBar caption="Teams" value={`${teamCount} of ${maxTeamCount}`}>
        <Button
          requiresNetwork
          label="Generate fixtures"
          isDisabled={teamCount < 2}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Start with ${formatCount(teamCount, 'team')}?`}
        message="Entry closes, waiting requests are declined, and the rules can't change any more. You set the dates next, round by round."
        confirmLabel="Start tournament"
        onConfirm={() => generateFixtures({ tournamentId }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
