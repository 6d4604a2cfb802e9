import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useRef } from 'react';
import { createErrorToast, useShowToast } from '../../context/ToastContext';
import { SyncContext } from '../sync/SyncContext';
import { invalidateRecords } from './queryClient';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Free up some storage and try again.';

interface SaveOptions<Variables, Result> {
  onSuccess?: (result: Result, variables: Variables) => void;
  /** A failed backup is then announced, and a failed save is retried with the form's own button. */
  isFormSubmission?: boolean;
  /** By default a save is ignored while another is running, so that a double tap saves once. */
  allowsOverlap?: boolean;
}

/** Runs a local write. Success refreshes queries and starts a backup; failure offers a retry. */
export function useSaveMutation<Variables = void, Result = void>(
  write: (variables: Variables) => Promise<Result>,
  {
    onSuccess,
    isFormSubmission = false,
    allowsOverlap = false,
  }: SaveOptions<Variables, Result> = {},
) {
  const queryClient = useQueryClient();
  const syncEngine = useContext(SyncContext);
  const showToast = useShowToast();
  const isRunning = useRef(false);
  const dismissFailure = useRef<(() => void) | null>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: write,
    onSuccess: (result, variables) => {
      onSuccess?.(result, variables);
      invalidateRecords(queryClient);
      syncEngine?.requestSync({ announcesFailure: isFormSubmission });
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });

  // A retry after a later save, or after the screen has closed, would write outdated values.
  useEffect(() => () => dismissFailure.current?.(), []);

  function showFailure(variables: Variables) {
    const action = isFormSubmission
      ? undefined
      : { label: 'Retry', onPress: () => saveChanges(variables) };
    dismissFailure.current = showToast({ ...createErrorToast(SAVE_FAILURE_MESSAGE), action });
  }

  function saveChanges(variables: Variables) {
    if (allowsOverlap || !isRunning.current) {
      isRunning.current = true;
      dismissFailure.current?.();
      mutate(variables, { onError: () => showFailure(variables) });
    }
  }

  return { saveChanges, isSaving: isPending };
}
