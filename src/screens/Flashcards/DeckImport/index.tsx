import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useShowToast } from '../../../context/ToastContext';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useUserScope } from '../../../modules/account/UserContext';
import type { DeckFormValues } from '../../../modules/decks/deckForm';
import { createDeck } from '../../../modules/decks/deckRepository';
import type { ImportedCard } from '../../../modules/decks/parseDeckText';
import { useSaveMutation } from '../../../modules/runtime/useSaveMutation';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/format';
import { DiscardChangesDialog } from '../components/DiscardChangesDialog';
import { ImportPreview } from './components/ImportPreview';
import { ImportSourceForm, type ImportSource } from './components/ImportSourceForm';

export function DeckImportScreen({ navigation }: ScreenProps<'DeckImport'>) {
  const scope = useUserScope();
  const showToast = useShowToast();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const closePreview = () => setSource(null);
  const guard = useLeaveGuard(
    pastedText !== '' || source !== null,
    source ? closePreview : undefined,
  );

  const { saveChanges, isSaving } = useSaveMutation(
    (request: { values: DeckFormValues; cards: ImportedCard[] }) =>
      createDeck(scope, request.values, request.cards),
    {
      isFormSubmission: true,
      onSuccess: (deckId, { cards }) => {
        showToast({ message: `Imported ${formatCount(cards.length, 'card')}` });
        guard.leaveScreen(StackActions.replace('DeckEditor', { deckId }));
      },
    },
  );

  return (
    <>
      {source ? (
        <ImportPreview
          source={source}
          isImporting={isSaving}
          onImport={(values, cards) => saveChanges({ values, cards })}
          onBack={closePreview}
        />
      ) : (
        <ImportSourceForm
          pastedText={pastedText}
          onChangeText={setPastedText}
          onContinue={setSource}
          onClose={navigation.goBack}
        />
      )}
      <DiscardChangesDialog {...guard.dialog} onDiscard={guard.leaveScreen} />
    </>
  );
}
