import { type PropsWithChildren, useReducer } from 'react';

import { type Toast, ToastContext } from '@/hooks/ui/useToast';

import { ToastView } from './ToastView';

interface ToastState {
  toast: Toast | null;
  /** Remounts the view, so that a repeated message is animated, announced and timed again. */
  key: number;
}

function replaceToast(state: ToastState, toast: Toast | null): ToastState {
  return { toast, key: state.key + 1 };
}

/** Shows one toast at a time, above the tab bar. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [{ toast, key }, setToast] = useReducer(replaceToast, { toast: null, key: 0 });

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView key={key} {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}
