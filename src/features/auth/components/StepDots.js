import { View } from 'react-native';
import { Row } from '../../../components';
import { createStylesHook, radii } from '../../../theme';

export function StepDots({ stepIndex, stepCount }) {
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index <= stepIndex && styles.reached,
            index === stepIndex && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
  current: { width: 24 },
}));
