import type { Oral } from '@checkride/core/oral';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactNode } from 'react';

import { endOral } from '#store/orals/orals.ts';
import { useStore } from '#store/useStore.ts';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAction } from '#ui/useAction.ts';
import { LineList } from '#ui/worksheet/LineList.tsx';

import { useReadAloud } from './useReadAloud.ts';

/** The header's buttons while an oral is under way. */
export function OralActions({ oral, onEnded }: { oral: Oral; onEnded: () => void }): ReactNode {
  const store = useStore();
  const { confirm, showMenu } = useDialogs();
  const [readAloud, turnReadAloud] = useReadAloud();
  const [tripShown, setTripShown] = useState(false);

  const end = useAction(async () => {
    const agreed = await confirm({
      title: 'End the oral?',
      message:
        'The debrief will cover what you have answered. To resume later instead, just leave this screen.',
      confirmLabel: 'End it',
    });
    if (!agreed) return;
    await endOral(store);
    onEnded();
  }, 'The oral could not be ended.');

  const showOptions = (): void =>
    showMenu('This oral', [
      {
        label: readAloud ? 'Stop reading aloud' : 'Read questions aloud',
        icon: readAloud ? VolumeOff : Volume2,
        onPress: () => turnReadAloud(!readAloud),
      },
      { label: 'End and see the debrief', icon: Flag, onPress: end.run },
    ]);

  return (
    <Row gap="none">
      <IconButton icon={MapIcon} label="Show the trip" onPress={() => setTripShown(true)} />
      <IconButton icon={Ellipsis} label="Options" onPress={showOptions} />
      {tripShown && (
        <Sheet title={oral.route} onClose={() => setTripShown(false)}>
          <LineList lines={oral.briefing} />
        </Sheet>
      )}
    </Row>
  );
}
