import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { subscribeToLinkChanges } from '../screens/family/linkCache';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const tabRoutes = {
  Home: () => require('../screens/home/HomeScreen').HomeScreen,
  Packs: () => require('../screens/packs/PacksScreen').PacksScreen,
  Wallet: () => require('../screens/wallet/WalletScreen').WalletScreen,
  Rewards: () => require('../screens/rewards/RewardsScreen').RewardsScreen,
  Account: () => require('../screens/account/AccountScreen').AccountScreen,
};

export function Tabs() {
  // Home mounts on its first visit, so it would miss a revocation that another tab learns of.
  useEffect(subscribeToLinkChanges, []);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(tabRoutes).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
