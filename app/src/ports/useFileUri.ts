import { concatWith, finalize, from, map, NEVER, noop } from 'rxjs';

import type { Loadable } from './Loadable.ts';
import { useLoadable } from './useLoadable.ts';
import { usePorts } from './usePorts.ts';

/** An address for a stored file, good for as long as the component shows it. */
export function useFileUri(path: string): Loadable<string> {
  const { files } = usePorts();
  return useLoadable(() => {
    const opening = files.open(path);
    // The component may have gone by the time the file is open. A failure is reported below.
    const release = (): void => void opening.then((file) => file.release(), noop);
    return from(opening).pipe(
      map(({ uri }) => uri),
      concatWith(NEVER),
      finalize(release),
    );
  }, path);
}
