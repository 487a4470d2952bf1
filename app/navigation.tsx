import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { TabBar } from '@/components/navigation/tab-bar';
import { palettes } from '@/constants/palettes';
import { usePurchaseDelivery } from '@/hooks/use-purchases';
import { useUnfinishedStories } from '@/hooks/use-unfinished-stories';
import { useDirection } from '@/lib/i18n/i18n';
import type { RootParams, TabParams } from '@/lib/routes';
import { useSession } from '@/lib/session/session';
import { useTheme } from '@/lib/theme/theme';

import { ChangeEmailScreen } from './screens/change-email-screen';
import { ChangePasswordScreen } from './screens/change-password-screen';
import { ChildFormScreen } from './screens/child-form-screen';
import { ChildrenScreen } from './screens/children-screen';
import { CreateScreen } from './screens/create-screen';
import { GeneratingScreen } from './screens/generating-screen';
import { HomeScreen } from './screens/home-screen';
import { LibraryScreen } from './screens/library-screen';
import { NightSoundsScreen } from './screens/night-sounds-screen';
import { PlayerScreen } from './screens/player-screen';
import { PrivacyScreen } from './screens/privacy-screen';
import { ReadAlongScreen } from './screens/read-along-screen';
import { ResetPasswordScreen } from './screens/reset-password-screen';
import { SettingsScreen } from './screens/settings-screen';
import { SignInScreen } from './screens/sign-in-screen';
import { SignUpScreen } from './screens/sign-up-screen';
import { StoreScreen } from './screens/store-screen';
import { WelcomeScreen } from './screens/welcome-screen';

const Stack = createNativeStackNavigator<RootParams>();
const Tab = createBottomTabNavigator<TabParams>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Work that goes on for as long as a parent is signed in. It draws nothing, so its updates cost nothing. */
function AccountUpkeep() {
  useUnfinishedStories();
  usePurchaseDelivery();
  return null;
}

function Tabs() {
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen name="Children" getComponent={() => ChildrenScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

/** No white may flash behind a night screen while it slides in. */
const atNight: NativeStackNavigationOptions = {
  contentStyle: { backgroundColor: palettes.night.background },
};

export function Navigation() {
  const signedIn = useSession((session) => session.signedIn);
  const reducedMotion = useReducedMotion();
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      direction={useDirection()}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      {signedIn && <AccountUpkeep />}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'fade' : 'default',
          // From iOS 26 a swipe anywhere goes back, which would take over every slider. The edge still does.
          fullScreenGestureEnabled: false,
        }}
      >
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ChildForm" getComponent={() => ChildFormScreen} />
            <Stack.Screen name="Create" getComponent={() => CreateScreen} />
            <Stack.Screen name="ReadAlong" getComponent={() => ReadAlongScreen} />
            <Stack.Screen name="Store" getComponent={() => StoreScreen} />
            <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
            <Stack.Screen name="ChangeEmail" getComponent={() => ChangeEmailScreen} />
            <Stack.Group
              screenOptions={{ ...atNight, animation: reducedMotion ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="Generating" getComponent={() => GeneratingScreen} />
              <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
              <Stack.Screen name="NightSounds" getComponent={() => NightSoundsScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Group screenOptions={atNight}>
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
            <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
            <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} navigationKey={String(signedIn)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
