import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { Text } from '#ui/Text.tsx';

interface Props {
  onStop: () => void;
  onClose: () => void;
}

/** Its order keeps "Stop and save" clear of the Stop button, which a bump can tap twice. */
export function StopSheet({ onStop, onClose }: Props): ReactNode {
  return (
    <Sheet title="Stop recording?" onClose={onClose}>
      <Button label="Stop and save" size="flight" onPress={onStop} />
      <Text tone="muted" center>
        The flight so far will be saved.
      </Text>
      <Button label="Keep recording" variant="outlined" size="flight" onPress={onClose} />
    </Sheet>
  );
}
