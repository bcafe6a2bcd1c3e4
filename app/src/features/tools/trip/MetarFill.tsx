import type { Airport } from '@checkride/core/airports';
import { MINUTE } from '@checkride/core/time';
import { fillFromMetar, type RunwayDraft } from '@checkride/core/trip';
import { formatAge, freshnessOf, reportFor } from '@checkride/core/weather';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { firstValueFrom } from 'rxjs';

import { useNow } from '#ports/useNow.ts';
import { usePorts } from '#ports/usePorts.ts';
import { useStore } from '#store/useStore.ts';
import { refreshWeather } from '#store/weather/refreshWeather.ts';
import { watchWeather } from '#store/weather/watchWeather.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';

interface Props {
  airport: Airport;
  metar: RunwayDraft['metar'];
  onFill: (changes: Partial<RunwayDraft>) => void;
}

/** Fills in the weather fields from a current METAR, never a stale one. Key it by its airport. */
export function MetarFill({ airport, metar, onFill }: Props): ReactNode {
  const { weather, network, system } = usePorts();
  const store = useStore();
  const now = useNow(MINUTE);
  const [problem, setProblem] = useState<string | null>(null);

  // A slow answer must not land in the fields of an airport chosen since.
  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  const fill = useAction(async () => {
    setProblem(null);
    const outcome = network.isOnline() ? await refreshWeather(store, weather, airport) : 'offline';
    const [cached] = await firstValueFrom(watchWeather(store, airport.code));
    const report = cached && reportFor(cached, 'metar');
    if (!shown.current) return;

    if (report && freshnessOf(report, store.now()) === 'current')
      onFill(fillFromMetar(report, system.locale));
    else if (outcome === 'offline') setProblem('You are offline.');
    else if (outcome !== 'loaded') setProblem('The weather service did not answer.');
    else if (report) setProblem(`The latest is from ${formatAge(report.issuedAt, store.now())}.`);
    else setProblem(`None is available for ${airport.code}.`);
  }, 'The weather could not be loaded.');

  return (
    <>
      <Button
        label="Fill from the METAR"
        icon={CloudSun}
        variant="outlined"
        busy={fill.pending}
        onPress={fill.run}
      />
      {problem !== null && (
        <Banner
          tone="caution"
          title="No current METAR"
          message={`${problem} Type the weather below.`}
        />
      )}
      {metar && (
        <Card>
          <Text variant="small" mono>
            {metar.raw}
          </Text>
          <Text variant="caption" tone="muted">
            {`Observed ${formatAge(metar.issuedAt, now)}`}
          </Text>
          {metar.sample && <FindingRow standing="caution" text="Sample, not real weather" />}
          {!metar.atField && (
            <FindingRow standing="caution" text={`From the nearest station, not ${airport.code}`} />
          )}
        </Card>
      )}
    </>
  );
}
