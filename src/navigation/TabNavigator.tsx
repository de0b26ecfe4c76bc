import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '@features/calendar';
import {ConversationListScreen, useWaitingCount} from '@features/conversations';
import {TodayScreen} from '@features/today';
import type {TabRouteParams} from '@shared/types';
import {WaveTabBar} from './WaveTabBar';

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <WaveTabBar {...props} />;
}

export function TabNavigator() {
  const waitingCount = useWaitingCount();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen
        name="Conversations"
        component={ConversationListScreen}
        options={{tabBarBadge: waitingCount}}
      />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
    </Tab.Navigator>
  );
}
