import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../../../context/ToastContext';
import { useOverlay } from '../../../../hooks/useOverlay';
import {
  completeSignIn,
  requestSignInCode,
  verifySignInCode,
  type Verification,
} from '../../../../modules/account/signIn';
import type { ExamOwner } from '../../../../modules/account/users';
import { invalidateRecords } from '../../../../modules/runtime/queryClient';
import { useRuntime } from '../../../../modules/runtime/RuntimeContext';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';

/** A new user replaces the whole navigator, so `onFinished` runs only if the user is unchanged. */
export function useCodeSignIn(email: string, resendAfterSec: number, onFinished: () => void) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const conflictDialog = useOverlay();
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + resendAfterSec * 1000);
  const [initialUserId] = useState(runtime.userStore.getState().currentUserId);

  const completion = useSaveMutation(
    (request: { verification: Verification; discardedExam?: ExamOwner }) =>
      completeSignIn(runtime, request.verification, request.discardedExam),
    {
      onSuccess: () => {
        if (runtime.userStore.getState().currentUserId === initialUserId) {
          onFinished();
        }
      },
    },
  );

  function applyVerification(verification: Verification | null) {
    if (!verification) {
      showToast({ message: 'Your backup is being deleted, as you asked earlier.' });
      invalidateRecords(queryClient);
      onFinished();
    } else if (verification.examConflict) {
      Keyboard.dismiss();
      conflictDialog.onOpen();
    } else {
      completion.saveChanges({ verification });
    }
  }

  const codeCheck = useMutation({
    mutationFn: (code: string) => verifySignInCode(runtime, email, code),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(runtime, email),
    onSuccess: waitSec => setResendAtMs(Date.now() + waitSec * 1000),
  });
  const isVerifying = codeCheck.isPending || completion.isSaving;

  function verifyCode(code: string) {
    if (isVerifying) {
      return;
    }
    codeRequest.reset();
    // A code works once, so a retry after a local failure reuses the accepted verification.
    if (codeCheck.data) {
      applyVerification(codeCheck.data);
    } else {
      codeCheck.mutate(code, { onSuccess: applyVerification });
    }
  }

  function resendCode() {
    codeCheck.reset();
    codeRequest.mutate();
  }

  function discardExam(discardedExam: ExamOwner) {
    if (codeCheck.data) {
      completion.saveChanges({ verification: codeCheck.data, discardedExam });
    }
  }

  return {
    verifyCode,
    resendCode,
    discardExam,
    isVerifying,
    resendAtMs,
    conflictDialog,
    isResending: codeRequest.isPending,
    error: codeCheck.error ?? codeRequest.error,
    examConflict: codeCheck.data?.examConflict,
  };
}
