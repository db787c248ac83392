import { View } from 'react-native';
import { Row } from '../../../components';
import { createStylesHook, radii } from '../../../theme';
import { SETUP_STEPS } from '../setupSteps';

export const describeProgress = complex =>
  `${complex.completedSteps.length} of ${SETUP_STEPS.length} steps done`;

export function SetupProgress({ complex }) {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      {SETUP_STEPS.map(({ key }, index) => (
        <View
          key={key}
          style={[
            styles.segment,
            index < complex.completedSteps.length && styles.completed,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  completed: { backgroundColor: colors.primary },
}));
