import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { Card, SectionHeader, Stack } from '../../../components';
import { spacing } from '../../../theme';

/** A card of list rows under an optional `title`. It renders nothing without rows. */
export function RowCard({ title, children }) {
  return Children.toArray(children).length === 0 ? null : (
    <Stack gap="sm">
      {title && <SectionHeader title={title} />}
      <Card isFlush style={styles.card}>
        {children}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.xs },
});
