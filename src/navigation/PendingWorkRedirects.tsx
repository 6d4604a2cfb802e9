import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useCurrentUser } from '../modules/account/UserContext';
import { recoverCardDraft } from '../modules/decks/recoverCardDraft';
import { useActiveExam } from '../modules/exam/examQueries';
import { useSectionExpiry } from '../modules/exam/useSectionExpiry';
import { useSnapshotQuery } from '../modules/runtime/queries';
import { useSyncStatus } from '../modules/sync/useSyncStatus';

/** Reopens the card that had unsaved changes when the process ended. */
function useCardDraftRedirect() {
  const navigation = useNavigation();
  const services = useServices();
  const { data: draft } = useSnapshotQuery(scope => recoverCardDraft(services, scope));

  useEffect(() => {
    if (draft && navigation.isFocused()) {
      navigation.navigate('CardEditor', { deckId: draft.deckId, cardId: draft.baseCard?.id });
    }
  }, [draft, navigation]);
}

/** Asks once for a new sign-in after a 401. The student can go back and keep studying. */
function useSignInRedirect() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { email } = useCurrentUser();
  const needsSignIn = useSyncStatus(status => status.outcome === 'needsSignIn');
  const { data: exam } = useActiveExam();
  const hasRunningClock = exam === undefined || Boolean(exam?.deadlineMs);
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (isFocused && needsSignIn && email && !hasRunningClock && !hasPrompted.current) {
      hasPrompted.current = true;
      navigation.navigate('SignInEmail', { expiredEmail: email });
    }
  }, [email, hasRunningClock, isFocused, navigation, needsSignIn]);
}

/** Navigates from the tabs to whatever needs attention. It never interrupts another screen. */
export function PendingWorkRedirects() {
  const navigation = useNavigation();
  useSectionExpiry(() => navigation.navigate('ExamRunner'));
  useCardDraftRedirect();
  useSignInRedirect();
  return null;
}
