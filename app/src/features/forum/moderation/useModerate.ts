import type { Author, Input } from '@checkride/core/contract';
import { useQueryClient } from '@tanstack/react-query';

import { usePorts } from '#ports/usePorts.ts';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';

import { unwrap } from '../data/unwrap.ts';
import { useLive } from '../data/useLive.ts';

type Verdict = Input<'moderate'>['verdict'];
type Args = [message: { id: string; author: Author }, verdict: Verdict];

const DONE: Record<Verdict, string> = {
  restore: 'Restored. Further reports will not hide it.',
  remove: 'Message removed.',
  ban: 'Message removed and its author banned.',
};

/** Carries out a moderator's verdict, asking first when it erases the message. */
export function useModerate(): ReturnType<typeof useAction<Args>> {
  const { forum } = usePorts();
  const { confirm } = useDialogs();
  const toast = useToast();
  const client = useQueryClient();
  const { show } = useLive();

  return useAction<Args>(async ({ id, author }, verdict) => {
    const question =
      verdict === 'ban'
        ? {
            title: `Ban ${author.displayName}?`,
            message: 'This message is erased. They can still read, but not post or report.',
            confirmLabel: 'Remove and ban',
          }
        : {
            title: 'Remove this message?',
            message: 'Its text is erased for good.',
            confirmLabel: 'Remove message',
          };
    if (verdict !== 'restore' && !(await confirm({ ...question, destructive: true }))) return;
    show(await unwrap(forum.moderate({ messageId: id, verdict })));
    toast.show({ message: DONE[verdict] });
    await client.invalidateQueries({ queryKey: ['listReported'] });
  }, 'That did not go through.');
}
