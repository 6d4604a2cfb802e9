import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useContext, useRef } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { SyncContext } from '../sync/SyncContext';
import { invalidateRecords } from './queryClient';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Your device may be out of storage.';

interface SaveOptions<Variables, Result> {
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Tells the student if the backup after this save fails. */
  announcesBackupFailure?: boolean;
}

/** Runs a local write. Success refreshes queries and starts a backup; failure offers a retry. */
export function useSaveMutation<Variables = void, Result = void>(
  write: (variables: Variables) => Promise<Result>,
  { onSuccess, announcesBackupFailure = false }: SaveOptions<Variables, Result> = {},
) {
  const queryClient = useQueryClient();
  const syncEngine = useContext(SyncContext);
  const showToast = useShowToast();
  const saveCount = useRef(0);

  const { mutate, isPending } = useMutation({ mutationFn: write, onSuccess: handleSuccess });

  function handleSuccess(result: Result, variables: Variables) {
    onSuccess?.(result, variables);
    invalidateRecords(queryClient);
    syncEngine?.requestSync({ announcesFailure: announcesBackupFailure });
  }

  function save(variables: Variables) {
    saveCount.current += 1;
    const saveNumber = saveCount.current;

    function retrySave() {
      // The toast outlives a later save, which would otherwise be repeated or reverted.
      if (saveCount.current === saveNumber) {
        save(variables);
      }
    }

    mutate(variables, {
      onError: () =>
        showToast({
          message: SAVE_FAILURE_MESSAGE,
          tone: 'danger',
          icon: 'alert',
          action: { label: 'Retry', onPress: retrySave },
        }),
    });
  }

  return { save, isSaving: isPending };
}
