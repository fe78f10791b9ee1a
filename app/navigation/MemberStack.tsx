import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';

import { DiaryHistoryScreen } from '@/app/screens/member/diary/DiaryHistoryScreen';
import { DiarySummaryScreen } from '@/app/screens/member/diary/DiarySummaryScreen';
import { ExerciseDetailScreen } from '@/app/screens/member/exercise/ExerciseDetailScreen';
import { HeadsetTriggerScreen } from '@/app/screens/member/handsFree/HeadsetTriggerScreen';
import { PresenceHistoryScreen } from '@/app/screens/member/presences/PresenceHistoryScreen';
import { DiaryEntryScreen } from '@/app/screens/member/workout/DiaryEntryScreen';
import { useMemberRuntime } from '@/hooks/useMemberRuntime';

import { HomeTabs } from './HomeTabs';
import { STACK_SCREEN_OPTIONS } from './navigationTheme';
import type { MemberStackParams } from './routes';

const Stack = createNativeStackNavigator<MemberStackParams>();

export function MemberStack(): ReactElement {
  const memberRuntime = useMemberRuntime();
  useEffect(() => memberRuntime.startSync(), [memberRuntime]);

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="PresenceHistory" getComponent={() => PresenceHistoryScreen} />
      <Stack.Screen name="DiaryEntry" getComponent={() => DiaryEntryScreen} />
      <Stack.Screen name="DiaryHistory" getComponent={() => DiaryHistoryScreen} />
      <Stack.Screen name="DiarySummary" getComponent={() => DiarySummaryScreen} />
      <Stack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
      <Stack.Screen name="HeadsetTrigger" getComponent={() => HeadsetTriggerScreen} />
    </Stack.Navigator>
  );
}
