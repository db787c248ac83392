import { Icon, Text, Touchable } from '../../../components';
import { createStylesHook, radii, spacing, useColors } from '../../../theme';
import { formatShortMoney } from '../../../utils/money';
import { formatTime } from '../../../utils/time';

const OWNER_SOURCES = ['front_desk', 'fixture'];

function describeBooking(booking, currency) {
  const { customerName, source, balance, isWeekly } = booking;
  return {
    title: customerName,
    note: balance ? `${formatShortMoney(balance, currency)} due` : 'Paid',
    tone: OWNER_SOURCES.includes(source) ? 'violet' : 'info',
    isDue: balance > 0,
    isWeekly,
  };
}

function describeSlot(slot, currency, isPriceHidden) {
  if (slot.booking) {
    return describeBooking(slot.booking, currency);
  }
  if (slot.status === 'blocked') {
    return { title: 'Blocked', note: slot.blockReason, tone: 'error' };
  }
  if (slot.status === 'held') {
    return { title: 'On hold', note: 'Not paid yet', tone: 'warning' };
  }
  if (!slot.isOpen) {
    return { note: 'Closed' };
  }
  if (slot.hasEnded) {
    return { note: 'Not booked', isBlank: true };
  }
  return isPriceHidden
    ? { note: 'Free' }
    : { note: formatShortMoney(slot.price, currency), isFree: true };
}

export function SlotCell({
  slot,
  currency,
  height,
  isSelected,
  isDisabled,
  isPriceHidden,
  onPress,
  onLongPress,
}) {
  const styles = useStyles();
  const colors = useColors();
  const { title, note, tone, isFree, isBlank, isDue, isWeekly } = describeSlot(
    slot,
    currency,
    isPriceHidden,
  );
  const label = [
    `${slot.fieldName} ${formatTime(slot.start)}`,
    isFree ? 'Free' : title,
    isWeekly && 'Weekly',
    note,
    isSelected && 'Selected',
  ];
  const toneStyle = tone && {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: colors[tone],
  };
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.cell,
        { height },
        tone && [styles.occupied, toneStyle],
        !tone && isDisabled && styles.unavailable,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon name="check" size={16} color="accent" />}
      {isWeekly && (
        <Icon name="repeat" size={11} color={tone} style={styles.weeklyIcon} />
      )}
      {title && (
        <Text
          variant="label"
          align="center"
          numberOfLines={isSelected ? 1 : 2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {note && !(isSelected && title) ? (
        <Text
          variant="detail"
          color={isDue ? 'warning' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit={isDue}
        >
          {isBlank ? '–' : note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  occupied: { borderWidth: 0, borderBottomWidth: 3 },
  unavailable: {
    borderColor: colors.transparent,
    backgroundColor: colors.inset,
  },
  selected: {
    borderWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.accentTint,
  },
  title: { lineHeight: 15 },
  weeklyIcon: { position: 'absolute', top: 1, right: spacing.xs },
}));
