import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export { confettiColors, identityColors } from './colors';
export * from './tokens';

export function useColors() {
  return useTheme().appColors;
}

/** Returns a hook for styles that depend on the theme. Each theme's styles are built once. */
export function createStylesHook(createStyles) {
  const stylesByColors = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, StyleSheet.create(createStyles(colors)));
    }
    return stylesByColors.get(colors);
  };
}

/** @param {'neutral'|'accent'|'success'|'warning'|'error'|'info'|'violet'|'overlay'} tone */
export function getToneColorNames(tone) {
  if (tone === 'neutral') {
    return { foreground: 'muted', background: 'inset' };
  }
  if (tone === 'overlay') {
    return { foreground: 'onDark', background: 'overlay' };
  }
  return { foreground: tone, background: `${tone}Tint` };
}
