import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { ListRow } from './ListRow';

/** A card that holds one ListRow, and takes its props. */
export function LinkCard(props) {
  return (
    <Card isFlush>
      <ListRow style={styles.row} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: 14 } });
