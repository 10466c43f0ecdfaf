import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Toast, type ToastContent } from './Toast';

interface Toasts {
  /** Replaces the visible toast. */
  show: (content: ToastContent) => void;
  hide: () => void;
  /** Raises toasts by `height`, above a control that they would cover. */
  setClearance: (height: number) => void;
}

const ToastContext = createContext<Toasts | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ id: number; content: ToastContent } | null>(null);
  const [clearance, setClearance] = useState(0);
  const [toasts] = useState<Toasts>(() => ({
    show: (content) => setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, content })),
    hide: () => setToast(null),
    setClearance,
  }));
  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <Toast key={toast.id} {...toast.content} clearance={clearance} onHide={toasts.hide} />}
    </ToastContext>
  );
}

export function useToast(): Toasts {
  const toasts = use(ToastContext);
  if (toasts === null) throw new Error('useToast requires a ToastProvider');
  return toasts;
}

/** Hides the visible toast on mount, for a view whose controls it would cover. */
export function useToastDismissal(): void {
  const { hide } = useToast();
  useEffect(() => hide(), [hide]);
}
