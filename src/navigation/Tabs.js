import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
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
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(tabRoutes).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
