import { StyleSheet, View } from 'react-native';
import { Icon, Row, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, radii } from '../../../theme';
import { formatCount } from '../../../utils/text';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarInput({ value, onChange, size = 32 }) {
  return (
    <Row
      role="radiogroup"
      aria-label="Field condition"
      gap={null}
      justify="space-evenly"
    >
      {STAR_COUNTS.map(starCount => (
        <Touchable
          key={starCount}
          role="radio"
          aria-label={formatCount(starCount, 'star')}
          aria-checked={starCount === value}
          onPress={() => onChange(starCount)}
          style={styles.star}
        >
          {starCount <= value && (
            <Icon name="star" size={size} color="primary" style={styles.fill} />
          )}
          <View>
            <Icon name="star-outline" size={size} color="accent" />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  fill: { position: 'absolute' },
});
