import { createForumServices } from '#backend/createForumServices.ts';
import { createWeatherService } from '#backend/createWeatherService.ts';
import type { Ports } from '#ports/Ports.ts';

import { createNetwork } from '../createNetwork.ts';
import { createStorage } from '../createStorage.ts';
import { photoPicker } from '../photoPicker.ts';
import { speech } from '../speech.ts';
import { camera } from './camera/camera.ts';
import { createLaunchTheme } from './createLaunchTheme.ts';
import { createLocationService } from './createLocationService.ts';
import { documents } from './documents.ts';
import { files } from './files.ts';
import { isWaitingForLock, openDatabase } from './openDatabase.ts';
import { reminders } from './reminders.ts';
import { secretStore } from './secretStore.ts';

export function createWebPorts(serverUrl: string = window.location.origin): Ports {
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
    storage: createStorage(openDatabase, isWaitingForLock),
    system: { locale: navigator.language, openSettings: null, launchTheme: createLaunchTheme() },
    weather: createWeatherService(serverUrl),
  };
}
