import { Row, Text, Touchable } from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';
import {
  MIN_TOUCH_SIZE,
  createStylesHook,
  radii,
  spacing,
} from '../../../theme';
import { formatDate, getDatePart } from '../../../utils/time';
import { formatFieldName } from '../fieldLabels';
import { formatSlotTime } from '../slots';

/** A search result's next free slots. One that is not on `date` also shows its day. */
export function FreeTimes({ field, date, onPress }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const slots = field.nextFreeSlots;
  return (
    <Row wrap align="stretch" style={styles.times}>
      {slots.map(slot => {
        const time = formatSlotTime(slot, slots);
        return (
          <Touchable
            key={slot.start}
            aria-label={`Book ${formatDate(slot.start)} at ${time}, ${formatFieldName(field)}`}
            disabled={isOffline}
            onPress={() => onPress(slot)}
            style={[styles.time, isOffline && styles.disabled]}
          >
            {getDatePart(slot.start) !== date && (
              <Text variant="caption" color="muted">
                {formatDate(slot.start, 'EEE d')}
              </Text>
            )}
            <Text variant="label" color={isOffline ? 'muted' : 'text'}>
              {time}
            </Text>
          </Touchable>
        );
      })}
      {slots.length === 0 && (
        <Text color="muted">Fully booked for the next 14 days</Text>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  times: { paddingHorizontal: 14, paddingBottom: spacing.md },
  time: {
    minWidth: 68,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  disabled: { borderColor: colors.border, backgroundColor: colors.inset },
}));
