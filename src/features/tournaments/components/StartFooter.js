import { useState } from 'react';
import { useGenerateFixturesMutation } from '../../../api';
import { Button, ConfirmSheet, FormFooter, Text } from '../../../components';
import { formatCount } from '../../../utils/text';

const MIN_TEAM_COUNT = 2;

export function StartFooter({ tournament }) {
  const [generateFixtures] = useGenerateFixturesMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: tournamentId, teamCount } = tournament;
  const needsTeams = teamCount < MIN_TEAM_COUNT;
  return (
    <>
      <FormFooter>
        {needsTeams && (
          <Text variant="detail" color="muted" align="center">
            It takes at least {MIN_TEAM_COUNT} teams to start.
          </Text>
        )}
        <Button
          requiresNetwork
          label="Generate fixtures"
          isDisabled={needsTeams}
          onPress={() => setIsConfirming(true)}
        />
      </FormFooter>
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
