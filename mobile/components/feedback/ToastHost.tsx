import { type ReactNode, useEffect } from 'react';
import { showToast, useToast } from '@/core/toast';
import { timing } from '@/tokens';
import { ToastBar } from './ToastBar';

function dismiss(): void {
  showToast(null);
}

export function ToastHost(): ReactNode {
  const toast = useToast();
  // Paper's own timer would not start again for a toast that replaces another.
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismiss, toast.action ? timing.toastWithAction : timing.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <ToastBar {...toast} onDismiss={dismiss} />;
}
