import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Library: undefined;
  Children: undefined;
  Settings: undefined;
};

export type RootParams = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  SignUp: { email: string } | undefined;
  ResetPassword: { email: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ChildForm: { childId?: string } | undefined;
  Create: undefined;
  Generating: { storyId: string };
  Player: { storyId: string };
  ReadAlong: { storyId: string };
  NightSounds: undefined;
  /** With `resumeCreate`, a purchase leads on to Create and its draft. */
  Store: { resumeCreate?: boolean } | undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
