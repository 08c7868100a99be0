import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
