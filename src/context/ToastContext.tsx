import { useEffect, useState, type ReactNode } from 'react';
import type { NoticeProps } from '../components/molecules/Notice';
import { Toast } from '../components/organisms/Toast';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

const [ToastContext, useShowToast] =
  createRequiredContext<(toast: NoticeProps | null) => void>('ToastContext');
export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<NoticeProps | null>(null);

  useEffect(() => {
    if (toast) {
      const timeout = setTimeout(
        () => setToast(null),
        toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
