import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

/** Bold numbers over small capitals. `stats` are `{label, value}`. */
export function StatTiles({ stats }) {
  return (
    <Row wrap align="stretch">
      {stats.map(({ label, value }) => (
        <Card key={label} accessible isFlush style={styles.tile}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
