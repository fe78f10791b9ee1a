import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MemberRecordScreen } from '@/app/screens/staff/members/MemberRecordScreen';

import { STACK_SCREEN_OPTIONS } from './navigationTheme';
import type { StaffStackParams } from './routes';
import { StaffTabs } from './StaffTabs';

const Stack = createNativeStackNavigator<StaffStackParams>();

export function StaffStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="StaffHome" component={StaffTabs} />
      <Stack.Screen name="MemberRecord" getComponent={() => MemberRecordScreen} />
    </Stack.Navigator>
  );
}
