import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../../../context/ServicesContext';
import {
  cardFormSchema,
  toCardContent,
  type CardFormValues,
  type CardSideName,
  type CardSideValues,
} from '../../../../modules/decks/cardContent';
import { CardEditSession } from '../../../../modules/decks/CardEditSession';
import { getCardMediaFileNames } from '../../../../modules/media/mediaRepository';

/** The card form. Every change is also written to the session's stored draft. */
export function useCardForm(session: CardEditSession, initialValues: CardFormValues) {
  const { reporter } = useServices();
  const { control, formState, getValues, handleSubmit, setValue, subscribe, trigger } =
    useForm<CardFormValues>({
      resolver: zodResolver(cardFormSchema),
      defaultValues: initialValues,
    });
  const { isSubmitted } = formState;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => session.saveDraft(values).catch(reporter.recordError),
      }),
    [reporter, session, subscribe],
  );

  // The draft also keeps a sync from deleting the files of the card while it is open.
  useEffect(() => {
    if (getCardMediaFileNames(toCardContent(initialValues)).length > 0) {
      session.saveDraft(initialValues).catch(reporter.recordError);
    }
  }, [initialValues, reporter, session]);

  function updateSide(sideName: CardSideName, changes: Partial<CardSideValues>) {
    setValue(sideName, { ...getValues(sideName), ...changes });
    if (isSubmitted) {
      trigger(`${sideName}.text`);
    }
  }

  const [front, back] = useWatch({ control, name: ['front', 'back'] });
  return { control, values: { front, back }, getValues, handleSubmit, updateSide };
}

export type CardFormApi = ReturnType<typeof useCardForm>;
