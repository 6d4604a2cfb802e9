import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { NoticeProps } from '../components/molecules/Notice';
import { Toast } from '../components/organisms/Toast';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Shows a toast in place of any other, and returns a function that dismisses only that one. */
type ShowToast = (toast: NoticeProps) => () => void;

export function createErrorToast(message: string): NoticeProps {
  return { message, tone: 'danger', icon: 'alert' };
}

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');
export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<NoticeProps | null>(null);

  const showToast = useCallback<ShowToast>(nextToast => {
    setToast(nextToast);
    return () => setToast(currentToast => (currentToast === nextToast ? null : currentToast));
  }, []);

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
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
