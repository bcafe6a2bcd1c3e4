import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from '#navigation/Navigation.tsx';
import type { Ports } from '#ports/Ports.ts';
import { PortsContext } from '#ports/usePorts.ts';
import { DialogProvider } from '#ui/dialogs/DialogProvider.tsx';
import { ErrorBoundary } from '#ui/ErrorBoundary.tsx';
import { ToastProvider } from '#ui/toast/ToastProvider.tsx';

import { StoreGate } from './StoreGate.tsx';
import { ThemeGate } from './ThemeGate.tsx';

export function App({ ports }: { ports: Ports }): ReactNode {
  return (
    <PortsContext value={ports}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreGate>
          <ThemeGate>
            <ErrorBoundary>
              <ToastProvider>
                <DialogProvider>
                  <Navigation />
                </DialogProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ThemeGate>
        </StoreGate>
      </SafeAreaProvider>
    </PortsContext>
  );
}
