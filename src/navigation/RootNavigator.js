import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { ToastHost } from '../components/ToastHost';
import {
  AccountContext,
  useAccountQuery,
} from '../features/account/useAccount';
import { usePendingRevocation } from '../features/account/usePendingRevocation';
import { onboardingRoutes, signedOutRoutes } from '../features/auth/routes';
import { LaunchScreen } from '../features/auth/screens/LaunchScreen';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { selectToken } from '../store/sessionSlice';
import { signedInRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useDeferredLinking } from './useDeferredLinking';

const Stack = createNativeStackNavigator();

function selectRoutes(account) {
  if (!account) {
    return signedOutRoutes;
  }
  return account.isOnboarded
    ? [{ name: 'Tabs', component: TabNavigator }, ...signedInRoutes]
    : onboardingRoutes;
}

export function RootNavigator() {
  const { navigationTheme } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const hasToken = useSelector(selectToken) !== null;
  const accountQuery = useAccountQuery({ skip: !hasToken });
  const account = hasToken ? accountQuery.currentData : undefined;
  const navigationRef = useNavigationContainerRef();
  const linking = useDeferredLinking(navigationRef, account?.isOnboarded);
  useConnectivityMonitor();
  usePendingRevocation(hasToken);

  if (hasToken && !account) {
    return <LaunchScreen query={accountQuery} />;
  }
  return (
    <AccountContext value={account}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
      >
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          {selectRoutes(account).map(({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
            />
          ))}
        </Stack.Navigator>
        <ToastHost />
      </NavigationContainer>
    </AccountContext>
  );
}
