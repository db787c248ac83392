import { useState } from 'react';
import {
  useRemoveTeamMemberMutation,
  useTransferCaptaincyMutation,
} from '../../../api';
import {
  BottomSheet,
  ConfirmSheet,
  IconButton,
  ListRow,
  Stack,
} from '../../../components';

/** The captain's actions on one member. */
export function MemberMenu({ team, member }) {
  const [transferCaptaincy] = useTransferCaptaincyMutation();
  const [removeTeamMember] = useRemoveTeamMemberMutation();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const [nextSheet, setNextSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  function queueSheet(sheetName) {
    setNextSheet(sheetName);
    closeSheet();
  }

  function showNextSheet() {
    setVisibleSheet(nextSheet);
    setNextSheet(null);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={`Manage ${member.nickname}`}
        onPress={() => setVisibleSheet('menu')}
      />
      <BottomSheet
        title={member.nickname}
        isVisible={visibleSheet === 'menu'}
        onClose={closeSheet}
        onHidden={showNextSheet}
      >
        <Stack>
          <ListRow
            icon="crown-outline"
            title="Make captain"
            onPress={() => queueSheet('transfer')}
          />
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title="Remove from team"
            onPress={() => queueSheet('remove')}
          />
        </Stack>
      </BottomSheet>
      <ConfirmSheet
        isVisible={visibleSheet === 'transfer'}
        title={`Make ${member.nickname} captain?`}
        message="You stay in the team as a player, and can't undo this yourself. Your challenges that aren't confirmed yet are cancelled."
        confirmLabel="Transfer captaincy"
        onConfirm={() =>
          transferCaptaincy({
            teamId: team.id,
            captainTransferRequest: { userId: member.id },
          }).unwrap()
        }
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={visibleSheet === 'remove'}
        title={`Remove ${member.nickname}?`}
        message="They leave the team's chat and upcoming line-ups at once, and can't come back with the invite link."
        confirmLabel="Remove"
        onConfirm={() =>
          removeTeamMember({ teamId: team.id, userId: member.id }).unwrap()
        }
        onClose={closeSheet}
      />
    </>
  );
}
