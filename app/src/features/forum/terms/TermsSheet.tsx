import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { useAction } from '#ui/useAction.ts';

import { unwrap } from '../data/unwrap.ts';
import { Terms } from './Terms.tsx';

interface Props {
  onAccepted: () => void;
  onClose: () => void;
}

export function TermsSheet({ onAccepted, onClose }: Props): ReactNode {
  const { auth } = usePorts();
  const accept = useAction(async () => {
    await unwrap(auth.acceptTerms());
    onClose();
    onAccepted();
  }, 'That did not go through. Your message is kept.');

  return (
    <Sheet title="Before your first post" onClose={onClose}>
      <Terms />
      <Button label="Accept and post" busy={accept.pending} onPress={accept.run} />
    </Sheet>
  );
}
