import { createContext } from 'react';

import { useRequiredContext } from '#ports/useRequiredContext.ts';

import type { Glyph } from '../Icon.tsx';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface MenuItem {
  label: string;
  icon?: Glyph;
  destructive?: boolean;
  onPress: () => void;
}

export interface Dialogs {
  confirm: (question: Question) => Promise<boolean>;
  /** Offers what can be done with one thing. The menu closes before the chosen item runs. */
  showMenu: (title: string, items: MenuItem[]) => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext);
}
