import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PasswordResetScreen } from '@/app/screens/auth/PasswordResetScreen';
import { RegisterScreen } from '@/app/screens/auth/RegisterScreen';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { useUnregisteredAccount } from '@/hooks/useUnregisteredAccount';

import { STACK_SCREEN_OPTIONS } from './navigationTheme';
import type { AuthStackParams } from './routes';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthStack(): ReactElement {
  // Register is the only screen of an unregistered account. It stays mounted and keeps its input.
  const isSignedOut = useUnregisteredAccount() === null;
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {isSignedOut && <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />}
      {isSignedOut && (
        <Stack.Screen name="PasswordReset" getComponent={() => PasswordResetScreen} />
      )}
      <Stack.Screen name="Register" getComponent={() => RegisterScreen} />
    </Stack.Navigator>
  );
}
