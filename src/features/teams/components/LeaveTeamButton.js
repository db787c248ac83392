import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRemoveTeamMemberMutation } from '../../../api';
import { BottomSheet, Button, ConfirmSheet, Text } from '../../../components';
import { useAccount } from '../../account/useAccount';

const describeLeaving = team =>
  team.relation === 'captain'
    ? "You're the last player, so the team is disbanded. This can't be undone."
    : "You leave the team's chat and upcoming line-ups. Matches that you played stay yours.";

function CaptainRequiredSheet({ isVisible, onClose }) {
  return (
    <BottomSheet
      title="Choose a new captain first"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Back to the roster" onPress={onClose} />}
    >
      <Text color="muted">
        A team needs a captain. Use the menu beside a player to make them
        captain, then leave.
      </Text>
    </BottomSheet>
  );
}

export function LeaveTeamButton({ team }) {
  const navigation = useNavigation();
  const account = useAccount();
  const [removeTeamMember] = useRemoveTeamMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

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
      {team.relation === 'captain' && team.memberCount > 1 ? (
        <CaptainRequiredSheet isVisible={isConfirming} onClose={closeSheet} />
      ) : (
        <ConfirmSheet
          isDestructive
          isVisible={isConfirming}
          title={`Leave ${team.name}?`}
          message={describeLeaving(team)}
          confirmLabel="Leave"
          onConfirm={leaveTeam}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
