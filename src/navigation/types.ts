import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MistakeFilter } from '../modules/mistakes/mistakes';
import type { StudySelection } from '../modules/study/studyQueue';
import type { Subject } from '../types/content';

export type TabParamList = {
  Home: undefined;
  Concepts: undefined;
  Decks: undefined;
  Progress: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInEmail: { expiredEmail: string } | undefined;
  SignInCode: { email: string; resendAfterSec: number };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  Privacy: undefined;
  TestDate: undefined;
  ExamSetup: { subject: Subject } | undefined;
  ExamRunner: undefined;
  Results: { attemptId: string; submission?: 'manual' | 'automatic' };
  Review: { attemptId: string; questionId?: string };
  History: undefined;
  Lesson: { conceptId: string };
  /** A null `conceptId` retries the due mistakes that match `mistakeFilter`. */
  Drill: { conceptId: string | null; mistakeFilter?: MistakeFilter };
  Mistakes: { subject: Subject };
  DeckEditor: { deckId: string };
  DeckDetails: { deckId: string; name: string; subject: string } | undefined;
  DeckImport: undefined;
  CardEditor: { deckId: string; cardId?: string };
  Study: StudySelection & { title: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
