import { aircraft } from '#catalog/aircraft.ts';
import { useNow } from '#ports/useNow.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { rememberAirport } from '#store/weather/recentAirports.ts';
import { watchWeather } from '#store/weather/watchWeather.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Spinner } from '#ui/Spinner.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useTheme } from '#ui/theme/useTheme.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { runwayEnds, type Airport, type AirportDirectory } from '@checkride/core/airports';
import { magneticVariation } from '@checkride/core/geo';
import { DAY, MINUTE } from '@checkride/core/time';
import { decodeMetar, formatFeet, reportFor, runwayWinds } from '@checkride/core/weather';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { RefreshControl } from 'react-native';
import { DataCredit } from '../DataCredit.tsx';
import { SampleMark } from '../SampleMark.tsx';
import { useWeatherRefresh } from '../useWeatherRefresh.ts';
import { FieldSection } from './FieldSection.tsx';
import { FindingsSection } from './FindingsSection.tsx';
import { MetarSection } from './MetarSection.tsx';
import { ProblemBanner } from './ProblemBanner.tsx';
import { RefreshButton } from './RefreshButton.tsx';
import { RunwaySection } from './RunwaySection.tsx';
import { TafSection } from './TafSection.tsx';

interface Props {
  airport: Airport;
  directory: AirportDirectory;
}

export function AirportDetail({ airport, directory }: Props): ReactNode {
  const { code } = airport;
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const cached = useLiveQuery(watchWeather, code);
  const { pending, asked, problem, ask } = useWeatherRefresh(airport);
  useRemember(code);
  // The runway diagram lies below the reports, which should not wait for it.
  const showsField = useDeferredValue(cached.status !== 'loading');

  useLayoutEffect(() => {
    navigation.setOptions({
      title: code,
      headerRight: () => <RefreshButton pending={pending} onPress={ask} />,
    });
  }, [navigation, code, pending, ask]);

  const weather = cached.data?.[0];
  const report = weather && reportFor(weather, 'metar');
  const observation = report && {
    report,
    metar: decodeMetar(report.raw, new Date(report.issuedAt)),
  };
  const variation = magneticVariation(airport, useNow(DAY));
  const ends = runwayEnds(airport, variation);
  const winds = observation
    ? runwayWinds(observation.metar, ends, aircraft.demonstratedCrosswindKt)
    : [];

  const refreshControl = (
    <RefreshControl
      refreshing={asked}
      onRefresh={ask}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
    />
  );
  return (
    <Screen
      scrollProps={{ refreshControl }}
      footer={weather?.reports.some(({ sample }) => sample) && <SampleMark />}
    >
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="title">
          {airport.name}
        </Text>
        <Text tone="muted">{`${directory.placeOf(airport)} · Elevation ${formatFeet(airport.elevationFt)}`}</Text>
      </Stack>
      <Loaded value={cached}>
        {() =>
          problem && <ProblemBanner problem={problem} weather={weather} now={now} onRetry={ask} />
        }
      </Loaded>
      {cached.data && !weather && pending && <Spinner />}
      {weather && (
        <>
          <MetarSection airport={airport} weather={weather} now={now} />
          {observation && (
            <FindingsSection
              airport={airport}
              observation={observation}
              taf={reportFor(weather, 'taf')}
              winds={winds}
              now={now}
            />
          )}
          <TafSection airport={airport} weather={weather} now={now} />
        </>
      )}
      {showsField && (
        <>
          <RunwaySection
            airport={airport}
            ends={ends}
            winds={winds}
            variation={variation}
            observation={observation}
            now={now}
          />
          <FieldSection
            airport={airport}
            country={directory.countryOf(airport)}
            variation={variation}
          />
          <DataCredit sources={directory.sources} />
        </>
      )}
    </Screen>
  );
}

function useRemember(code: string): void {
  const store = useStore();
  const { run } = useAction(rememberAirport, 'Could not add this airport to the recent ones');
  const remember = useEffectEvent(run);
  useEffect(() => remember(store, code), [store, code]);
}
