import { createWebPorts } from '@checkride/app/device/web/createWebPorts.ts';
import { startApp } from '@checkride/app/startApp.tsx';

startApp(createWebPorts(process.env.EXPO_PUBLIC_SERVER_URL));
