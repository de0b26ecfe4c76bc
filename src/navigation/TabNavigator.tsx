import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '@features/calendar';
import {ConversationListScreen, useWaitingCount} from '@features/conversations';
import {ResultsScreen} from '@features/results';
import {TodayScreen} from '@features/today';
import {useCurrentUser} from '@shared/hooks';
import type {TabRouteParams} from '@shared/types';
import {WaveTabBar} from './WaveTabBar';

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <WaveTabBar {...props} />;
}

export function TabNavigator() {
  const waitingCount = useWaitingCount();
  const isOwner = useCurrentUser().role === 'owner';

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen
        name="Conversations"
        component={ConversationListScreen}
        options={{tabBarBadge: waitingCount}}
      />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      {isOwner && <Tab.Screen name="Results" component={ResultsScreen} />}
    </Tab.Navigator>
  );
}
