import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRemoveTeamMemberMutation } from '../../../api';
import { Button, ConfirmSheet } from '../../../components';
import { useAccount } from '../../account/useAccount';

function describeLeaving(team) {
  if (team.relation !== 'captain') {
    return "You leave the team's chat and upcoming line-ups. Matches that you played stay yours.";
  }
  return team.memberCount > 1
    ? 'A team needs a captain. Use the menu beside a player to make them captain, then leave.'
    : "You're the last player, so the team is disbanded. This can't be undone.";
}

export function LeaveTeamButton({ team }) {
  const navigation = useNavigation();
  const account = useAccount();
  const [removeTeamMember] = useRemoveTeamMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function leaveTeam() {
    await removeTeamMember({ teamId: team.id, userId: account.id }).unwrap();
    navigation.popTo('Teams');
  }

  return (
    <>
      <Button
        variant="danger"
        label="Leave team"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={`Leave ${team.name}?`}
        message={describeLeaving(team)}
        confirmLabel="Leave"
        isConfirmDisabled={team.relation === 'captain' && team.memberCount > 1}
        onConfirm={leaveTeam}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
