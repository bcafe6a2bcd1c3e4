import { useState, type ReactNode } from 'react';

import { Button } from '../Button.tsx';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { Sheet } from './Sheet.tsx';
import { DialogsContext, type Dialogs } from './useDialogs.ts';

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [dialogs] = useState(() => createDialogs(setDialog));
  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog}
    </DialogsContext>
  );
}

function createDialogs(show: (dialog: ReactNode) => void): Dialogs {
  const closeThen = (next?: () => void) => (): void => {
    show(null);
    next?.();
  };

  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
      new Promise((resolve) => {
        const cancel = closeThen(() => resolve(false));
        show(
          <Sheet title={title} onClose={cancel}>
            <Text tone="muted">{message}</Text>
            <Row wrap>
              <Button label={cancelLabel} variant="outlined" grow onPress={cancel} />
              <Button
                label={confirmLabel}
                tone={destructive ? 'danger' : 'action'}
                grow
                onPress={closeThen(() => resolve(true))}
              />
            </Row>
          </Sheet>,
        );
      }),

    showMenu: (title, items) =>
      show(
        <Sheet title={title} onClose={closeThen()}>
          {items.map(({ destructive, onPress, ...item }) => (
            <Button
              key={item.label}
              {...item}
              variant="outlined"
              tone={destructive ? 'danger' : 'action'}
              onPress={closeThen(onPress)}
            />
          ))}
        </Sheet>,
      ),
  };
}
