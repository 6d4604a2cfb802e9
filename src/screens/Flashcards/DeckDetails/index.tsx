import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { SurfaceCard } from '../../../components/atoms/SurfaceCard';
import { FilterChips } from '../../../components/molecules/FilterChips';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { FormScreen } from '../../../components/templates/FormScreen';
import { SUBJECT_OPTIONS } from '../../../config/subjects';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useUserScope } from '../../../modules/account/UserContext';
import { RECOVERED_DECK_ID } from '../../../modules/decks/cardRepository';
import { deckFormSchema, type DeckFormValues } from '../../../modules/decks/deckForm';
import { adoptRecoveredCards, createDeck, updateDeck } from '../../../modules/decks/deckRepository';
import { useSaveMutation } from '../../../modules/runtime/useSaveMutation';
import type { ScreenProps } from '../../../navigation/types';
import type { UserScope } from '../../../services/database/Table';
import { DiscardChangesDialog } from '../components/DiscardChangesDialog';

async function saveDeckDetails(
  scope: UserScope,
  deckId: string | undefined,
  values: DeckFormValues,
): Promise<string> {
  if (deckId === undefined) {
    return createDeck(scope, values);
  }
  if (deckId === RECOVERED_DECK_ID) {
    return adoptRecoveredCards(scope, values);
  }
  await updateDeck(scope, deckId, values);
  return deckId;
}

/** The name and subject of a new or existing deck. */
export function DeckDetailsScreen({ navigation, route }: ScreenProps<'DeckDetails'>) {
  const scope = useUserScope();
  const { deckId, name = '', subject = '' } = route.params ?? {};
  const { control, formState, handleSubmit, setValue } = useForm<DeckFormValues>({
    resolver: zodResolver(deckFormSchema),
    defaultValues: { name, subject },
  });
  const currentSubject = useWatch({ control, name: 'subject' });
  const guard = useLeaveGuard(formState.isDirty);

  const { saveChanges, isSaving } = useSaveMutation(
    (values: DeckFormValues) => saveDeckDetails(scope, deckId, values),
    {
      isFormSubmission: true,
      // With no editor below this screen, `popTo` replaces it with one.
      onSuccess: savedDeckId =>
        guard.leaveScreen(StackActions.popTo('DeckEditor', { deckId: savedDeckId })),
    },
  );
  const submitForm = handleSubmit(values => saveChanges(values));

  return (
    <FormScreen
      header={{
        title: deckId ? 'Edit deck' : 'New deck',
        backIcon: 'close',
        onBack: navigation.goBack,
      }}
      footer={
        <Button
          label={deckId ? 'Save deck' : 'Create deck'}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <SurfaceCard gap="lg">
        <FormTextField
          control={control}
          name="name"
          label="Deck name"
          placeholder="Common ions"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
        <Column gap="sm">
          <FormTextField
            control={control}
            name="subject"
            label="Subject (optional)"
            placeholder="Type one, or pick below"
          />
          <FilterChips
            label="Suggested subjects"
            options={SUBJECT_OPTIONS.map(({ label }) => ({ value: label, label }))}
            value={currentSubject}
            onChange={value =>
              setValue('subject', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Column>
      </SurfaceCard>
      <DiscardChangesDialog {...guard.dialog} onDiscard={guard.leaveScreen} />
    </FormScreen>
  );
}
