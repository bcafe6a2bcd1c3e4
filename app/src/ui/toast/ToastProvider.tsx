import { SECOND } from '@checkride/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  ShownToastContext,
  ToastControlsContext,
  type Toast,
  type ToastControls,
} from './toastContexts.ts';

const SHOWN_FOR = 5 * SECOND;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const [hosts, setHosts] = useState<string[]>([]);
  const [controls] = useState<ToastControls>({
    show: setToast,
    dismiss: () => setToast(undefined),
    addHost(id) {
      setHosts((ids) => [...ids, id]);
      return () => setHosts((ids) => ids.filter((other) => other !== id));
    },
  });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.failure) return;
    const timer = setTimeout(controls.dismiss, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <ShownToastContext value={{ toast, hostId: hosts.at(-1) }}>{children}</ShownToastContext>
    </ToastControlsContext>
  );
}
