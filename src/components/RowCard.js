import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Stack } from './Stack';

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
