import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { createStylesHook, radii, spacing } from '../theme';
import { Card } from './Card';
import { Row, Stack } from './Stack';

export function SkeletonBlock({
  width = '100%',
  height = 16,
  radius = radii.sm,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]} />
  );
}

/** Pulses its SkeletonBlock children, and announces loading. */
export function Skeleton({ style, children }) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.5), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

export function CardSkeleton({ count = 3, style }) {
  return (
    <Skeleton style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="60%" />
          <SkeletonBlock height={36} />
          <Row justify="space-between">
            <SkeletonBlock width="30%" height={24} />
            <SkeletonBlock width="28%" height={40} radius={radii.full} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

function SkeletonRows({ count }) {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <Row key={index} gap="md" style={styles.row}>
      <SkeletonBlock width={40} height={40} radius={radii.full} />
      <Stack fill gap="sm">
        <SkeletonBlock width={index % 2 ? '45%' : '60%'} height={14} />
        <SkeletonBlock width={index % 2 ? '70%' : '35%'} height={10} />
      </Stack>
    </Row>
  ));
}

/** The skeleton of a list of ListRows. */
export function RowSkeleton({ count = 7, style }) {
  return (
    <Skeleton style={style}>
      <SkeletonRows count={count} />
    </Skeleton>
  );
}

/** The skeleton of a whole screen: a summary card, a section title and rows. */
export function ScreenSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.screen}>
      <SkeletonBlock height={140} radius={radii.lg} />
      <SkeletonBlock width="40%" height={20} />
      <SkeletonRows count={3} />
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { gap: spacing.md },
  screen: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { paddingVertical: 2 },
  block: { backgroundColor: colors.border },
}));
