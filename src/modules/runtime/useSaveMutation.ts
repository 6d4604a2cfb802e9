import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useShowToast } from '../../context/ToastContext';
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
  const hasFailed = useRef(false);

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
  const dismissFailure = useCallback(() => {
    if (hasFailed.current) {
      hasFailed.current = false;
      showToast(null);
    }
  }, [showToast]);
  useEffect(() => dismissFailure, [dismissFailure]);

  function showFailure(variables: Variables) {
    hasFailed.current = true;
    const action = isFormSubmission
      ? undefined
      : { label: 'Retry', onPress: () => save(variables) };
    showToast({ message: SAVE_FAILURE_MESSAGE, tone: 'danger', icon: 'alert', action });
  }

  function save(variables: Variables) {
    if (allowsOverlap || !isRunning.current) {
      isRunning.current = true;
      dismissFailure();
      mutate(variables, { onError: () => showFailure(variables) });
    }
  }

  return { save, isSaving: isPending };
}
