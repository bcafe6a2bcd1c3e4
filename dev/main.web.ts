import { createWebPorts } from '@checkride/app/device/web/createWebPorts.ts';
import { startApp } from '@checkride/app/startApp.tsx';

import { keepLoaded } from './keepLoaded.ts';
import { withStandIns } from './withStandIns.ts';

startApp(withStandIns(createWebPorts(process.env.EXPO_PUBLIC_SERVER_URL)));
keepLoaded();
