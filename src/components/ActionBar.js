import { Children } from 'react';
import { createStylesHook, spacing } from '../theme';
import { Notice } from './Notice';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * The rounded bar under a screen's content: a `caption` over a `value`, then its buttons. A button
 * that does not fit beside them wraps to a full-width row, so an amount is never broken.
 */
export function ActionBar({ caption, value, children }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.bar}>
      <Stack accessible style={styles.summary}>
        {caption && (
          <Text variant="detail" color="muted">
            {caption}
          </Text>
        )}
        {value && <Text variant="heading">{value}</Text>}
      </Stack>
      {Children.map(
        children,
        child => child && <Stack style={styles.action}>{child}</Stack>,
      )}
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
    borderRadius: 35,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  // Takes nearly all the free width of a row that it shares with a button.
  summary: { flexGrow: 1000, flexShrink: 1, paddingLeft: spacing.lg },
  action: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
