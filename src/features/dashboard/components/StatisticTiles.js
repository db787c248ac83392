import { StyleSheet, View } from 'react-native';
import { Row, StatTiles } from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { formatCompactNumber } from '../chartScale';

const SINGLE_ROW_MIN_WINDOW_WIDTH = 360;

const formatOptional = (value, formatValue) =>
  typeof value === 'number' ? formatValue(value) : '–';

/** One row of tiles, or two equal columns in a narrow window. */
export function StatisticTiles({ statistics }) {
  const { occupancy, rating, impressions, taps } = statistics ?? {};
  const isWide = useHasMinWidth(SINGLE_ROW_MIN_WINDOW_WIDTH);
  const stats = [
    {
      label: 'Occupancy',
      value: formatOptional(occupancy?.percentage, value => `${value}%`),
    },
    {
      label: 'Rating',
      value: formatOptional(rating, value => value.toFixed(1)),
    },
    {
      label: 'Ad views',
      value: formatOptional(impressions, formatCompactNumber),
    },
    { label: 'Ad taps', value: formatOptional(taps, formatCompactNumber) },
  ];
  return isWide ? (
    <StatTiles stats={stats} />
  ) : (
    <Row wrap>
      {stats.map(stat => (
        <View key={stat.label} style={styles.cell}>
          <StatTiles stats={[stat]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '40%' } });
