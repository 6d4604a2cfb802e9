import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import type { IconName } from '../components/atoms/icons';
import { TabBar } from '../components/organisms/TabBar';
import { useServices } from '../context/ServicesContext';
import { ConceptsScreen } from '../screens/Concepts/Concepts';
import { DecksScreen } from '../screens/Flashcards/Decks';
import { HomeScreen } from '../screens/Home/Home';
import { ProgressScreen } from '../screens/Progress/Progress';
import { PendingWorkRedirects } from './PendingWorkRedirects';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<string, IconName> = {
  Home: 'home',
  Concepts: 'concepts',
  Decks: 'decks',
  Progress: 'progress',
};

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const { haptics } = useServices();
  const tabs = state.routes.map(({ name }, index) => ({
    label: name,
    icon: TAB_ICONS[name],
    isActive: index === state.index,
  }));
  const openTab = useCallback(
    (name: string) => {
      haptics.triggerHaptic('selection');
      navigation.navigate(name);
    },
    [haptics, navigation],
  );
  return <TabBar tabs={tabs} onSelect={openTab} />;
}

function renderTabBar(props: BottomTabBarProps) {
  return <NavigatorTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <>
      <PendingWorkRedirects />
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Concepts" getComponent={() => ConceptsScreen} />
        <Tab.Screen name="Decks" getComponent={() => DecksScreen} />
        <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      </Tab.Navigator>
    </>
  );
}
