import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { ConversationIcon } from './ConversationIcon';

/** Precedes the first message, and says who can read the conversation. */
export function ConversationIntro({ conversation, title }) {
  return (
    <Stack gap="md" align="center" style={styles.intro}>
      <ConversationIcon conversation={conversation} size={72} />
      <Stack gap="xs">
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {conversation.team
            ? 'Say hello and plan the next match. Only your team can read this chat.'
            : 'Agree on kit colours and where to meet. Everyone in the line-up can read this chat.'}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
