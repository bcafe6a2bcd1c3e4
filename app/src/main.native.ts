import { createNativePorts } from '#device/native/createNativePorts.ts';

import { startApp } from './startApp.tsx';

startApp(createNativePorts());
