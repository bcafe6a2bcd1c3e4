import { AirportSearch } from '#ui/airports/AirportSearch.tsx';
import { useAirports } from '#ui/airports/useAirports.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import type { Airport } from '@checkride/core/airports';
import type { ReactNode } from 'react';
import { DataCredit } from '../DataCredit.tsx';
import { RecentAirports } from './RecentAirports.tsx';

export function WeatherSearchScreen(): ReactNode {
  const navigation = useAppNavigation();
  const airports = useAirports();
  const open = ({ code }: Airport): void => navigation.navigate('Airport', { code });
  return (
    <Screen>
      <AirportSearch onChoose={open}>
        <Loaded value={airports}>
          {(directory) => (
            <>
              <RecentAirports directory={directory} onOpen={open} />
              <DataCredit sources={directory.sources} />
            </>
          )}
        </Loaded>
      </AirportSearch>
    </Screen>
  );
}
