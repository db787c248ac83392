import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
  useWindowDimensions,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToClose } from '../hooks/useDragToClose';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { createStylesHook, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

function SheetContent({ title, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, offset } = useDragToClose(onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { transform: [{ translateY: offset }] }]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Stack fill style={styles.title}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Stack>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <Stack
        gap="sm"
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {footer}
      </Stack>
    </Animated.View>
  );
}

/** iOS shows one modal at a time: open a second sheet from this one's `onHidden`. */
export function BottomSheet({
  title,
  isVisible,
  onClose,
  onHidden,
  footer,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const animationMs = useIsMotionReduced() ? 1 : 250;
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      customBackdrop={
        <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      }
      backdropOpacity={1}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      style={[styles.modal, { paddingTop: insets.top + spacing.xxl }]}
    >
      {/* KeyboardAvoidingView takes its layout for window coordinates, so its parent must fill the window. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        {/* On Android, a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.container}>
          <SheetContent title={title} footer={footer} onClose={onClose}>
            {children}
          </SheetContent>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0 },
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  backdrop: { flex: 1, backgroundColor: colors.overlay },
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { paddingVertical: spacing.sm },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
