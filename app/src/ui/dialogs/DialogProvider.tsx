import {
  useState,
  type ComponentProps,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform } from 'react-native';

import { Button } from '../Button.tsx';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { Sheet } from './Sheet.tsx';
import { DialogsContext, type Dialogs } from './useDialogs.ts';

type Dialog = ComponentProps<typeof Sheet>;

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [dialogs] = useState(() => createDialogs(setDialog));
  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog && <Sheet {...dialog} />}
    </DialogsContext>
  );
}

function createDialogs(show: Dispatch<SetStateAction<Dialog | null>>): Dialogs {
  const closeThen = (next?: () => void) => (): void => {
    show(null);
    next?.();
  };

  // iOS drops a sheet, its own share sheet included, that opens while another is still closing.
  const onceGone = (next: () => void): (() => void) =>
    Platform.OS === 'ios'
      ? () => show((open) => open && { ...open, onGone: closeThen(next) })
      : closeThen(next);

  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
      new Promise((resolve) => {
        const cancel = closeThen(() => resolve(false));
        show({
          title,
          onClose: cancel,
          children: (
            <>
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
            </>
          ),
        });
      }),

    showMenu: (title, items) =>
      show({
        title,
        onClose: closeThen(),
        children: items.map(({ destructive, onPress, ...item }) => (
          <Button
            key={item.label}
            {...item}
            variant="outlined"
            tone={destructive ? 'danger' : 'action'}
            onPress={onceGone(onPress)}
          />
        )),
      }),
  };
}
