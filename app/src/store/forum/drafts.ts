import { readSetting, writeSetting, type Setting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';

export interface Draft {
  title: string;
  text: string;
  /** Stays the same until the server confirms the post, so that no retry can post it twice. */
  clientId: string;
  /** It was sent, and whether it arrived is not known. */
  isUnconfirmed: boolean;
}

/** Whose draft it is, and the board or thread that it is for. */
export interface DraftPlace {
  memberId: string;
  target: string;
}

const prefix = (memberId: string): string => `draft:${memberId}:`;

const setting = ({ memberId, target }: DraftPlace): Setting<Draft | null> => ({
  key: prefix(memberId) + target,
  fallback: null,
  backedUp: false,
});

export function newDraft(store: Store): Draft {
  return { title: '', text: '', clientId: store.newId(), isUnconfirmed: false };
}

export async function readDraft(store: Store, place: DraftPlace): Promise<Draft> {
  return (await readSetting(store, setting(place))) ?? newDraft(store);
}

/** Saves one place's draft. Keystrokes made during a write share the next, so none pile up. */
export function createDraftSaver(store: Store, place: DraftPlace): (draft: Draft) => Promise<void> {
  let latest: Draft | null = null;
  let running: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | undefined;

  return (draft) => {
    latest = draft.title || draft.text ? draft : null;
    queued ??= running.then(() => {
      queued = undefined;
      return writeSetting(store, setting(place), latest);
    });
    running = queued.catch(() => undefined);
    return queued;
  };
}

export async function deleteDraftsOf(store: Store, memberId: string): Promise<void> {
  const start = prefix(memberId);
  await store.settings.find({ selector: { id: { $gte: start, $lt: `${start}~` } } }).remove();
}
