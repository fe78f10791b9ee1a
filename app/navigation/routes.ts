import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Reader } from '@varco/domain/access/reader';
import type { CalendarDate } from '@varco/domain/common/fields';
import type { Lesson } from '@varco/domain/lessons/lesson';
import type { DiaryDraft, DraftMode } from '@varco/domain/training/draft';
import type { Exercise } from '@varco/domain/training/exercise';
import type { ProgrammeContent } from '@varco/domain/training/programmeForm';

import type { ProgrammeEditorParams } from '@/hooks/programmes/useProgrammeEditor';

export type AuthStackParams = {
  SignIn: undefined;
  Register: undefined;
  PasswordReset: { email: string };
};

export type ApplicantStackParams = {
  Pending: undefined;
  Rejected: undefined;
};

export type HomeTabParams = {
  Badge: undefined;
  Lessons: { date: CalendarDate } | undefined;
  Training: undefined;
  Progress: undefined;
  ProfileSettings: undefined;
};

export type MemberStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  PresenceHistory: undefined;
  HeadsetTrigger: undefined;
  ExerciseDetail: { exerciseId: string };
  DiaryEntry: { mode: DraftMode; initialDraft: DiaryDraft };
  DiaryHistory: undefined;
  DiarySummary: { entryId: string; isNew?: boolean };
};

export type StaffTabParams = {
  Registrations: undefined;
  MemberSearch: undefined;
  Timetable: { date: CalendarDate } | undefined;
  Programmes: undefined;
  Centre: undefined;
};

export type StaffStackParams = {
  StaffHome: NavigatorScreenParams<StaffTabParams> | undefined;
  MemberRecord: { memberId: string };
  LessonEditor:
    { mode: 'create'; date: CalendarDate } | { mode: 'edit' | 'duplicate'; lesson: Lesson };
  LessonRoster: { lessonId: string };
  ExerciseLibrary: undefined;
  ExerciseEditor: { exercise?: Exercise };
  ProgrammeMemberPicker: { template?: ProgrammeContent };
  ProgrammeEditor: ProgrammeEditorParams;
  StaffBooking: { lesson: Lesson };
  TodayPresences: undefined;
  CentreSettings: undefined;
  Readers: undefined;
  ReaderDetail: { reader: Reader };
  ReaderEditor: { reader?: Reader };
  StaffAccounts: undefined;
  NewStaffAccount: undefined;
};

type StackParams = AuthStackParams & ApplicantStackParams & MemberStackParams & StaffStackParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- `useNavigation` reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
