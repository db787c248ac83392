import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components';
import { useColors } from '../../../theme';
import { MEDALS } from '../reputationLabels';

const RING_WIDTH = 3;

/** Yellow once earned. Until then, a ring shows the progress. */
export function MedalBadge({ medal, size = 56 }) {
  const colors = useColors();
  const isEarned = medal.count > 0;
  const centre = size / 2;
  const radius = centre - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={centre}
          cy={centre}
          r={centre}
          fill={isEarned ? colors.primary : colors.inset}
        />
        {!isEarned && medal.progress > 0 && (
          <Circle
            cx={centre}
            cy={centre}
            r={radius}
            fill="none"
            stroke={colors.primary}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[
              (circumference * medal.progress) / medal.target,
              circumference,
            ]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View>
        <Icon
          name={MEDALS[medal.type].icon}
          size={size / 2}
          color={isEarned ? 'onPrimary' : 'muted'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
