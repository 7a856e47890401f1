import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

export interface Toast {
  message: string;
  /** An error stays until it is dismissed; a confirmation times out. */
  tone: 'success' | 'error';
  onRetry?: () => void;
}

export interface ToastState {
  toast: Toast | null;
  /** A dialog has its own native window, so it shows the toast in place of the screen behind it. */
  openDialogCount: number;
  /** Returns the function to call when the dialog closes. */
  registerDialog: () => () => void;
  showToast: (toast: Toast) => void;
  /** Does nothing if another toast has replaced `toast`. */
  dismissToast: (toast: Toast | null) => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((set) => ({
    toast: null,
    openDialogCount: 0,
    registerDialog: () => {
      set(({ openDialogCount }) => ({ openDialogCount: openDialogCount + 1 }));
      return () => set(({ openDialogCount }) => ({ openDialogCount: openDialogCount - 1 }));
    },
    showToast: (toast) => set({ toast }),
    dismissToast: (toast) => set((state) => (state.toast === toast ? { toast: null } : state)),
  }));
}
