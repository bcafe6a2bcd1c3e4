import { finalize, from, NEVER, startWith, switchMap } from 'rxjs';

import type { Loadable } from './Loadable.ts';
import { useLoadable } from './useLoadable.ts';
import { usePorts } from './usePorts.ts';

/** An address for a stored file, good for as long as the component shows it. */
export function useFileUri(path: string): Loadable<string> {
  const { files } = usePorts();
  return useLoadable(
    () =>
      from(files.open(path)).pipe(
        switchMap(({ uri, release }) => NEVER.pipe(startWith(uri), finalize(release))),
      ),
    path,
  );
}
