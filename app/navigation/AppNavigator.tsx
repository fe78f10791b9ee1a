import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListenRequestContext, useListenLinkRequest } from '@/hooks/headset/useListenLinkRequest';
import { useLiveSession } from '@/hooks/useLiveSession';
import { SessionContext } from '@/hooks/useSession';

import { ApplicantStack } from './ApplicantStack';
import { AuthStack } from './AuthStack';
import { MemberStack } from './MemberStack';
import { NAVIGATION_THEME } from './navigationTheme';
import { selectNavigator } from './selectNavigator';
import { StaffStack } from './StaffStack';

export function AppNavigator(): ReactElement {
  const session = useLiveSession();
  const navigatorName = selectNavigator(session);
  const listenRequest = useListenLinkRequest(navigatorName === 'member');

  return (
    <SessionContext value={session}>
      {/* The key discards one account's navigation state before another account renders. */}
      <NavigationContainer key={session?.user.id} theme={NAVIGATION_THEME}>
        {navigatorName === 'auth' && <AuthStack />}
        {navigatorName === 'applicant' && <ApplicantStack />}
        {navigatorName === 'member' && (
          <ListenRequestContext value={listenRequest}>
            <MemberStack />
          </ListenRequestContext>
        )}
        {navigatorName === 'staff' && <StaffStack />}
      </NavigationContainer>
    </SessionContext>
  );
}
