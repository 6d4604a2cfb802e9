import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../../../context/ServicesContext';
import {
  cardFormSchema,
  type CardFormValues,
  type CardSideName,
  type CardSideValues,
} from '../../../../modules/decks/cardContent';
import { CardEditSession } from '../../../../modules/decks/CardEditSession';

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
