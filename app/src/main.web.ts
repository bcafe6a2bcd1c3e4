import { createWebPorts } from '#device/web/createWebPorts.ts';
import { keepOffline } from '#device/web/keepOffline.ts';

import { startApp } from './startApp.tsx';

startApp(createWebPorts());
keepOffline();
