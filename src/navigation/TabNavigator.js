import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAccount } from '../features/account/useAccount';
import { useDeviceRegion } from '../features/account/useDeviceRegion';
import { useNotificationDelivery } from '../features/notifications/useNotificationDelivery';
import { TabBar } from './TabBar';
import { tabsByRole } from './tabs';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  const tabs = tabsByRole[useAccount().role];
  useDeviceRegion();
  useNotificationDelivery();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component, title, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
