import { dayOf } from '@checkride/core/time';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plane from 'lucide-react-native/icons/plane';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { checkBackup, restoreBackup, type CheckedBackup } from '#store/transfer/restoreBackup.ts';
import { writeBackup } from '#store/transfer/writeBackup.ts';
import { useStore } from '#store/useStore.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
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
  const [savedAs, setSavedAs] = useState<string>();

  const save = (): void =>
    job.start(SAVING, async (pace) => {
      const name = `checkride-backup-${dayOf(store.now())}.jsonl`;
      setSavedAs(undefined);
      await documents.save({ name, mimeType: 'application/jsonl' }, writeBackup(store, pace));
      setSavedAs(name);
    });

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
      {savedAs && (
        // A share sheet does not say whether the file was kept.
        <Banner
          tone="success"
          title="Backup made"
          message={`Make sure that ${savedAs} is kept somewhere other than this device.`}
        />
      )}
      <Section title="In a backup">
        <ListGroup>
          <ListRow
            icon={GraduationCap}
            title="Your study"
            detail="Cards, progress, results and settings"
          />
          <ListRow icon={Plane} title="Your flying" detail="Routes, tracks and your airplane" />
        </ListGroup>
      </Section>
      <Section title="Not in a backup">
        <ListGroup>
          <ListRow
            icon={Video}
            title="Videos and cockpit photos"
            detail="Share each from its own screen"
          />
          <ListRow
            icon={MessagesSquare}
            title="Your forum account"
            detail="Sign in again on a new device"
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
