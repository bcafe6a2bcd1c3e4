import { dayOf } from '@checkride/core/calendar';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { checkBackup, restoreBackup, type CheckedBackup } from '#store/transfer/restoreBackup.ts';
import { writeBackup } from '#store/transfer/writeBackup.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';

import { BackupContents } from './BackupContents.tsx';
import { JobFooter } from './JobFooter.tsx';
import { useJob } from './useJob.ts';

const SAVING = { label: 'Making the backup', ifStopped: 'No backup was saved.' };
const CHECKING = { label: 'Checking the file', ifStopped: 'Nothing was changed.' };
const RESTORING = { label: 'Restoring', ifStopped: 'Nothing was lost. Restore again to finish.' };

export function BackupScreen(): ReactNode {
  const store = useStore();
  const { documents } = usePorts();
  const toast = useToast();
  const job = useJob();
  const [backup, setBackup] = useState<CheckedBackup>();

  const save = (): void =>
    job.start(SAVING, (pace) =>
      documents.save(
        { name: `checkride-backup-${dayOf(store.now())}.jsonl`, mimeType: 'application/jsonl' },
        writeBackup(store, pace),
      ),
    );

  const choose = useAction(async () => {
    const file = await documents.pick();
    if (file) job.start(CHECKING, async (pace) => setBackup(await checkBackup(store, file, pace)));
  }, 'The file could not be opened.');

  const restore = (checked: CheckedBackup): void =>
    job.start(RESTORING, async (pace) => {
      await restoreBackup(store, checked, pace);
      setBackup(undefined);
      toast.show({ message: 'Backup restored' });
    });

  if (backup) {
    return (
      <Screen
        footer={
          <JobFooter job={job}>
            <Button label="Not now" variant="outlined" grow onPress={() => setBackup(undefined)} />
            <Button label="Restore" grow onPress={() => restore(backup)} />
          </JobFooter>
        }
      >
        <BackupContents backup={backup} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <JobFooter job={job}>
          <Button
            label="Restore…"
            icon={ArchiveRestore}
            variant="outlined"
            grow
            onPress={choose.run}
          />
          <Button label="Back up" icon={Download} grow onPress={save} />
        </JobFooter>
      }
    >
      <Text tone="muted">
        Your data lives only on this device. A backup is one file that you keep, and can restore on
        any phone or browser.
      </Text>
      <ListGroup>
        <ListRow
          icon={FileCheck}
          title="In the file"
          detail="Your cards, progress, review log, quiz and drill results, routes, saved tracks, airplane and settings."
        />
        <ListRow
          icon={Video}
          title="Shared separately"
          detail="Videos and cockpit photos are not in it. Share each from its own screen."
        />
        <ListRow
          icon={KeyRound}
          title="No sign-in secrets"
          detail="Your forum account stays on the server. Sign in again on a new device."
        />
      </ListGroup>
    </Screen>
  );
}
