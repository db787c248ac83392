import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { Row, Text, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, spacing, useColors } from '../../../theme';
import { formatMoney, getCurrencyDigits } from '../../../utils/money';
import { formatDate } from '../../../utils/time';
import { computeAxisMaximum, formatCompactNumber } from '../chartScale';
import { formatMonthAndYear } from '../months';

const PLOT_HEIGHT = 112;
const PLOT_TOP = 8;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 3;
const TICK_FRACTIONS = [1, 0.5, 0];

function Plot({ fractions, selectedIndex, columnWidth }) {
  const colors = useColors();
  const width = fractions.length * columnWidth;
  return (
    <Svg width={width} height={PLOT_BOTTOM + 1} style={styles.plot}>
      {TICK_FRACTIONS.map(fraction => {
        const y = PLOT_BOTTOM - fraction * PLOT_HEIGHT;
        return (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
        );
      })}
      {fractions.map((fraction, index) => {
        const height = Math.max(fraction * PLOT_HEIGHT, MIN_BAR_HEIGHT);
        const isSelected = index === selectedIndex;
        const barProps = {
          x: (index + 0.5) * columnWidth - BAR_WIDTH / 2,
          y: PLOT_BOTTOM - height,
          width: BAR_WIDTH,
          height,
          rx: Math.min(7, height / 2),
        };
        // The opaque rectangle hides the grid lines behind a translucent bar.
        return (
          <G key={index}>
            <Rect {...barProps} fill={colors.card} />
            <Rect
              {...barProps}
              fill={isSelected ? colors.primary : colors.muted}
              fillOpacity={isSelected ? 1 : 0.3}
            />
          </G>
        );
      })}
    </Svg>
  );
}

function Axis({ maximum }) {
  return (
    <View aria-hidden style={styles.axis}>
      {TICK_FRACTIONS.map(fraction => (
        <Text key={fraction} variant="detail" color="muted">
          {formatCompactNumber(fraction * maximum)}
        </Text>
      ))}
    </View>
  );
}

/** A bar per month. It opens at the latest month, and scrolls sideways to the earlier ones. */
export function RevenueChart({ months, currency, selectedMonth, onSelect }) {
  const scrollRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const visibleColumnCount = Math.max(
    1,
    Math.floor(viewportWidth / MIN_TOUCH_SIZE),
  );
  const columnWidth = Math.max(
    MIN_TOUCH_SIZE,
    viewportWidth / visibleColumnCount,
  );
  const values = months.map(
    ({ net }) => net / 10 ** getCurrencyDigits(currency),
  );
  const axisMaximum = computeAxisMaximum(Math.max(...values));
  const isEmpty = values.every(value => value === 0);
  return (
    <Row align="flex-start">
      {isEmpty ? (
        <Text color="muted" align="center" style={styles.emptyText}>
          No payments to show yet
        </Text>
      ) : (
        <Axis maximum={axisMaximum} />
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={columnWidth}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) =>
          setViewportWidth(nativeEvent.layout.width)
        }
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
      >
        <Row gap={null} role="radiogroup" aria-label="Month">
          <Plot
            fractions={values.map(value => value / axisMaximum)}
            selectedIndex={months.findIndex(
              ({ month }) => month === selectedMonth,
            )}
            columnWidth={columnWidth}
          />
          {months.map(({ month, net }) => (
            <Touchable
              key={month}
              role="radio"
              aria-checked={month === selectedMonth}
              aria-label={`${formatMonthAndYear(month)}: ${formatMoney(net, currency)}`}
              onPress={() => onSelect(month)}
              style={[styles.column, { width: columnWidth }]}
            >
              <Text
                variant={month === selectedMonth ? 'tag' : 'detail'}
                color={month === selectedMonth ? 'text' : 'muted'}
              >
                {formatDate(month, 'MMM')}
              </Text>
            </Touchable>
          ))}
        </Row>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_BOTTOM + PLOT_TOP, justifyContent: 'space-between' },
  emptyText: { position: 'absolute', top: spacing.xxl, left: 0, right: 0 },
  plot: { position: 'absolute', top: 0, left: 0 },
  column: { alignItems: 'center', paddingTop: PLOT_BOTTOM + spacing.sm },
});
