import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PendingScreen } from '@/app/screens/auth/PendingScreen';
import { RejectedScreen } from '@/app/screens/auth/RejectedScreen';
import { useMemberSession } from '@/hooks/useMemberSession';

import { STACK_SCREEN_OPTIONS } from './navigationTheme';
import type { ApplicantStackParams } from './routes';

const Stack = createNativeStackNavigator<ApplicantStackParams>();

export function ApplicantStack(): ReactElement {
  const { member } = useMemberSession();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {member.status === 'rejected' ? (
        <Stack.Screen name="Rejected" getComponent={() => RejectedScreen} />
      ) : (
        <Stack.Screen name="Pending" getComponent={() => PendingScreen} />
      )}
    </Stack.Navigator>
  );
}
