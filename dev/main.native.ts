import { createNativePorts } from '@checkride/app/device/native/createNativePorts.ts';
import { startApp } from '@checkride/app/startApp.tsx';

import { withStandIns } from './withStandIns.ts';

startApp(withStandIns(createNativePorts()));
