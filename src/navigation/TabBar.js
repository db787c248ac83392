import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { Icon, Row, Text, Touchable } from '../components';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { createStylesHook, radii, spacing } from '../theme';

function TabBarItem({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [selection] = useState(() => new Animated.Value(Number(isSelected)));
  const color = isSelected ? 'accent' : 'muted';

  useEffect(() => {
    const toValue = Number(isSelected);
    if (isMotionReduced) {
      selection.setValue(toValue);
    } else {
      Animated.spring(selection, { toValue, useNativeDriver: true }).start();
    }
  }, [isMotionReduced, isSelected, selection]);

  const interpolateSelection = outputRange =>
    selection.interpolate({ inputRange: [0, 1], outputRange });
  const transform = [
    { translateY: interpolateSelection([2, -1]) },
    { scale: interpolateSelection([1, 1.15]) },
  ];
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <Animated.View style={{ transform }}>
        <Icon name={icon} size={22} color={color} />
      </Animated.View>
      <Animated.View style={[styles.indicator, { opacity: selection }]} />
      <Text
        variant={isSelected ? 'tag' : 'detail'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <Row
      role="tablist"
      gap={null}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          label={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Items are equally wide until a label outgrows `minWidth`.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.sm,
  },
  indicator: {
    width: 18,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  label: { fontSize: 11 },
}));
