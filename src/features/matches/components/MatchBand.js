import { Pill, Row, Text } from '../../../components';
import { createStylesHook, spacing } from '../../../theme';
import { DarkThemeProvider } from '../../../theme/ThemeProvider';
import { formatDateTime } from '../../../utils/time';

const STATUS_PILLS = {
  unscheduled: { label: 'Not scheduled', tone: 'warning' },
  scheduled: { label: 'Confirmed', tone: 'success' },
  in_progress: { label: 'Playing now', tone: 'accent' },
  finished: { label: 'Finished', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

/** The dark band at the top of a flush card, with the kick-off time and the status. */
export function MatchBand({ match }) {
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" style={styles.band}>
      <Text variant="label" color="onDark">
        {match.start ? formatDateTime(match.start) : 'Date to be set'}
      </Text>
      <DarkThemeProvider>
        <Pill {...STATUS_PILLS[match.status]} />
      </DarkThemeProvider>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  band: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderBottomWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.inverse,
  },
}));
