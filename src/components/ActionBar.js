import { createStylesHook, spacing } from '../theme';
import { Notice } from './Notice';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** The rounded bar under a screen's content: a `caption` over a `value`, then its buttons. */
export function ActionBar({ caption, value, children }) {
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <Stack fill accessible>
        {caption && (
          <Text variant="detail" color="muted">
            {caption}
          </Text>
        )}
        {value && <Text variant="heading">{value}</Text>}
      </Stack>
      {children}
    </Row>
  );
}

/** A form's pinned submit button, under its `errorMessage`. */
export function FormFooter({ errorMessage, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.footer}>
      <Notice message={errorMessage} />
      {children}
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.xxl,
    borderRadius: 35,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
