import { Dialog } from '../../../components/organisms/Dialog';
import type { OverlayControl } from '../../../components/organisms/Overlay';

export function DiscardChangesDialog({
  onDiscard,
  ...control
}: OverlayControl & { onDiscard: () => void }) {
  return (
    <Dialog
      {...control}
      icon="alert"
      title="Discard your changes?"
      message="You haven’t saved them yet."
      actions={[{ label: 'Discard changes', tone: 'destructive', onPress: onDiscard }]}
      cancelLabel="Keep editing"
    />
  );
}
