import { REPORT_REASONS, type ReportReason, type VisibleMessage } from '@checkride/core/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';

import { usePorts } from '#ports/usePorts.ts';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';

import { unwrap } from '../data/unwrap.ts';
import { useLive } from '../data/useLive.ts';
import { REASON_NAMES } from '../labels.ts';
import { useModerate } from '../moderation/useModerate.ts';
import { useSession } from '../session/useSession.ts';

/** Returns a function that offers what this member can do with a message. */
export function useMessageMenu(): (message: VisibleMessage) => void {
  const { forum } = usePorts();
  const { account } = useSession();
  const { confirm, showMenu } = useDialogs();
  const toast = useToast();
  const { show, reload } = useLive();
  const moderate = useModerate();

  const erase = useAction(async ({ id, threadId }: VisibleMessage) => {
    const isSure = await confirm({
      title: 'Delete your message?',
      message:
        id === threadId
          ? 'It is erased for good, with the title. Any replies stay.'
          : 'It is erased for good.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) show(await unwrap(forum.deleteMessage({ messageId: id })));
  }, 'Your message was not deleted.');

  const report = useAction(async (messageId: string, reason: ReportReason) => {
    show(await unwrap(forum.report({ messageId, reason })));
    toast.show({ message: 'Reported to the moderators. Thank you.' });
  }, 'Your report was not sent.');

  const block = useAction(async ({ author }: VisibleMessage) => {
    await unwrap(forum.block({ memberId: author.id }));
    toast.show({
      message: `${author.displayName} is blocked.`,
      undo: () => unwrap(forum.unblock({ memberId: author.id })).then(reload),
    });
    await reload();
  }, 'The member was not blocked.');

  function askReason({ id }: VisibleMessage): void {
    showMenu(
      'What is wrong with it?',
      REPORT_REASONS.map((reason) => ({
        label: REASON_NAMES[reason],
        onPress: () => report.run(id, reason),
      })),
    );
  }

  return (message) => {
    const { id: authorId, displayName } = message.author;
    if (authorId === account.id) {
      return showMenu('Your message', [
        {
          label: 'Delete message',
          icon: Trash,
          destructive: true,
          onPress: () => erase.run(message),
        },
      ]);
    }
    const verdicts = [
      { label: 'Remove', icon: ShieldX, onPress: () => moderate.run(message, 'remove') },
      { label: 'Ban', icon: Ban, onPress: () => moderate.run(message, 'ban') },
    ].map((item) => ({ ...item, destructive: true }));
    showMenu(`Message from ${displayName}`, [
      { label: 'Report', icon: Flag, onPress: () => askReason(message) },
      { label: `Block ${displayName}`, icon: UserX, onPress: () => block.run(message) },
      ...(account.isModerator ? verdicts : []),
    ]);
  };
}
