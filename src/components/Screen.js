import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../hooks/useIsOffline';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStylesHook, spacing } from '../theme';
import { OfflineBanner } from './OfflineBanner';

/** The top inset that a photo screen's content must clear. The offline banner takes it over. */
export function useTopInset() {
  const insets = useSafeAreaInsets();
  return useIsOffline() ? 0 : insets.top;
}

/**
 * The root of every screen: safe areas, status bar, keyboard avoidance and the offline banner.
 * With `isEdgeToEdge`, the content starts under the status bar; see `useTopInset`.
 */
export function Screen({ isEdgeToEdge, children }) {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = useTopInset();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasDarkTop = theme.dark || isEdgeToEdge || isOffline;
  const safeAreaStyle = {
    paddingTop: isEdgeToEdge ? 0 : topInset,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {isFocused && (
        <StatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />
      )}
      {isOffline && <OfflineBanner />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling content, padded and evenly spaced unless `isFlush`. */
export function ScreenBody({ onRefresh, isFlush, style, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.fill}
      contentContainerStyle={[styles.body, !isFlush && styles.padded, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xxl },
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
