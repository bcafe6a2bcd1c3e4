import { measureRoute } from '@checkride/core/route';
import { DAY } from '@checkride/core/time';
import type { Trip, TripDraft } from '@checkride/core/trip';

import { tripAircraft } from '#catalog/tripAircraft.ts';
import type { Loadable } from '#ports/Loadable.ts';
import { useNow } from '#ports/useNow.ts';
import { usePorts } from '#ports/usePorts.ts';
import type { RouteRecord } from '#store/routes/routeSchema.ts';
import { watchRoutes } from '#store/routes/savedRoutes.ts';
import { useDraft } from '#store/settings/useDraft.ts';
import { tripSetting } from '#store/trip/tripSetting.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useAirports } from '#ui/airports/useAirports.ts';

export interface TripEditor {
  trip: Trip;
  routes: RouteRecord[];
  change: <Form extends keyof TripDraft>(form: Form, changes: Partial<TripDraft[Form]>) => void;
  retrySave: (() => void) | null;
}

/** The trip being prepared, with its route measured. */
export function useTrip(): Loadable<TripEditor> {
  const { locale } = usePorts().system;
  const today = useNow(DAY);
  const draft = useDraft(tripSetting);
  const routes = useLiveQuery(watchRoutes);
  const airports = useAirports();
  if (draft.status !== 'ready') return draft;
  if (routes.status !== 'ready') return routes;
  if (airports.status !== 'ready') return airports;

  const { value, change, retrySave } = draft.data;
  const codes = routes.data.find(({ id }) => id === value.navLog.routeId)?.icaoList ?? [];
  const stops = codes.flatMap((code) => airports.data.find(code) ?? []);
  // A route through an airport that has left the list cannot be measured at all.
  const legs = stops.length === codes.length ? measureRoute(stops, today).legs : [];

  return {
    status: 'ready',
    data: {
      trip: { aircraft: tripAircraft, draft: value, legs, locale },
      routes: routes.data,
      change: (form, changes) =>
        change((trip) => ({ ...trip, [form]: { ...trip[form], ...changes } })),
      retrySave,
    },
  };
}
