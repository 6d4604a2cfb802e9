import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { Notice } from '../../../../components/molecules/Notice';
import { useShowToast } from '../../../../context/ToastContext';
import { useUserScope } from '../../../../modules/account/UserContext';
import { findPackDeck } from '../../../../modules/content/contentPack';
import { copyPackDeck } from '../../../../modules/decks/deckRepository';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import type { PackDeck } from '../../../../types/content';

function CopyDeckButton({ packDeck }: { packDeck: PackDeck }) {
  const navigation = useNavigation();
  const scope = useUserScope();
  const showToast = useShowToast();
  const { saveChanges, isSaving } = useSaveMutation(() => copyPackDeck(scope, packDeck), {
    isFormSubmission: true,
    onSuccess: deckId => {
      showToast({ message: 'Copied to My decks. This copy is yours to edit.' });
      navigation.dispatch(StackActions.replace('DeckEditor', { deckId }));
    },
  });
  return (
    <Button
      label="Copy to my decks"
      icon="decks"
      tone="neutral"
      isCompact
      isLoading={isSaving}
      onPress={saveChanges}
    />
  );
}

/** What a student can do with a ready-made deck, or with the recovered cards. */
export function DeckIntroduction({ deckId }: { deckId: string }) {
  const packDeck = findPackDeck(deckId);
  if (packDeck) {
    return <CopyDeckButton packDeck={packDeck} />;
  }
  return (
    <Notice
      tone="neutral"
      icon="info"
      message="These cards were in a deck that was deleted on another device. Edit the name to keep them as a new deck."
    />
  );
}
