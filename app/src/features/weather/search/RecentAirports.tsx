import { useNow } from '#ports/useNow.ts';
import { writeSetting } from '#store/settings/setting.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { recentAirportsSetting } from '#store/weather/recentAirports.ts';
import { watchWeather } from '#store/weather/watchWeather.ts';
import { AirportRow } from '#ui/airports/AirportRow.tsx';
import { CategoryBadge } from '#ui/airports/CategoryBadge.tsx';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Section } from '#ui/Section.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import type { Airport, AirportDirectory } from '@checkride/core/airports';
import { MINUTE } from '@checkride/core/time';
import {
  decodeMetar,
  formatAge,
  freshnessOf,
  reportFor,
  type WeatherReport,
} from '@checkride/core/weather';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { SampleMark } from '../SampleMark.tsx';
import { useWeatherRefresh } from '../useWeatherRefresh.ts';

interface Props {
  directory: AirportDirectory;
  onOpen: (airport: Airport) => void;
}

export function RecentAirports({ directory, onOpen }: Props): ReactNode {
  const store = useStore();
  const toast = useToast();
  const recent = useSetting(recentAirportsSetting);
  const codes = recent.data ?? [];
  const cached = useLiveQuery(watchWeather, ...codes);
  const clear = useAction(async () => {
    await writeSetting(store, recentAirportsSetting, []);
    const undo = (): Promise<void> => writeSetting(store, recentAirportsSetting, codes);
    toast.show({ message: 'Recent airports cleared', undo });
  }, 'Could not clear the recent airports');

  const rows = codes.flatMap((code) => {
    const airport = directory.find(code);
    const weather = cached.data?.find(({ id }) => id === code);
    const metar = weather && reportFor(weather, 'metar');
    return airport ? [{ airport, metar: metar?.atField ? metar : undefined }] : [];
  });

  return (
    <Loaded value={recent}>
      {() =>
        rows.length === 0 ? (
          <EmptyState
            icon={CloudSun}
            title="Would you go today?"
            message="Find your airport for its METAR, TAF, crosswind and density altitude. Airports that you open are listed here."
          />
        ) : (
          <Section title="Recent">
            <ListGroup>
              {rows.map((row) => (
                <RecentAirport
                  key={row.airport.code}
                  {...row}
                  onPress={() => onOpen(row.airport)}
                  place={directory.placeOf(row.airport)}
                />
              ))}
            </ListGroup>
            {rows.some(({ metar }) => metar?.sample) && <SampleMark />}
            <Button variant="plain" label="Clear recent airports" onPress={clear.run} />
          </Section>
        )
      }
    </Loaded>
  );
}

interface RowProps {
  airport: Airport;
  place: string;
  metar: WeatherReport | undefined;
  onPress: () => void;
}

function RecentAirport({ airport, place, metar, onPress }: RowProps): ReactNode {
  useWeatherRefresh(airport);
  const now = useNow(MINUTE);
  if (!metar || freshnessOf(metar, now) !== 'current') {
    return <AirportRow airport={airport} detail={place} onPress={onPress} />;
  }
  const { flightCategory } = decodeMetar(metar.raw, new Date(metar.issuedAt));
  return (
    <AirportRow
      airport={airport}
      detail={`METAR ${formatAge(metar.issuedAt, now)}`}
      trailing={<CategoryBadge category={flightCategory} />}
      onPress={onPress}
    />
  );
}
