import { StyleSheet, View } from 'react-native';
import { Row, StatTiles } from '../../../components';
import { formatCompactNumber } from '../chartScale';

const formatOptional = (value, formatValue) =>
  typeof value === 'number' ? formatValue(value) : '–';

/** Two pairs of tiles, so that a narrow screen wraps them two by two. */
export function StatisticTiles({ statistics }) {
  const { occupancy, rating, impressions, taps } = statistics ?? {};
  const complexStats = [
    {
      label: 'Occupancy',
      value: formatOptional(occupancy?.percentage, value => `${value}%`),
    },
    {
      label: 'Rating',
      value: formatOptional(rating, value => value.toFixed(1)),
    },
  ];
  const campaignStats = [
    {
      label: 'Ad views',
      value: formatOptional(impressions, formatCompactNumber),
    },
    { label: 'Ad taps', value: formatOptional(taps, formatCompactNumber) },
  ];
  return (
    <Row wrap>
      <View style={styles.pair}>
        <StatTiles stats={complexStats} />
      </View>
      <View style={styles.pair}>
        <StatTiles stats={campaignStats} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 1, minWidth: 160 } });
