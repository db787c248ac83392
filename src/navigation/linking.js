import { Linking } from 'react-native';
import { signedInRoutes } from './routes';
import { ownerTabs, playerTabs } from './tabs';

const mapPathsByName = routes =>
  Object.fromEntries(
    routes
      .filter(({ path }) => path !== undefined)
      .map(({ name, path }) => [name, path]),
  );

/** A route's `path` serves deep links and the `link` of notifications. */
export const linking = {
  prefixes: ['kickslot://'],
  // The default gives up after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPathsByName([...playerTabs, ...ownerTabs]) },
      ...mapPathsByName(signedInRoutes),
    },
  },
};
