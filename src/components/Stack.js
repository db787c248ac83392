import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** A column. `gap` is a key of `spacing`, and `fill` takes the parent's remaining space. */
export function Stack({ gap, align, fill, style, ...props }) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[
        styles.row,
        { justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
