import { Dialog } from '../../../../components/organisms/Dialog';
import type { OverlayControl } from '../../../../components/organisms/Overlay';
import type { ExamOwner } from '../../../../modules/account/users';
import { getForm } from '../../../../modules/content/contentPack';
import type { Attempt } from '../../../../types/records';
import { formatDate } from '../../../../utils/format';

interface ExamConflictDialogProps extends OverlayControl {
  guestAttempt: Attempt;
  accountAttempt: Attempt;
  onDiscard: (owner: ExamOwner) => void;
}

function describeAttempt(attempt: Attempt): string {
  return `${getForm(attempt.formId).title} on ${formatDate(attempt.startedAt)}`;
}

export function ExamConflictDialog({
  guestAttempt,
  accountAttempt,
  onDiscard,
  ...control
}: ExamConflictDialogProps) {
  return (
    <Dialog
      {...control}
      icon="exam"
      title="Which exam do you want to keep?"
      message={`You started ${describeAttempt(guestAttempt)} as a guest, and ${describeAttempt(accountAttempt)} in your account. The other one will be discarded.`}
      actions={[
        { label: 'Keep the guest exam', onPress: () => onDiscard('account') },
        { label: 'Keep the account’s exam', tone: 'selected', onPress: () => onDiscard('guest') },
      ]}
      cancelLabel="Not now"
    />
  );
}
