import { aircraft } from '#catalog/aircraft.ts';
import { tripAircraft } from '#catalog/tripAircraft.ts';
import { Card } from '#ui/Card.tsx';
import { Divider } from '#ui/Divider.tsx';
import { Icon } from '#ui/Icon.tsx';
import { keepUnits } from '#ui/keepUnits.ts';
import { Section } from '#ui/Section.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import type { Airport } from '@checkride/core/airports';
import { densityAltitudeFt, pressureAltitudeFt } from '@checkride/core/atmosphere';
import {
  decodeTaf,
  forecastTimeline,
  formatFeet,
  freshnessOf,
  LOOK_AHEAD_HOURS,
  weighConditions,
  weighCrosswind,
  weighForecast,
  type EndWind,
  type Finding,
  type WeatherReport,
} from '@checkride/core/weather';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Facts } from './Facts.tsx';
import { nameReport, type Observation } from './Observation.ts';

interface Props {
  airport: Airport;
  observation: Observation;
  taf: WeatherReport | undefined;
  winds: EndWind[];
  now: number;
}

export function FindingsSection({ airport, observation, taf, winds, now }: Props): ReactNode {
  const { report, metar } = observation;
  const { altimeterInHg, tempC } = metar;
  const timeline = taf ? forecastTimeline(decodeTaf(taf.raw, new Date(taf.issuedAt))) : [];
  const maxWindKt = tripAircraft.performance.wind.maxRecommendedKt;

  const pressure =
    altimeterInHg === null ? null : pressureAltitudeFt({ ...airport, altimeterInHg });
  const density =
    pressure === null || tempC === null
      ? null
      : densityAltitudeFt({ pressureAltitudeFt: pressure, tempC });
  const toTens = (feet: number | null): string =>
    feet === null ? 'Unknown' : formatFeet(Math.round(feet / 10) * 10);

  return (
    <Section title="Would you go?">
      <Card>
        <FindingRow
          topic="Conditions"
          report={report}
          now={now}
          {...weighConditions(metar, maxWindKt)}
        />
        <FindingRow
          topic="Crosswind"
          report={report}
          now={now}
          {...weighCrosswind(winds, aircraft.demonstratedCrosswindKt)}
        />
        <FindingRow
          topic={`Next ${LOOK_AHEAD_HOURS} hours`}
          report={taf}
          now={now}
          {...weighForecast(timeline, now, maxWindKt)}
        />
        <Divider />
        <Facts
          facts={{ 'Pressure altitude': toTens(pressure), 'Density altitude': toTens(density) }}
        />
        <Text variant="caption" tone="muted">
          From {nameReport(report, now)}
          {taf && ` and ${nameReport(taf, now)}`}. Hold these against your own minimums.
        </Text>
      </Card>
    </Section>
  );
}

function FindingRow({
  topic,
  text,
  concern,
  report,
  now,
}: Finding & { topic: string; report: WeatherReport | undefined; now: number }): ReactNode {
  const isStale = report !== undefined && freshnessOf(report, now) === 'stale';
  const isFine = !concern && !isStale;
  const caveats = [report?.atField === false && `from ${report.icao}`, isStale && 'stale']
    .filter(Boolean)
    .join(', ');
  return (
    <Row gap="md" accessible style={styles.finding}>
      <View role="img" aria-label={isFine ? 'No concern' : 'Caution'}>
        <Icon icon={isFine ? CircleCheck : TriangleAlert} tone={isFine ? 'success' : 'caution'} />
      </View>
      <Stack gap="none" grow>
        <Text strong>{caveats ? `${topic} (${caveats})` : topic}</Text>
        <Text variant="small">{keepUnits(text)}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ finding: { alignItems: 'flex-start' } });
