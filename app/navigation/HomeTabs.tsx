import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BadgeScreen } from '@/app/screens/member/badge/BadgeScreen';
import { LessonsScreen } from '@/app/screens/member/lessons/LessonsScreen';
import { ProfileSettingsScreen } from '@/app/screens/member/profile/ProfileSettingsScreen';
import { ProgressScreen } from '@/app/screens/member/progress/ProgressScreen';
import { TrainingScreen } from '@/app/screens/member/training/TrainingScreen';

import type { HomeTabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Badge" component={BadgeScreen} />
      <Tabs.Screen name="Lessons" getComponent={() => LessonsScreen} />
      <Tabs.Screen name="Training" getComponent={() => TrainingScreen} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tabs.Screen name="ProfileSettings" getComponent={() => ProfileSettingsScreen} />
    </Tabs.Navigator>
  );
}
