import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Row } from '#ui/Stack.tsx';

export function EndButtons({
  onAgain,
  onContinue,
}: {
  onAgain?: () => void;
  onContinue: () => void;
}): ReactNode {
  return (
    <Row wrap>
      {onAgain && <Button label="Again" variant="outlined" size="answer" grow onPress={onAgain} />}
      <Button label="Continue" size="answer" grow onPress={onContinue} />
    </Row>
  );
}
