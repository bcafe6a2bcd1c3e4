import X from 'lucide-react-native/icons/x';
import { use, useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton.tsx';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { makeStyles } from '../theme/makeStyles.ts';
import { radius, space } from '../theme/tokens.ts';
import { Button } from '../Button.tsx';
import { useAction } from '../useAction.ts';
import { ShownToastContext } from './toastContexts.ts';
import { useToast } from './useToast.ts';

/**
 * Where a toast appears. The screen in view and each sheet have one, and the newest is used, so
 * that a toast never covers a screen's main actions and never lies hidden under a sheet.
 */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const { addHost, dismiss } = useToast();
  const { toast, hostId } = use(ShownToastContext);
  const undo = useAction(async () => {
    dismiss();
    await toast?.undo?.();
  }, 'That could not be undone.');

  useEffect(() => addHost(id), [addHost, id]);

  if (!toast || hostId !== id) return null;
  return (
    <View style={styles.host}>
      <Row gap="none" style={[styles.toast, toast.failure && styles.failure]}>
        <Text
          role={toast.failure ? 'alert' : 'status'}
          variant="small"
          tone={toast.failure ? 'danger' : 'text'}
          grow
          style={styles.message}
        >
          {toast.message}
        </Text>
        {toast.undo && <Button label="Undo" variant="plain" onPress={undo.run} />}
        <IconButton icon={X} label="Dismiss" tone="muted" onPress={dismiss} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: '0 4px 16px #00000033',
  },
  failure: { borderColor: colors.danger },
  message: { paddingVertical: space.sm },
}));
