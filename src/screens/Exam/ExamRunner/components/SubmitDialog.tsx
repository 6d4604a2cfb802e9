import { Dialog } from '../../../../components/organisms/Dialog';
import type { OverlayControl } from '../../../../components/organisms/Overlay';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { countDrafts } from '../../../../modules/exam/submission';
import { formatCount } from '../../../../utils/format';

export function SubmitDialog({
  session,
  ...control
}: OverlayControl & { session: SectionSession }) {
  // Opening the dialog renders it, and the drafts cannot change while it is open.
  const { blankCount, flaggedCount } = countDrafts(session.getState().drafts);
  const sentences = [
    blankCount > 0
      ? `${formatCount(blankCount, 'question is', 'questions are')} blank, and a blank counts as wrong.`
      : 'You answered every question.',
    flaggedCount > 0 && `You flagged ${formatCount(flaggedCount, 'question')}.`,
    'You can’t come back to this section.',
  ];
  return (
    <Dialog
      {...control}
      icon={blankCount > 0 ? 'alert' : 'checkCircle'}
      tone={blankCount > 0 ? 'warning' : 'success'}
      title={`Submit ${SUBJECT_NAMES[session.section.subject]}?`}
      message={sentences.filter(Boolean).join(' ')}
      actions={[{ label: 'Submit', onPress: () => session.submitAnswers() }]}
      cancelLabel="Keep working"
    />
  );
}
