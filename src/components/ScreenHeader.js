import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTopInset } from './Screen';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

// On a narrower screen, a tab's two actions leave too little width for a full-size title.
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

function BackButton({ variant }) {
  const navigation = useNavigation();
  // A screen opened by a link right after sign-in has nothing under it.
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs');
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      variant={variant}
      onPress={goBack}
    />
  );
}

/** The header of a pushed screen. `children` are its actions. */
export function ScreenHeader({ title, subtitle, children }) {
  return (
    <Row style={styles.header}>
      <BackButton />
      <Stack fill style={styles.title}>
        <Text variant="section" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

/** The header of a tab. With `onEyebrowPress`, the titles open a chooser. */
export function TabHeader({
  title,
  eyebrow,
  eyebrowIcon,
  onEyebrowPress,
  children,
}) {
  const hasLargeTitle =
    useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_TITLE;
  const titles = (
    <>
      <Row gap="xs">
        {eyebrowIcon && <Icon name={eyebrowIcon} size={13} color="accent" />}
        <Text
          variant="caption"
          color="accent"
          numberOfLines={1}
          style={styles.eyebrow}
        >
          {eyebrow}
        </Text>
        {onEyebrowPress && (
          <Icon name="chevron-down" size={14} color="accent" />
        )}
      </Row>
      <Text
        variant={hasLargeTitle ? 'title' : 'heading'}
        role="heading"
        numberOfLines={2}
      >
        {title}
      </Text>
    </>
  );
  return (
    <Row style={styles.header}>
      <Stack fill>
        {onEyebrowPress ? (
          <Touchable
            aria-label={`${title}, ${eyebrow}. Change`}
            onPress={() => onEyebrowPress()}
            style={styles.chooser}
          >
            {titles}
          </Touchable>
        ) : (
          titles
        )}
      </Stack>
      {children}
    </Row>
  );
}

/**
 * Floats over an edge-to-edge screen's photo. Render it after the scrolling content. With a
 * `title` it is an opaque bar, dark in both themes like the photo under the status bar.
 */
export function OverlayHeader({ title, children }) {
  const { inverse } = useColors();
  const paddingTop = useTopInset() + spacing.md;
  const barStyle = title ? { backgroundColor: inverse } : styles.transparent;
  return (
    <Row
      justify="space-between"
      style={[styles.header, styles.overlay, barStyle, { paddingTop }]}
    >
      <BackButton variant="overlay" />
      {title && (
        <Stack fill style={styles.title}>
          <Text variant="section" color="onDark" numberOfLines={1}>
            {title}
          </Text>
        </Stack>
      )}
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { marginLeft: spacing.xs },
  chooser: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  eyebrow: { flexShrink: 1 },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  transparent: { pointerEvents: 'box-none' },
});
