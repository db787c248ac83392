import { View } from 'react-native';
import { createStylesHook, radii } from '../../../theme';
import { Crest } from './Crest';

const RING_SIZE = 108;
const RING_WIDTH = 3;
const SHIELD_SIZE = 68;

/** An uploaded crest fills the ring. */
export function CrestRing({ team }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Crest
        team={team}
        size={team.crest ? RING_SIZE - 2 * RING_WIDTH : SHIELD_SIZE}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.full,
    borderWidth: RING_WIDTH,
    borderColor: colors.primary,
    backgroundColor: colors.inset,
  },
}));
