import { StatusBar, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { QueryState, Stack } from '../../../components';
import { createStylesHook } from '../../../theme';
import { Logo } from '../components/Logo';

/** Shown while a stored session's account loads for the first time. */
export function LaunchScreen({ query }) {
  const styles = useStyles();
  const theme = useTheme();
  const spinner = (
    <Stack gap="xxl" align="center">
      <Logo />
      <ActivityIndicator aria-label="Loading" />
    </Stack>
  );
  return (
    <View style={styles.screen}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <QueryState query={query} skeleton={spinner}>
        {() => spinner}
      </QueryState>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
