import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
  useTheme,
} from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectThemePreference } from '../store/settingsSlice';
import { darkTheme, lightTheme } from './themes';

const paperSettings = {
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  ),
};

/** PaperProvider follows this setting itself only when it has no custom theme. */
function useReduceMotionSetting() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const preference = useSelector(selectThemePreference);
  const isMotionReduced = useReduceMotionSetting();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => ({
      ...(scheme === 'dark' ? darkTheme : lightTheme),
      animation: { scale: isMotionReduced ? 0 : 1 },
    }),
    [isMotionReduced, scheme],
  );
  // PaperProvider resets `animation.scale` to 1, so the inner provider restores it.
  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
    </PaperProvider>
  );
}

/** For screens that are dark in both themes, such as sign-in. */
export function DarkThemeProvider({ children }) {
  const { animation } = useTheme();
  const theme = useMemo(() => ({ ...darkTheme, animation }), [animation]);
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
