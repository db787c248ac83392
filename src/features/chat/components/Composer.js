import { IconButton, Row, Stack, Text, TextField } from '../../../components';
import { MIN_TOUCH_SIZE, createStylesHook, spacing } from '../../../theme';
import { useDraft } from '../useDraft';

// The server's limit, in code points. It is checked here so that the text stays editable.
const MAX_TEXT_LENGTH = 1000;

export function Composer({ conversationId, isConnected, onSend }) {
  const styles = useStyles();
  const [draft, setDraft] = useDraft(conversationId);
  const text = draft.trim();
  const excessLength = Array.from(text).length - MAX_TEXT_LENGTH;
  const canSend = isConnected && text !== '' && excessLength <= 0;

  function sendDraft() {
    onSend(text);
    setDraft('');
  }

  return (
    <Stack gap="sm" style={styles.composer}>
      {!isConnected && (
        <Text role="status" variant="detail" color="muted" align="center">
          Not connected. You can write again once chat reconnects.
        </Text>
      )}
      {excessLength > 0 && (
        <Text role="alert" variant="detail" color="error">
          A message has at most 1,000 characters. Remove {excessLength}.
        </Text>
      )}
      <Row align="flex-end">
        <Stack fill style={!isConnected && styles.disabled}>
          <TextField
            multiline
            aria-label="Message"
            placeholder="Message"
            readOnly={!isConnected}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </Stack>
        <IconButton
          icon="send"
          label="Send"
          variant={canSend ? 'primary' : undefined}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  composer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 124 },
  disabled: { opacity: 0.6 },
}));
