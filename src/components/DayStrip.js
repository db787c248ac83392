import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { joinDetails } from '../utils/text';
import { formatDate } from '../utils/time';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DAY_WIDTH = 64;
const DAY_STRIDE = DAY_WIDTH + spacing.sm;
const FULLY_VISIBLE_DAY_COUNT = 4;

const getItemLayout = (_, index) => ({
  length: DAY_STRIDE,
  offset: DAY_STRIDE * index,
  index,
});

/** `days` are `{date, note?}`. It has the screen's padding, so its parent must have none. */
export function DayStrip({ days, value, onChange }) {
  const styles = useStyles();
  const selectedIndex = days.findIndex(day => day.date === value);
  const scrollIndex =
    selectedIndex < FULLY_VISIBLE_DAY_COUNT ? 0 : selectedIndex - 2;
  const listRef = useRef(null);
  const pressedDate = useRef(value);

  // A pressed day is already in view. One chosen elsewhere, as in a calendar, may not be.
  useEffect(() => {
    if (value !== pressedDate.current) {
      pressedDate.current = value;
      const offset = scrollIndex * DAY_STRIDE;
      listRef.current.scrollToOffset({ offset, animated: false });
    }
  }, [scrollIndex, value]);

  function selectDay(date) {
    pressedDate.current = date;
    onChange(date);
  }

  function renderDay({ item: { date, note } }) {
    const isSelected = date === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={joinDetails(formatDate(date, 'EEEE d MMMM'), note)}
        onPress={() => selectDay(date)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <Text variant="caption" color={isSelected ? 'accent' : 'muted'}>
          {formatDate(date, 'EEE')}
        </Text>
        <Text variant="heading">{formatDate(date, 'd')}</Text>
        {note && (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {note}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      accessibilityLabel="Day"
      data={days}
      extraData={value}
      keyExtractor={day => day.date}
      renderItem={renderDay}
      getItemLayout={getItemLayout}
      initialNumToRender={15}
      initialScrollIndex={scrollIndex}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  day: {
    width: DAY_WIDTH,
    marginRight: spacing.sm,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentTint },
}));
