import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { identityColors, radii } from '../../../theme';

const OUTCOMES = {
  win: { letter: 'W', label: 'won', color: identityColors.green },
  draw: { letter: 'D', label: 'drew', color: identityColors.slate },
  loss: { letter: 'L', label: 'lost', color: identityColors.red },
};

export function OutcomeDot({ outcome, size = 20 }) {
  const { letter, label, color } = OUTCOMES[outcome];
  return (
    <View
      role="img"
      aria-label={label}
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      <Text variant="tag" color="onDark" allowFontScaling={false}>
        {letter}
      </Text>
    </View>
  );
}

/** A team's last `outcomes`, oldest first. */
export function RecentForm({ outcomes, size }) {
  if (outcomes.length === 0) {
    return null;
  }
  const labels = outcomes.map(outcome => OUTCOMES[outcome].label);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Recent form: ${labels.join(', ')}`}
      gap="xs"
    >
      {outcomes.map((outcome, index) => (
        <OutcomeDot key={index} outcome={outcome} size={size} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
