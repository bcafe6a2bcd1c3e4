import { createContext } from 'react';

export interface Toast {
  message: string;
  /** A failure stays until it is dismissed or replaced. */
  failure?: boolean;
  undo?: () => Promise<unknown>;
}

export interface ToastControls {
  show: (toast: Toast) => void;
  dismiss: () => void;
  /** Makes a host the one that shows toasts, until the returned function is called. */
  addHost: (id: string) => () => void;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);

export const ShownToastContext = createContext<{ toast?: Toast; hostId?: string }>({});
