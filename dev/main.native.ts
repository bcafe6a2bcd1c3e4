import { createNativePorts } from '@checkride/app/device/native/createNativePorts.ts';
import { startApp } from '@checkride/app/startApp.tsx';

startApp(createNativePorts());
