import { StyleSheet } from 'react-native';
import {
  getErrorMessage,
  useCreateTeamInviteLinkMutation,
  useRevokeTeamInviteLinkMutation,
} from '../../../api';
import { Button, Card, Notice, Row, Stack, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

function ActiveLink({ team }) {
  const { sharing } = useServices();
  const { code, url } = team.inviteLink;
  const [revokeLink, revocation] = useRevokeTeamInviteLinkMutation();
  const [shareLink] = useAsyncAction(() =>
    sharing.shareText(
      `Join ${team.name} on Kickslot with code ${code}: ${url}`,
    ),
  );
  return (
    <>
      <Card isHighlighted>
        <Stack align="center">
          <Text variant="caption" color="muted">
            Invite code
          </Text>
          <Text variant="title" selectable style={styles.code}>
            {code}
          </Text>
        </Stack>
      </Card>
      <Notice message={revocation.error && getErrorMessage(revocation.error)} />
      <Row wrap>
        <Button
          isCompact
          requiresNetwork
          variant="danger"
          label="Revoke link"
          isLoading={revocation.isLoading}
          onPress={() => revokeLink({ teamId: team.id })}
          style={styles.button}
        />
        <Button
          isCompact
          icon="share-variant"
          label="Share link"
          onPress={shareLink}
          style={styles.button}
        />
      </Row>
    </>
  );
}

export function InviteLinkSection({ team }) {
  const [createLink, creation] = useCreateTeamInviteLinkMutation();
  return (
    <Stack gap="md">
      <Stack>
        <Text variant="label">Invite by link</Text>
        <Text variant="detail" color="muted">
          Anyone with the link or its code can join, until you revoke it.
        </Text>
      </Stack>
      <Notice message={creation.error && getErrorMessage(creation.error)} />
      {team.inviteLink ? (
        <ActiveLink team={team} />
      ) : (
        <Button
          requiresNetwork
          icon="link-variant"
          label="Create a link"
          isLoading={creation.isLoading}
          onPress={() => createLink({ teamId: team.id })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  button: { flexGrow: 1 },
});
