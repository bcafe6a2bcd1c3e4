import { Linking } from 'react-native';

import { createForumServices } from '#backend/createForumServices.ts';
import { createWeatherService } from '#backend/createWeatherService.ts';
import type { Ports } from '#ports/Ports.ts';

import { createNetwork } from '../createNetwork.ts';
import { createStorage } from '../createStorage.ts';
import { photoPicker } from '../photoPicker.ts';
import { speech } from '../speech.ts';
import { camera } from './camera/camera.ts';
import { createLocationService } from './createLocationService.ts';
import { documents } from './documents.ts';
import { files } from './files.ts';
import { openDatabase } from './openDatabase.ts';
import { readLocale } from './readLocale.ts';
import { reminders } from './reminders.ts';
import { secretStore } from './secretStore.ts';

export function createNativePorts(): Ports {
  const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
  return {
    ...createForumServices({ serverUrl, secrets: secretStore }),
    camera,
    clock: { now: () => Date.now() },
    documents,
    files,
    location: createLocationService(),
    network: createNetwork(),
    photos: photoPicker,
    reminders,
    speech,
    storage: createStorage(openDatabase),
    system: { locale: readLocale(), openSettings: () => Linking.openSettings() },
    weather: createWeatherService(serverUrl),
  };
}
