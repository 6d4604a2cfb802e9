import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from '../hooks/useStore';
import { UserProvider } from '../modules/account/UserProvider';
import { findCurrentUser } from '../modules/account/users';
import { useRuntime } from '../modules/runtime/RuntimeContext';
import { PrivacyScreen } from '../screens/Account/Privacy';
import { SettingsScreen } from '../screens/Account/Settings';
import { SignInCodeScreen } from '../screens/Account/SignInCode';
import { SignInEmailScreen } from '../screens/Account/SignInEmail';
import { WelcomeScreen } from '../screens/Account/Welcome';
import { DrillScreen } from '../screens/Concepts/Drill';
import { LessonScreen } from '../screens/Concepts/Lesson';
import { MistakesScreen } from '../screens/Concepts/Mistakes';
import { ExamRunnerScreen } from '../screens/Exam/ExamRunner';
import { ExamSetupScreen } from '../screens/Exam/ExamSetup';
import { ResultsScreen } from '../screens/Exam/Results';
import { ReviewScreen } from '../screens/Exam/Review';
import { CardEditorScreen } from '../screens/Flashcards/CardEditor';
import { DeckDetailsScreen } from '../screens/Flashcards/DeckDetails';
import { DeckEditorScreen } from '../screens/Flashcards/DeckEditor';
import { DeckImportScreen } from '../screens/Flashcards/DeckImport';
import { StudyScreen } from '../screens/Flashcards/Study';
import { TestDateScreen } from '../screens/Home/TestDate';
import { HistoryScreen } from '../screens/Progress/History';
import { useColors } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a back swipe can start anywhere, which would compete with a screen's own drags. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

// Metro inlines requires, so `getComponent` defers a screen's modules until it is first opened.
const ScreenStack = memo(({ hasUser }: { hasUser: boolean }) => {
  const { background } = useColors();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasUser ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="TestDate" getComponent={() => TestDateScreen} />
            <Stack.Screen name="ExamSetup" getComponent={() => ExamSetupScreen} />
            <Stack.Screen
              name="ExamRunner"
              getComponent={() => ExamRunnerScreen}
              options={EDGE_SWIPE_ONLY}
            />
            <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
            <Stack.Screen name="Drill" getComponent={() => DrillScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name="Mistakes" getComponent={() => MistakesScreen} />
            <Stack.Screen name="DeckEditor" getComponent={() => DeckEditorScreen} />
            <Stack.Screen name="DeckDetails" getComponent={() => DeckDetailsScreen} />
            <Stack.Screen name="DeckImport" getComponent={() => DeckImportScreen} />
            <Stack.Screen name="CardEditor" getComponent={() => CardEditorScreen} />
            <Stack.Screen name="Study" getComponent={() => StudyScreen} options={EDGE_SWIPE_ONLY} />
          </>
        ) : (
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
        <Stack.Screen name="SignInEmail" getComponent={() => SignInEmailScreen} />
        <Stack.Screen name="SignInCode" getComponent={() => SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});

/** Shows onboarding or the current user's screens. A change of user discards all screen state. */
export function RootNavigator() {
  const user = useStore(useRuntime().userStore, findCurrentUser);
  if (!user) {
    return <ScreenStack hasUser={false} />;
  }
  return (
    <UserProvider key={user.id} user={user}>
      <ScreenStack hasUser />
    </UserProvider>
  );
}
