import { View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
import { createStylesHook } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { formatHour } from '../../../utils/time';
import { WEEKDAY_OPTIONS, getWeekdayName } from '../../ownerVenues/weeklyHours';

const LEGEND_PERCENTAGES = [0, 25, 50, 75, 100];
const MAX_HOUR_LABEL_COUNT = 4;
const CELL_GAP = 3;
const WEEKDAY_WIDTH = 38;

function HeatCell({ percentage, style }) {
  const styles = useStyles();
  return percentage === null ? (
    <View style={[styles.cell, styles.closedCell, style]} />
  ) : (
    <View style={[styles.cell, styles.openCell, style]}>
      <View style={[styles.heat, { opacity: percentage / 100 }]} />
    </View>
  );
}

function describeRow({ weekday, percentages }, hours) {
  const descriptions = percentages
    .map(
      (percentage, index) =>
        percentage && `${formatHour(hours[index])} ${percentage}%`,
    )
    .filter(Boolean);
  return `${getWeekdayName(weekday)}: ${descriptions.join(', ') || 'no bookings'}`;
}

function HeatMap({ hours, rows }) {
  const styles = useStyles();
  const hoursPerLabel = Math.ceil(hours.length / MAX_HOUR_LABEL_COUNT);
  // A label needs the width of all its hours, so a shorter last group has none.
  const labelledHours = hours.filter(
    (_, index) =>
      index % hoursPerLabel === 0 && index + hoursPerLabel <= hours.length,
  );
  const labelWidth = `${(100 * hoursPerLabel) / hours.length}%`;
  return (
    <View style={styles.grid}>
      {rows.map(row => (
        <Row
          key={row.weekday}
          accessible
          role="img"
          aria-label={describeRow(row, hours)}
          gap={null}
        >
          <Text
            variant="detail"
            color="muted"
            numberOfLines={1}
            style={styles.weekday}
          >
            {WEEKDAY_OPTIONS[row.weekday - 1].label}
          </Text>
          <View style={styles.cells}>
            {row.percentages.map((percentage, index) => (
              <HeatCell key={index} percentage={percentage} />
            ))}
          </View>
        </Row>
      ))}
      <Row aria-hidden gap={null} style={styles.hourLabels}>
        {labelledHours.map((hour, index) => (
          <Text
            key={index}
            variant="detail"
            color="muted"
            style={{ width: labelWidth }}
          >
            {formatHour(hour)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

function Legend() {
  const styles = useStyles();
  return (
    <Row aria-hidden wrap justify="space-between">
      <Row gap="xs">
        <HeatCell percentage={null} style={styles.legendCell} />
        <Text variant="detail" color="muted">
          Not on sale
        </Text>
      </Row>
      <Row gap="xs">
        <Text variant="detail" color="muted">
          Empty
        </Text>
        {LEGEND_PERCENTAGES.map(percentage => (
          <HeatCell
            key={percentage}
            percentage={percentage}
            style={styles.legendCell}
          />
        ))}
        <Text variant="detail" color="muted">
          Full
        </Text>
      </Row>
    </Row>
  );
}

export function OccupancyCard({ occupancy }) {
  const { bookedSlotCount, slotCount, percentage } = occupancy;
  if (slotCount === 0) {
    return (
      <Card>
        <Stack>
          <Text variant="row">No hours on sale in this month</Text>
          <Text variant="detail" color="muted">
            Your busy and quiet hours will show here.
          </Text>
        </Stack>
      </Card>
    );
  }
  return (
    <Card>
      <Row accessible gap="md">
        <Text variant="title">{percentage}%</Text>
        <Stack fill>
          <Text color="muted">
            {bookedSlotCount.toLocaleString('en')} of{' '}
            {formatCount(slotCount, 'hour')} booked
          </Text>
        </Stack>
      </Row>
      <HeatMap hours={occupancy.hours} rows={occupancy.rows} />
      <Legend />
      <Text variant="detail" color="muted">
        All fields. Blocked hours and days to come don't count.
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { gap: CELL_GAP },
  weekday: { width: WEEKDAY_WIDTH },
  cells: { flex: 1, flexDirection: 'row', gap: CELL_GAP },
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    height: 18,
    borderRadius: 4,
    overflow: 'hidden',
  },
  openCell: { backgroundColor: colors.inset },
  closedCell: {
    height: 2,
    alignSelf: 'center',
    backgroundColor: colors.border,
  },
  heat: { flex: 1, backgroundColor: colors.primary },
  legendCell: { flexGrow: 0, flexBasis: 12, width: 12, maxHeight: 12 },
  hourLabels: { marginLeft: WEEKDAY_WIDTH },
}));
