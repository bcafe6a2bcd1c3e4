import { Banner } from '#ui/Banner.tsx';
import type { ReportKind } from '@checkride/core/contract';
import { reportFor, type AirportWeather } from '@checkride/core/weather';
import type { ReactNode } from 'react';

interface Props {
  kind: ReportKind;
  weather: AirportWeather;
}

/** Says why an airport has no report of its own, if it has none. */
export function MissingReport({ kind, weather }: Props): ReactNode {
  const name = kind.toUpperCase();
  const report = reportFor(weather, kind);
  if (report?.atField) return null;
  return weather.unavailable.includes(kind) ? (
    <Banner
      tone="caution"
      title={`${name}s are unavailable`}
      message="The weather server has received none from its source. Try again in a few minutes."
    />
  ) : (
    <Banner
      title={`No ${name} issued`}
      message={report ? 'The one below is for another field.' : 'No station nearby has one either.'}
    />
  );
}
