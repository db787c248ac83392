import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomSheet, Button, TextField } from '../../../components';

// A team code has 8 characters.
const MATCH_CODE_LENGTH = 12;

/** Accepts a code as typed, or a pasted invite link or message. */
export function parseInviteCode(text) {
  const code = text.match(/\/(?:join|play)\/(\w+)/)?.[1] ?? text;
  return code.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

export function JoinCodeSheet({ isVisible, onClose }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const code = parseInviteCode(text);
  const isMatchCode = code.length === MATCH_CODE_LENGTH;

  function openInvitation() {
    if (code) {
      onClose();
      navigation.navigate(isMatchCode ? 'MatchInvitation' : 'JoinTeam', {
        code,
      });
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
          label={isMatchCode ? 'Find the match' : 'Find the team'}
          isDisabled={!code}
          onPress={openInvitation}
        />
      }
    >
      <TextField
        label="Invite code"
        hint="The code of a team or a match, or the whole link."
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
