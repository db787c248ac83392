import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { useInviteToTeamMutation } from '../../../api';
import {
  BottomSheet,
  Button,
  FormTextField,
  Notice,
  Stack,
  SubmitButton,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { InviteLinkSection } from './InviteLinkSection';

function UsernameForm({ teamId }) {
  const [inviteToTeam] = useInviteToTeamMutation();
  const [successMessage, setSuccessMessage] = useState(null);
  const form = useApiForm({
    defaultValues: { username: '' },
    onSubmit: async teamInvitationRequest => {
      setSuccessMessage(null);
      await inviteToTeam({ teamId, teamInvitationRequest }).unwrap();
      setSuccessMessage(`Invitation sent to ${teamInvitationRequest.username}`);
      form.reset();
    },
  });
  return (
    <Stack gap="md">
      <FormTextField
        form={form}
        name="username"
        label="Invite by username"
        icon="at"
        placeholder="Their username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <Notice message={form.formError} />
      <Notice message={successMessage} tone="success" icon="check" />
      <SubmitButton
        form={form}
        isCompact
        variant="secondary"
        label="Send invitation"
      />
    </Stack>
  );
}

export function InviteSheet({ team, isVisible, onClose }) {
  const navigation = useNavigation();

  function openPlayersNearby() {
    onClose();
    navigation.navigate('PlayersNearby');
  }

  return (
    <BottomSheet title="Invite players" isVisible={isVisible} onClose={onClose}>
      <UsernameForm teamId={team.id} />
      <Divider />
      <InviteLinkSection team={team} />
      <Button
        isCompact
        variant="text"
        icon="account-search-outline"
        label="Browse players nearby"
        onPress={openPlayersNearby}
      />
    </BottomSheet>
  );
}
