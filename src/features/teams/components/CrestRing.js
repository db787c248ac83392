import { View } from 'react-native';
import { createStylesHook, radii } from '../../../theme';
import { Crest } from './Crest';

export function CrestRing({ team }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Crest team={team} size={68} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 108,
    height: 108,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.inset,
  },
}));
