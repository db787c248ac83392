import { useTheme } from 'react-native-paper';

/** ThemeProvider sets `animation.scale` from the system's reduce-motion setting. */
export const useIsMotionReduced = () => useTheme().animation.scale === 0;
