import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExerciseEditorScreen } from '@/app/screens/staff/exercises/ExerciseEditorScreen';
import { ExerciseLibraryScreen } from '@/app/screens/staff/exercises/ExerciseLibraryScreen';
import { MemberRecordScreen } from '@/app/screens/staff/members/MemberRecordScreen';
import { ProgrammeEditorScreen } from '@/app/screens/staff/programmes/ProgrammeEditorScreen';
import { ProgrammeMemberPickerScreen } from '@/app/screens/staff/programmes/ProgrammeMemberPickerScreen';
import { LessonRosterScreen } from '@/app/screens/staff/roster/LessonRosterScreen';
import { StaffBookingScreen } from '@/app/screens/staff/roster/StaffBookingScreen';
import { LessonEditorScreen } from '@/app/screens/staff/timetable/LessonEditorScreen';

import { STACK_SCREEN_OPTIONS } from './navigationTheme';
import type { StaffStackParams } from './routes';
import { StaffTabs } from './StaffTabs';

const Stack = createNativeStackNavigator<StaffStackParams>();

export function StaffStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="StaffHome" component={StaffTabs} />
      <Stack.Screen name="MemberRecord" getComponent={() => MemberRecordScreen} />
      <Stack.Screen name="LessonRoster" getComponent={() => LessonRosterScreen} />
      <Stack.Screen name="StaffBooking" getComponent={() => StaffBookingScreen} />
      <Stack.Screen name="LessonEditor" getComponent={() => LessonEditorScreen} />
      <Stack.Screen name="ExerciseLibrary" getComponent={() => ExerciseLibraryScreen} />
      <Stack.Screen name="ExerciseEditor" getComponent={() => ExerciseEditorScreen} />
      <Stack.Screen name="ProgrammeMemberPicker" getComponent={() => ProgrammeMemberPickerScreen} />
      <Stack.Screen name="ProgrammeEditor" getComponent={() => ProgrammeEditorScreen} />
    </Stack.Navigator>
  );
}
