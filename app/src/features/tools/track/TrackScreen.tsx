import type { ReactNode } from 'react';
import { from, map, switchMap } from 'rxjs';
import { useLoadable } from '#ports/useLoadable.ts';
import { usePorts } from '#ports/usePorts.ts';
import { openRecorder } from '#store/tracks/openRecorder.ts';
import { useStore } from '#store/useStore.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { BeforeFlight } from './BeforeFlight.tsx';
import { InFlight } from './InFlight.tsx';

export function TrackScreen(): ReactNode {
  const store = useStore();
  const { location } = usePorts();
  const tracking = useLoadable(() =>
    from(openRecorder(store, location)).pipe(
      switchMap((recorder) => recorder.state$.pipe(map((state) => ({ recorder, ...state })))),
    ),
  );
  return (
    <Loaded value={tracking}>
      {({ recorder, recording, access }) =>
        recording ? (
          <InFlight recorder={recorder} recording={recording} access={access} />
        ) : (
          <BeforeFlight recorder={recorder} />
        )
      }
    </Loaded>
  );
}
