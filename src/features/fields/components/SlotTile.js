import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';

const UNAVAILABLE_STATES = {
  held: { label: 'On hold', icon: 'timer-sand' },
  booked: { label: 'Booked', icon: 'lock' },
  blocked: { label: 'Blocked', icon: 'cancel' },
};
const RELATION_STATES = {
  ownHold: { label: 'Your hold', icon: 'timer-sand' },
  ownBooking: { label: 'Yours', icon: 'account-check' },
  alert: { label: 'Alert on', icon: 'bell-ring' },
};

/** `relation` is the result of `getSlotRelation`. A held or booked slot is a button. */
function SlotTileContent({
  slot,
  relation,
  time,
  currency,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const unavailableState =
    RELATION_STATES[relation] ?? UNAVAILABLE_STATES[slot.status];
  const detail = unavailableState?.label ?? formatMoney(slot.price, currency);
  const icon = isSelected ? 'check-circle' : unavailableState?.icon;
  const detailColor = isSelected || relation ? 'accent' : 'muted';
  return (
    <View style={styles.cell}>
      <Touchable
        role={unavailableState ? 'button' : 'checkbox'}
        aria-checked={unavailableState ? undefined : isSelected}
        aria-label={`${time}, ${detail}`}
        disabled={slot.status === 'blocked'}
        onPress={() => onPress(slot)}
        style={[
          styles.tile,
          unavailableState && styles.unavailable,
          relation && styles.related,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="row"
          align="center"
          color={unavailableState ? 'muted' : 'text'}
        >
          {time}
        </Text>
        <Row wrap gap="xs" justify="center">
          {icon && <Icon name={icon} size={12} color={detailColor} />}
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        </Row>
      </Touchable>
    </View>
  );
}

export const SlotTile = memo(SlotTileContent);

const useStyles = createStylesHook(colors => ({
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.transparent },
  related: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentTint },
}));
