import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Ports } from '#ports/Ports.ts';

import { App } from './shell/App.tsx';

export function startApp(ports: Ports): void {
  // The dark splash stays until the pilot's theme is known, so that night never flashes white.
  void preventAutoHideAsync();
  registerRootComponent(() => <App ports={ports} />);
}
