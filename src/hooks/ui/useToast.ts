import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Null hides the current toast. */
type SetToast = (toast: Toast | null) => void;

export const ToastContext = createContext<SetToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function useHideToast(): () => void {
  const setToast = useRequiredContext(ToastContext, 'ToastProvider');
  return () => setToast(null);
}
