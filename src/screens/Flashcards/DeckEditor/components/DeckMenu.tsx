import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Dialog } from '../../../../components/organisms/Dialog';
import { Sheet } from '../../../../components/organisms/Sheet';
import { useServices } from '../../../../context/ServicesContext';
import { createErrorToast, useShowToast } from '../../../../context/ToastContext';
import { useOverlay } from '../../../../hooks/useOverlay';
import { useUserScope } from '../../../../modules/account/UserContext';
import { listCards } from '../../../../modules/decks/cardRepository';
import { deleteDeck } from '../../../../modules/decks/deckRepository';
import type { DeckSummary } from '../../../../modules/decks/deckSummaries';
import { formatDeckCsv, getCsvFileName } from '../../../../modules/decks/formatDeckCsv';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import { formatCount } from '../../../../utils/format';

function useDeckExport(deck: DeckSummary) {
  const scope = useUserScope();
  const { documentPicker } = useServices();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: async () =>
      documentPicker.saveCsvFile(
        getCsvFileName(deck.name),
        formatDeckCsv(await listCards(scope, deck.id)),
      ),
    onSuccess: isSaved => isSaved && showToast({ message: 'Deck exported' }),
    onError: () => showToast(createErrorToast('Couldn’t export the deck. Try again.')),
  });
  return mutate;
}

export function DeckMenu({ deck }: { deck: DeckSummary }) {
  const navigation = useNavigation();
  const services = useServices();
  const scope = useUserScope();
  const menu = useOverlay();
  const deleteDialog = useOverlay();
  const exportDeck = useDeckExport(deck);
  const deletion = useSaveMutation(() => deleteDeck(services, scope, deck.id), {
    onSuccess: () => navigation.goBack(),
  });
  const editDetails = () =>
    navigation.navigate('DeckDetails', { deckId: deck.id, name: deck.name, subject: deck.subject });

  return (
    <>
      <IconButton icon="edit" label="Edit deck" onPress={menu.onOpen} />
      <Sheet {...menu} title="Edit deck">
        {closeAndRun => (
          <ListCard>
            <ListRow
              title="Name and subject"
              leading={<Icon name="edit" />}
              onPress={() => closeAndRun(editDetails)}
            />
            {deck.cardCount > 0 && (
              <ListRow
                title="Export as CSV"
                subtitle="Text only, without photos or audio"
                leading={<Icon name="exportFile" />}
                onPress={() => closeAndRun(exportDeck)}
              />
            )}
            <ListRow
              title="Delete deck"
              titleColor="danger"
              leading={<Icon name="trash" color="danger" />}
              onPress={() => closeAndRun(deleteDialog.onOpen)}
            />
          </ListCard>
        )}
      </Sheet>
      <Dialog
        {...deleteDialog}
        icon="trash"
        tone="danger"
        title={`Delete “${deck.name}”?`}
        message={`This deletes its ${formatCount(deck.cardCount, 'card')}, with any photos and audio. You can’t undo it.`}
        actions={[{ label: 'Delete', tone: 'destructive', onPress: deletion.saveChanges }]}
        cancelLabel="Keep deck"
      />
    </>
  );
}
