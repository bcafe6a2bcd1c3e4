import { CategoryBadge } from '#ui/airports/CategoryBadge.tsx';
import { Card } from '#ui/Card.tsx';
import { Section } from '#ui/Section.tsx';
import type { Airport } from '@checkride/core/airports';
import {
  capitalise,
  decodeMetar,
  describeCeiling,
  describeVisibility,
  describeWind,
  type AirportWeather,
  type WeatherReport,
} from '@checkride/core/weather';
import type { ReactNode } from 'react';
import { Facts } from './Facts.tsx';
import { MissingReport } from './MissingReport.tsx';
import { RawReport } from './RawReport.tsx';
import { ReportHeading } from './ReportHeading.tsx';

interface Props {
  airport: Airport;
  now: number;
}

/** The airport's METAR, and the nearest current one where its own is missing or stale. */
export function MetarSection({
  weather,
  ...props
}: Props & { weather: AirportWeather }): ReactNode {
  const reports = weather.reports
    .filter(({ kind }) => kind === 'metar')
    .sort((a, b) => Number(b.atField) - Number(a.atField));
  return (
    <Section title="METAR">
      {reports.length === 0 && <MissingReport kind="metar" weather={weather} />}
      {reports.map((report) => (
        <MetarCard key={report.icao} report={report} {...props} />
      ))}
    </Section>
  );
}

function MetarCard({ report, ...props }: Props & { report: WeatherReport }): ReactNode {
  const metar = decodeMetar(report.raw, new Date(report.issuedAt));
  const { tempC, dewpointC, altimeterInHg, weather } = metar;
  const stated = (text: string | null): string => capitalise(text ?? 'not reported');
  return (
    <Card>
      <ReportHeading report={report} {...props}>
        <CategoryBadge large category={metar.flightCategory} />
      </ReportHeading>
      <Facts facts={{ Wind: stated(describeWind(metar)) }} />
      <Facts
        facts={{
          Visibility: stated(describeVisibility(metar)),
          Ceiling: stated(describeCeiling(metar)),
          'Temp / dew point': stated(tempC === null ? null : `${tempC} / ${dewpointC ?? '—'} °C`),
          Altimeter: stated(altimeterInHg === null ? null : `${altimeterInHg.toFixed(2)} inHg`),
          Weather: weather?.length ? capitalise(weather.join(', ')) : null,
        }}
      />
      <RawReport report={report} />
    </Card>
  );
}
