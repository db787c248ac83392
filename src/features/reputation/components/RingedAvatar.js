import { View } from 'react-native';
import { Avatar } from '../../../components';
import { createStylesHook, radii } from '../../../theme';

export function RingedAvatar(props) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Avatar {...props} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
