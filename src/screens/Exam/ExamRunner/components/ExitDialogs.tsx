import { Dialog } from '../../../../components/organisms/Dialog';
import type { OverlayControl } from '../../../../components/organisms/Overlay';
import { useOverlay } from '../../../../hooks/useOverlay';
import { useStore } from '../../../../hooks/useStore';
import { useUserScope } from '../../../../modules/account/UserContext';
import { abandonActiveAttempt } from '../../../../modules/exam/attemptRepository';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';

interface ExitDialogsProps {
  session: SectionSession;
  dialog: OverlayControl;
  onLeave: () => void;
}

export function ExitDialogs({ session, dialog, onLeave }: ExitDialogsProps) {
  const scope = useUserScope();
  const discardDialog = useOverlay();
  const discard = useSaveMutation(() => abandonActiveAttempt(scope), { onSuccess: onLeave });
  const isRunning = useStore(session, state => state.phase === 'running');
  const hasSaveError = useStore(session, state => state.hasSaveError);
  const { timed } = session.exam.attempt;

  const saveStatus = hasSaveError
    ? 'Your latest changes aren’t saved, and leaving loses them.'
    : 'Your answers are saved.';
  const clockStatus =
    timed && isRunning ? 'The clock keeps running while you’re away.' : 'You can resume from Home.';

  function leaveExam() {
    session.pauseClock();
    onLeave();
  }

  return (
    <>
      <Dialog
        {...dialog}
        icon="signOut"
        title="Leave the exam?"
        message={`${saveStatus} ${clockStatus}`}
        actions={[
          { label: !timed && isRunning ? 'Pause and leave' : 'Leave for now', onPress: leaveExam },
          { label: 'Discard', tone: 'danger', onPress: discardDialog.onOpen },
        ]}
        cancelLabel="Keep working"
      />
      <Dialog
        {...discardDialog}
        icon="trash"
        tone="danger"
        title="Discard this exam?"
        message="It won’t get a score, and you can’t resume it."
        actions={[{ label: 'Discard exam', tone: 'destructive', onPress: discard.saveChanges }]}
        cancelLabel="Keep my exam"
      />
    </>
  );
}
