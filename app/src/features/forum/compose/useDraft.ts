import { useState } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { createDraftSaver, newDraft, readDraft, type Draft } from '#store/forum/drafts.ts';
import { useStore } from '#store/useStore.ts';
import { useToast } from '#ui/toast/useToast.ts';

import { useSession } from '../session/useSession.ts';

/** What the member is writing for a board or a thread. Every change is saved on the device. */
export function useDraft(target: string): [Draft, (draft: Draft) => Promise<void>] {
  const store = useStore();
  const toast = useToast();
  const place = { memberId: useSession().account.id, target };
  const stored = useLoadable(() => readDraft(store, place));
  const [blank] = useState(() => newDraft(store));
  const [save] = useState(() => createDraftSaver(store, place));
  const [edited, setEdited] = useState<Draft>();

  function change(draft: Draft): Promise<void> {
    setEdited(draft);
    return save(draft).catch(() =>
      toast.show({ message: 'Your draft could not be saved on this device.', failure: true }),
    );
  }

  return [edited ?? stored.data ?? blank, change];
}
