import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { Toast, type ToastOptions } from '@/components/common/Toast';

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 7000;

interface ToastControls {
  /** Replaces the visible toast. The function's identity never changes. */
  showToast: (options: ToastOptions) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

function getDurationMs({ tone }: ToastOptions): number {
  const isFailure = tone === 'danger' || tone === 'warning';
  return isFailure ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controls = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
