import { useState } from 'react';
import {
  getErrorMessage,
  useCreateMatchInviteLinkMutation,
  useGetMatchQuery,
  useRemoveMatchInviteeMutation,
  useRevokeMatchInviteLinkMutation,
} from '../../../api';
import {
  Avatar,
  BottomSheet,
  Button,
  Card,
  ListRow,
  Notice,
  Stack,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { formatDateTime } from '../../../utils/time';
import { useAttendance } from '../useAttendance';

function SheetButton({ action, onErrorChange, ...props }) {
  const [runAction, isPending] = useAsyncAction(
    () => {
      onErrorChange(null);
      return action();
    },
    error => onErrorChange(getErrorMessage(error)),
  );
  return <Button isLoading={isPending} onPress={runAction} {...props} />;
}

function InviteeList({ matchId, onErrorChange }) {
  const [removeInvitee] = useRemoveMatchInviteeMutation();
  const lineUp = useGetMatchQuery({ matchId }).currentData?.lineUp ?? [];
  const invitees = lineUp.filter(entry => entry.origin === 'invitee');
  if (invitees.length === 0) {
    return null;
  }
  return (
    <Stack>
      <Text variant="caption" color="muted" role="heading">
        Joined by link
      </Text>
      {invitees.map(({ user }) => (
        <ListRow
          key={user.id}
          leading={<Avatar user={user} />}
          title={user.nickname}
          trailing={
            <SheetButton
              isCompact
              requiresNetwork
              variant="secondary"
              label="Remove"
              aria-label={`Remove ${user.nickname}`}
              action={() =>
                removeInvitee({ matchId, userId: user.id }).unwrap()
              }
              onErrorChange={onErrorChange}
            />
          }
        />
      ))}
    </Stack>
  );
}

export function MatchInviteSheet({ match, isVisible, onClose }) {
  const matchId = match.id;
  const { sharing } = useServices();
  const inviteUrl = useAttendance(matchId)?.inviteUrl;
  const [errorMessage, setErrorMessage] = useState(null);
  const [createLink] = useCreateMatchInviteLinkMutation();
  const [revokeLink] = useRevokeMatchInviteLinkMutation();
  const shareLink = () =>
    sharing.shareText(
      `Are you in? ${formatDateTime(match.start)}, ${match.venueName}: ${inviteUrl}`,
    );

  const footer = inviteUrl ? (
    <>
      <SheetButton
        icon="share-variant"
        label="Share link"
        action={shareLink}
        onErrorChange={setErrorMessage}
      />
      <SheetButton
        requiresNetwork
        variant="danger"
        label="Revoke link"
        action={() => revokeLink({ matchId }).unwrap()}
        onErrorChange={setErrorMessage}
      />
    </>
  ) : (
    <SheetButton
      requiresNetwork
      icon="link-variant"
      label="Create a link"
      action={() => createLink({ matchId }).unwrap()}
      onErrorChange={setErrorMessage}
    />
  );

  return (
    <BottomSheet
      title="Invite friends"
      isVisible={isVisible}
      onClose={onClose}
      footer={footer}
    >
      <Text color="muted">
        Anyone with the link can join this match's line-up and chat, until
        kick-off or until you revoke it.
        {match.homeTeam && ` ${match.homeTeam.name} is already invited.`}
      </Text>
      {inviteUrl && (
        <Card isHighlighted>
          <Text variant="row" align="center" selectable>
            {inviteUrl}
          </Text>
        </Card>
      )}
      <Notice message={errorMessage} />
      <InviteeList matchId={matchId} onErrorChange={setErrorMessage} />
    </BottomSheet>
  );
}
