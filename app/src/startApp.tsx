import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Ports } from '#ports/Ports.ts';
import { openStore } from '#store/openStore.ts';
import { resumeRecording } from '#store/tracks/resumeRecording.ts';

import { App } from './shell/App.tsx';

export function startApp(ports: Ports): void {
  // A phone may relaunch the app with no views, only to hand it a flight's positions.
  openStore(ports)
    .then((store) => resumeRecording(store, ports.location))
    .catch(console.warn);

  // The dark splash stays until the pilot's theme is known, so that night never flashes white.
  void preventAutoHideAsync();
  registerRootComponent(() => <App ports={ports} />);
}
