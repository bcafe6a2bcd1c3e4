import { createQueue } from '@checkride/core/work';
import { useRef, useState } from 'react';

import type { Loadable } from '#ports/Loadable.ts';

import { useStore } from '../useStore.ts';
import { writeSetting, type Setting } from './setting.ts';
import { useSetting } from './useSetting.ts';

export interface Draft<T> {
  value: T;
  change: (edit: (value: T) => T) => void;
  /** Set while the latest change could not be stored. */
  retrySave: (() => void) | null;
}

/** A setting that a form edits. A change shows at once, and is stored behind it. */
export function useDraft<T>(setting: Setting<T>): Loadable<Draft<T>> {
  const store = useStore();
  const stored = useSetting(setting);
  const [edited, setEdited] = useState<T>();
  const [failed, setFailed] = useState(false);
  // An edit that ends a slow fetch must build on whatever was typed meanwhile.
  const latest = useRef<T>(undefined);
  const [inTurn] = useState(createQueue);

  if (stored.status !== 'ready') return stored;

  const change = (edit: (value: T) => T): void => {
    const value = edit(latest.current ?? stored.data);
    latest.current = value;
    setEdited(value);
    inTurn(async () => {
      if (latest.current === value) await writeSetting(store, setting, value);
    }).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  };
  const retrySave = failed ? () => change((value) => value) : null;
  return { status: 'ready', data: { value: edited ?? stored.data, change, retrySave } };
}
