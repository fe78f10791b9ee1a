import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CentreSettingsScreen } from '@/app/screens/staff/centre/CentreSettingsScreen';
import { NewStaffAccountScreen } from '@/app/screens/staff/centre/NewStaffAccountScreen';
import { ReaderDetailScreen } from '@/app/screens/staff/centre/ReaderDetailScreen';
import { ReaderEditorScreen } from '@/app/screens/staff/centre/ReaderEditorScreen';
import { ReadersScreen } from '@/app/screens/staff/centre/ReadersScreen';
import { StaffAccountsScreen } from '@/app/screens/staff/centre/StaffAccountsScreen';
import { TodayPresencesScreen } from '@/app/screens/staff/centre/TodayPresencesScreen';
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
      <Stack.Screen name="TodayPresences" getComponent={() => TodayPresencesScreen} />
      <Stack.Screen name="CentreSettings" getComponent={() => CentreSettingsScreen} />
      <Stack.Screen name="Readers" getComponent={() => ReadersScreen} />
      <Stack.Screen name="ReaderDetail" getComponent={() => ReaderDetailScreen} />
      <Stack.Screen name="ReaderEditor" getComponent={() => ReaderEditorScreen} />
      <Stack.Screen name="StaffAccounts" getComponent={() => StaffAccountsScreen} />
      <Stack.Screen name="NewStaffAccount" getComponent={() => NewStaffAccountScreen} />
    </Stack.Navigator>
  );
}
