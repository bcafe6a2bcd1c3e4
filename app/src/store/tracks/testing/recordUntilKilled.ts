// A process for a test to kill. It prints each second of flight once that fix has been handled.
import { fixAt, TAKEOFF } from '../../../../../core/src/track/testing/fixAt.ts';
import { createManualLocation } from '../../../../../dev/standins/createManualLocation.ts';
import { createNodeStorage } from '../../../../../dev/standins/createNodeStorage.ts';
import { openStore } from '../../openStore.ts';
import { openRecorder } from '../openRecorder.ts';

let now = TAKEOFF;
const location = createManualLocation();
const store = await openStore({
  storage: createNodeStorage(process.argv[2]),
  clock: { now: () => now },
});
await (await openRecorder(store, location)).start();

for (let second = 0; second < 36_000; second += 5) {
  const fix = fixAt(second, second * 40);
  now = fix.t;
  await location.listener.onFixes([fix]);
  await new Promise((resolve) => process.stdout.write(`${second}\n`, resolve));
}
