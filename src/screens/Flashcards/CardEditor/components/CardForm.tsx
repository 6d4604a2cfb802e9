import { useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { IconButton } from '../../../../components/atoms/IconButton';
import type { ScreenHeaderProps } from '../../../../components/molecules/ScreenHeader';
import { Dialog } from '../../../../components/organisms/Dialog';
import { FormScreen } from '../../../../components/templates/FormScreen';
import { useServices } from '../../../../context/ServicesContext';
import { useShowToast } from '../../../../context/ToastContext';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { useOverlay } from '../../../../hooks/useOverlay';
import { useScreenRemoval } from '../../../../hooks/useScreenRemoval';
import { useUserScope } from '../../../../modules/account/UserContext';
import {
  CARD_SIDE_NAMES,
  hasCardChanges,
  type CardFormValues,
} from '../../../../modules/decks/cardContent';
import type { CardDraft } from '../../../../modules/decks/cardDraft';
import { CardEditSession } from '../../../../modules/decks/CardEditSession';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import { useBreakpoint } from '../../../../theme';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { useCardForm } from '../hooks/useCardForm';
import { useCardPhotos } from '../hooks/useCardPhotos';
import { useCardRecorder } from '../hooks/useCardRecorder';
import { SideEditor } from './SideEditor';

interface CardFormProps {
  header: ScreenHeaderProps;
  initialDraft: CardDraft;
  onAddAnother: () => void;
}

export function CardForm({ header, initialDraft, onAddAnother }: CardFormProps) {
  const services = useServices();
  const scope = useUserScope();
  const showToast = useShowToast();
  const deleteDialog = useOverlay();
  const { maxRowFontScale } = useBreakpoint();
  const [session] = useState(() => new CardEditSession(services, scope, initialDraft));
  const form = useCardForm(session, initialDraft.values);
  const photos = useCardPhotos(session, form);
  const recorder = useCardRecorder(session, form);
  const { baseCard } = initialDraft;
  const isAddingPhoto = photos.busySideName !== null;
  const guard = useLeaveGuard(
    hasCardChanges(baseCard, form.values) || recorder.activeRecording !== null || isAddingPhoto,
  );

  useScreenRemoval(() => session.closeSession());

  const cardSave = useSaveMutation(
    (request: { values: CardFormValues; onSaved: () => void }) => session.saveCard(request.values),
    {
      isFormSubmission: true,
      onSuccess: (_, { onSaved }) => onSaved(),
    },
  );
  const deletion = useSaveMutation(() => session.deleteBaseCard(), {
    onSuccess: () => guard.leaveScreen(),
  });

  async function submitCard(onSaved: () => void) {
    if (await recorder.stopRecording()) {
      await form.handleSubmit(values => cardSave.saveChanges({ values, onSaved }))();
    }
  }

  function startNextCard() {
    showToast({ message: 'Card saved' });
    onAddAnother();
  }

  const saveProps = { grows: true, disabled: isAddingPhoto, isLoading: cardSave.isSaving };
  const footer = (
    <FontScaleLimit maxScale={maxRowFontScale}>
      <Row align="stretch">
        {!baseCard && (
          <Button
            {...saveProps}
            label="Save and add another"
            tone="neutral"
            onPress={() => submitCard(startNextCard)}
          />
        )}
        <Button {...saveProps} label="Save" onPress={() => submitCard(guard.leaveScreen)} />
      </Row>
    </FontScaleLimit>
  );
  const actions = baseCard && (
    <IconButton icon="trash" label="Delete card" tone="danger" onPress={deleteDialog.onOpen} />
  );

  return (
    <FormScreen header={{ ...header, actions }} footer={footer}>
      {CARD_SIDE_NAMES.map(sideName => (
        <SideEditor
          key={sideName}
          sideName={sideName}
          form={form}
          photos={photos}
          recorder={recorder}
        />
      ))}
      <DiscardChangesDialog {...guard.dialog} onDiscard={guard.leaveScreen} />
      <Dialog
        {...deleteDialog}
        icon="trash"
        tone="danger"
        title="Delete this card?"
        message="Its photos and audio go with it. You can’t undo it."
        actions={[{ label: 'Delete', tone: 'destructive', onPress: deletion.saveChanges }]}
        cancelLabel="Keep card"
      />
    </FormScreen>
  );
}
