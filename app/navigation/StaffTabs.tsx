import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CentreScreen } from '@/app/screens/staff/centre/CentreScreen';
import { MemberSearchScreen } from '@/app/screens/staff/members/MemberSearchScreen';
import { ProgrammesScreen } from '@/app/screens/staff/programmes/ProgrammesScreen';
import { RegistrationsScreen } from '@/app/screens/staff/registrations/RegistrationsScreen';
import { TimetableScreen } from '@/app/screens/staff/timetable/TimetableScreen';

import type { StaffTabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Registrations" component={RegistrationsScreen} />
      <Tabs.Screen name="MemberSearch" getComponent={() => MemberSearchScreen} />
      <Tabs.Screen name="Timetable" getComponent={() => TimetableScreen} />
      <Tabs.Screen name="Programmes" getComponent={() => ProgrammesScreen} />
      <Tabs.Screen name="Centre" getComponent={() => CentreScreen} />
    </Tabs.Navigator>
  );
}
