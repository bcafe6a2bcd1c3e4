import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Row } from '#ui/Stack.tsx';

type Verdict = Pick<ComponentProps<typeof Button>, 'label' | 'disabled' | 'onPress'>;

/** The student's own verdict on what they have just said aloud. */
export function SelfMark({ wrong, right }: { wrong: Verdict; right: Verdict }): ReactNode {
  return (
    <Row wrap>
      <Button {...wrong} icon={X} variant="outlined" tone="danger" size="answer" grow />
      <Button {...right} icon={Check} tone="success" size="answer" grow />
    </Row>
  );
}
