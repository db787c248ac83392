import { View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { createStylesHook } from '../../../theme';
import { listStatistics } from '../resultLabels';

const ICON_NAMES = { goals: 'soccer', assists: 'shoe-cleat' };

/** A ball, a boot, or a yellow or red card. */
export function StatisticIcon({ statistic, size = 16 }) {
  const styles = useStyles();
  return statistic in ICON_NAMES ? (
    <Icon name={ICON_NAMES[statistic]} size={size} />
  ) : (
    <View style={[styles.card, styles[statistic]]} />
  );
}

/** The goals, assists and cards of `player` that are not 0. */
export function StatisticTags({ player }) {
  return (
    <Row wrap>
      {listStatistics(player).map(({ statistic, label }) => (
        <Row key={statistic} gap="xs">
          <Text variant="detail" color="muted">
            {label}
          </Text>
          <StatisticIcon statistic={statistic} />
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { width: 10, height: 14, marginHorizontal: 3, borderRadius: 2 },
  yellow: { backgroundColor: colors.primary },
  red: { backgroundColor: colors.badge },
}));
