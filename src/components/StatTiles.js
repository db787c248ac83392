import { StyleSheet } from 'react-native';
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
          <Text
            variant="caption"
            color="muted"
            align="center"
            style={styles.label}
          >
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
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
  // Tiles are equally wide until a label outgrows this.
  label: { minWidth: 54 },
});
