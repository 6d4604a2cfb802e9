import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlay } from '../../../../hooks/useOverlay';
import {
  completeSignIn,
  requestSignInCode,
  verifySignInCode,
  type ExamOwner,
  type Verification,
} from '../../../../modules/account/signIn';
import { useRuntime } from '../../../../modules/runtime/RuntimeContext';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';

/** A new user replaces the whole navigator, so `onRenewed` runs only for the current one. */
export function useCodeSignIn(email: string, resendAfterSec: number, onRenewed: () => void) {
  const runtime = useRuntime();
  const conflictDialog = useOverlay();
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + resendAfterSec * 1000);
  const [initialUserId] = useState(runtime.userStore.getState().currentUserId);

  const completion = useSaveMutation(
    (request: { verification: Verification; discardedExam?: ExamOwner }) =>
      completeSignIn(runtime, request.verification, request.discardedExam),
    {
      onSuccess: () => runtime.userStore.getState().currentUserId === initialUserId && onRenewed(),
    },
  );

  function applyVerification(verification: Verification) {
    if (verification.examConflict) {
      Keyboard.dismiss();
      conflictDialog.onOpen();
    } else {
      completion.save({ verification });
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
      completion.save({ verification: codeCheck.data, discardedExam });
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
