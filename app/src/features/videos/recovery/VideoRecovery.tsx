import { SECOND } from '@checkride/core/time';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { switchMap, take, timer } from 'rxjs';

import { useLoadable } from '#ports/useLoadable.ts';
import { usePorts } from '#ports/usePorts.ts';
import { useStore } from '#store/useStore.ts';
import { watchUnnamed } from '#store/videos/watchVideos.ts';

const OfferSheet = lazy(async () => ({ default: (await import('./OfferSheet.tsx')).OfferSheet }));

/** Leaves the launch to the first screen. */
const AFTER_LAUNCH = SECOND;

/**
 * At each start, mends what a crash left and offers a recording that was never named. If that
 * fails, the files are untouched and the next start tries again.
 */
export function VideoRecovery({ inVideosTab }: { inVideosTab: boolean }): ReactNode {
  const store = useStore();
  const ports = usePorts();
  const unnamed = useLoadable(() =>
    timer(AFTER_LAUNCH).pipe(
      switchMap(() => import('#store/videos/reconcileVideos.ts')),
      switchMap(({ reconcileVideos }) => reconcileVideos(store, ports)),
      switchMap(() => watchUnnamed(store)),
      take(1),
    ),
  );
  const [answered, setAnswered] = useState(false);
  // The grid makes the same offer.
  if (inVideosTab && !answered) setAnswered(true);

  const video = unnamed.data?.[0];
  if (!video || answered) return null;
  return (
    <Suspense>
      <OfferSheet video={video} onClose={() => setAnswered(true)} />
    </Suspense>
  );
}
