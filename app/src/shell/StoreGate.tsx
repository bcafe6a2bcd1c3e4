import { MINUTE } from '@checkride/core/time';
import AppWindow from 'lucide-react-native/icons/app-window';
import Database from 'lucide-react-native/icons/database';
import { useEffect, useState, type ReactNode } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { usePorts } from '#ports/usePorts.ts';
import { openStore } from '#store/openStore.ts';
import { resumeRecording } from '#store/tracks/resumeRecording.ts';
import { StoreContext } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { describeError } from '#ui/describeError.ts';
import { EmptyState } from '#ui/EmptyState.tsx';

import { Backdrop } from './Backdrop.tsx';

/** A page that is reloading holds the database for a moment, which is not worth a message. */
const RELOAD_MS = 600;

/** Opens the store for its children, or shows why it cannot. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [openElsewhere, setOpenElsewhere] = useState(false);
  const opening = useLoadable(() => openStore(ports));
  const store = opening.data;

  useEffect(() => {
    if (store) return;
    const timer = setTimeout(() => setOpenElsewhere(ports.storage.isWaiting()), RELOAD_MS);
    return () => clearTimeout(timer);
  }, [store, ports]);

  useEffect(() => {
    if (!store) return;
    resumeRecording(store, ports.location).catch(console.warn);
    const timer = setTimeout(() => void store.purge().catch(console.warn), MINUTE);
    return () => clearTimeout(timer);
  }, [store, ports]);

  if (opening.status === 'error') {
    return (
      <Backdrop>
        <EmptyState
          icon={Database}
          title="Your saved data could not be opened"
          message="Nothing has been erased. Check that the device has free storage and, in a browser, that this is not a private window."
          detail={describeError(opening.error)}
        >
          <Button label="Retry" onPress={opening.retry} />
        </EmptyState>
      </Backdrop>
    );
  }
  if (openElsewhere && !store) {
    return (
      <Backdrop>
        <EmptyState
          icon={AppWindow}
          title="The app is open elsewhere"
          message="Close its other tab or window, and it will carry on here."
        />
      </Backdrop>
    );
  }
  return <StoreContext value={store ?? null}>{children}</StoreContext>;
}
