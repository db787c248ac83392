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

function SlotTileContent({ slot, time, currency, isSelected, onPress }) {
  const styles = useStyles();
  const unavailableState = UNAVAILABLE_STATES[slot.status];
  const detail = unavailableState?.label ?? formatMoney(slot.price, currency);
  const icon = isSelected ? 'check-circle' : unavailableState?.icon;
  const detailColor = isSelected ? 'accent' : 'muted';
  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${time}, ${detail}`}
        disabled={Boolean(unavailableState)}
        onPress={() => onPress(slot)}
        style={[
          styles.tile,
          unavailableState && styles.unavailable,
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
        <Row gap="xs">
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
  selected: { borderColor: colors.primary, backgroundColor: colors.accentTint },
}));
