import { useLoadable } from '#ports/useLoadable.ts';
import { useNow } from '#ports/useNow.ts';
import { useOnline } from '#ports/useOnline.ts';
import { usePorts } from '#ports/usePorts.ts';
import { useStore } from '#store/useStore.ts';
import { refreshWeather, type RefreshOutcome } from '#store/weather/refreshWeather.ts';
import type { Airport } from '@checkride/core/airports';
import { MINUTE } from '@checkride/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

const REFRESH_EVERY = 5 * MINUTE;

export type RefreshProblem = Exclude<RefreshOutcome, 'loaded'> | 'offline' | 'not-saved';

interface WeatherRefresh {
  pending: boolean;
  /** It is pending because the pilot asked. */
  asked: boolean;
  problem: RefreshProblem | null;
  ask: () => void;
}

/** Keeps an airport's cached weather fresh: on showing, on reconnecting, and every few minutes. */
export function useWeatherRefresh(airport: Airport): WeatherRefresh {
  const store = useStore();
  const { weather } = usePorts();
  const online = useOnline();
  const active = useIsFocused() && online;
  const round = useNow(REFRESH_EVERY);
  const [asks, setAsks] = useState({ count: 0, round: 0 });

  const { status, data = 'loaded' } = useLoadable(
    () => (active ? refreshWeather(store, weather, airport) : ['loaded' as const]),
    [airport.code, active, round, asks.count].join(),
  );
  const pending = active && status === 'loading';
  const outcome = status === 'error' ? 'not-saved' : data;
  return {
    pending,
    asked: pending && asks.round === round,
    problem: !online ? 'offline' : outcome === 'loaded' ? null : outcome,
    ask: () => setAsks(({ count }) => ({ count: count + 1, round })),
  };
}
