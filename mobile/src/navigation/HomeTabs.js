import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import PatternsScreen from '../screens/patterns/PatternsScreen';
import RelationshipsScreen from '../screens/relationships/RelationshipsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SharesScreen from '../screens/shares/SharesScreen';
import useSubscriptionRefresh from '../screens/subscription/useSubscriptionRefresh';
import FloatingTabBar from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <FloatingTabBar {...tabBarProps} />;

export default function HomeTabs() {
  useSubscriptionRefresh();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Diaries" component={RelationshipsScreen} />
      <Tabs.Screen name="Patterns" component={PatternsScreen} />
      <Tabs.Screen name="Shares" component={SharesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
