import { useAirports } from '#ui/airports/useAirports.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { AirportDetail } from './AirportDetail.tsx';

export function AirportScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const navigation = useAppNavigation();
  const airports = useAirports();
  const airport = airports.data?.find(route.params.code);
  if (airports.data && airport) {
    return <AirportDetail key={airport.code} airport={airport} directory={airports.data} />;
  }
  return (
    <Screen layout="fill">
      <Loaded value={airports}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="Airport not found"
            message="No airport in the list has this ICAO or FAA code."
          >
            <Button label="Find an airport" onPress={() => navigation.popTo('WeatherSearch')} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
