import type { AuthService } from './AuthService.ts';
import type { Camera } from './Camera.ts';
import type { Clock } from './Clock.ts';
import type { Documents } from './Documents.ts';
import type { Files } from './Files.ts';
import type { ForumService } from './ForumService.ts';
import type { LocationService } from './LocationService.ts';
import type { Network } from './Network.ts';
import type { PhotoPicker } from './PhotoPicker.ts';
import type { Reminders } from './Reminders.ts';
import type { Speech } from './Speech.ts';
import type { Storage } from './Storage.ts';
import type { System } from './System.ts';
import type { WeatherService } from './WeatherService.ts';

/** Everything outside the app. An entry point builds these and hands them to `startApp`. */
export interface Ports {
  auth: AuthService;
  camera: Camera;
  clock: Clock;
  documents: Documents;
  files: Files;
  forum: ForumService;
  location: LocationService;
  network: Network;
  photos: PhotoPicker;
  reminders: Reminders;
  speech: Speech;
  storage: Storage;
  system: System;
  weather: WeatherService;
}
