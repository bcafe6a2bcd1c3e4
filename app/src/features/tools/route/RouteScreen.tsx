import type { ReactNode } from 'react';
import { draftRouteSetting } from '#store/routes/draftRouteSetting.ts';
import { watchRoutes } from '#store/routes/savedRoutes.ts';
import { useDraft } from '#store/settings/useDraft.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useAirports } from '#ui/airports/useAirports.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { RouteEditor } from './RouteEditor.tsx';

export function RouteScreen(): ReactNode {
  const directory = useAirports();
  const draftRoute = useDraft(draftRouteSetting);
  const savedRoutes = useLiveQuery(watchRoutes);
  return (
    <Loaded value={directory}>
      {(airports) => (
        <Loaded value={draftRoute}>
          {(draft) => (
            <Loaded value={savedRoutes}>
              {(saved) => <RouteEditor airports={airports} draft={draft} saved={saved} />}
            </Loaded>
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
