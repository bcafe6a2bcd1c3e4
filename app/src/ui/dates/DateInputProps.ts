import type { ReactNode } from 'react';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** A day as `YYYY-MM-DD`, or a time as `HH:mm`. */
  value: string | null;
  onChange: (value: string | null) => void;
  invalid: boolean;
  /** Beside the box. */
  trailing: ReactNode;
}
