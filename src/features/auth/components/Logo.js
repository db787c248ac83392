import { View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { createStylesHook, radii } from '../../../theme';

export function Logo() {
  const styles = useStyles();
  return (
    <Row gap="md" accessible role="heading" aria-label="Kickslot">
      <View style={styles.tile}>
        <Icon name="soccer" size={34} color="onPrimary" />
      </View>
      <Text variant="display">
        Kick
        <Text variant="display" color="accent">
          slot
        </Text>
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
}));
