import { afterEach, jest } from '@jest/globals';
import { cleanup, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '#shell/App.tsx';
import { openStore } from '#store/openStore.ts';

import { createManualLocation } from '../../../dev/standins/createManualLocation.ts';
import { createSampleWeatherService } from '../../../dev/standins/createSampleWeatherService.ts';
import { createNodeStorage } from '../../../dev/standins/createNodeStorage.ts';
import { createManualCamera } from './createManualCamera.ts';
import { createMemoryFiles } from './createMemoryFiles.ts';

const stores = [];

afterEach(async () => {
  await cleanup();
  await Promise.all(stores.splice(0).map((store) => store.close()));
});

/** Starts the whole app at a link, on a real SQLite store that `seed` may fill first. */
export async function renderApp(link, { ports: overrides = {}, seed = async (_store) => {} } = {}) {
  const files = overrides.files ?? createMemoryFiles();
  const ports = {
    camera: createManualCamera(files),
    clock: { now: () => Date.now() },
    documents: { save: jest.fn(async () => {}), print: jest.fn(async () => {}) },
    files,
    location: createManualLocation(),
    network: { isOnline: () => true, subscribe: () => () => {} },
    storage: createNodeStorage(),
    system: { locale: 'en-US', openSettings: jest.fn(async () => {}) },
    weather: createSampleWeatherService(),
    ...overrides,
  };
  const store = await openStore(ports);
  stores.push(store);
  await seed(store);

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`checkride:/${link}`);
  await render(<App ports={ports} />);
  await screen.findByRole('tab', { name: 'Study' });
  return { ports, store };
}
