import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomSheet, Button, TextField } from '../../../components';

/** Accepts a code as typed, or a pasted invite link or message. */
export function parseInviteCode(text) {
  const code = text.match(/\/join\/(\w+)/)?.[1] ?? text;
  return code.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

export function JoinCodeSheet({ isVisible, onClose }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const code = parseInviteCode(text);

  function openInvitation() {
    if (code) {
      onClose();
      navigation.navigate('JoinTeam', { code });
    }
  }

  return (
    <BottomSheet
      title="Join with a code"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          requiresNetwork
          label="Find the team"
          isDisabled={!code}
          onPress={openInvitation}
        />
      }
    >
      <TextField
        label="Invite code"
        hint="The 8 characters that the captain sent you, or the whole link."
        icon="ticket-confirmation-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={300}
        returnKeyType="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={openInvitation}
      />
    </BottomSheet>
  );
}
