import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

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
};

export type MemberStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  PresenceHistory: undefined;
};

export type StaffTabParams = {
  Registrations: undefined;
  MemberSearch: undefined;
};

export type StaffStackParams = {
  StaffHome: NavigatorScreenParams<StaffTabParams> | undefined;
  MemberRecord: { memberId: string };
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
