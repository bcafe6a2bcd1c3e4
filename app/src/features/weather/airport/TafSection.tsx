import { CategoryBadge } from '#ui/airports/CategoryBadge.tsx';
import { Banner } from '#ui/Banner.tsx';
import { Card } from '#ui/Card.tsx';
import { Divider } from '#ui/Divider.tsx';
import { keepUnits } from '#ui/keepUnits.ts';
import { Section } from '#ui/Section.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import type { Airport } from '@checkride/core/airports';
import { formatZulu } from '@checkride/core/time';
import {
  decodeTaf,
  describeConditions,
  forecastTimeline,
  formatReportTime,
  reportFor,
  type AirportWeather,
  type TimelineEntry,
  type WeatherReport,
} from '@checkride/core/weather';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingReport } from './MissingReport.tsx';
import { RawReport } from './RawReport.tsx';
import { ReportHeading } from './ReportHeading.tsx';
import { Timeline } from './Timeline.tsx';

interface Props {
  airport: Airport;
  now: number;
}

export function TafSection({ weather, ...props }: Props & { weather: AirportWeather }): ReactNode {
  const report = reportFor(weather, 'taf');
  return (
    <Section title="TAF">
      <MissingReport kind="taf" weather={weather} />
      {report && <TafCard report={report} {...props} />}
    </Section>
  );
}

function TafCard({ airport, report, now }: Props & { report: WeatherReport }): ReactNode {
  const taf = decodeTaf(report.raw, new Date(report.issuedAt));
  const entries = forecastTimeline(taf);
  return (
    <Card>
      <ReportHeading airport={airport} report={report} now={now} />
      {taf.valid && entries.length > 0 ? (
        <Timeline valid={taf.valid} entries={entries} now={now} />
      ) : (
        <Banner
          tone="caution"
          message="This TAF is canceled, empty or unreadable. Read its text."
        />
      )}
      {taf.incomplete && (
        <Banner
          tone="caution"
          message="Part of this TAF could not be placed in time, so no hour shows as VFR. Read its text."
        />
      )}
      {entries.map((entry, index) => (
        <Period key={index} entry={entry} now={now} />
      ))}
      <RawReport report={report} />
    </Card>
  );
}

function Period({ entry, now }: { entry: TimelineEntry; now: number }): ReactNode {
  const { period, passing, category } = entry;
  return (
    <>
      <Divider />
      <Stack gap="xs" accessible>
        <Row wrap spread>
          <Text variant="small" strong style={styles.when}>
            {whenOf(entry, now)}
          </Text>
          <CategoryBadge category={passing ? category : (entry.spans.at(-1)?.category ?? null)} />
        </Row>
        <Text variant="small" tone="muted">
          {keepUnits(describeConditions(period).join(' · '))}
        </Text>
      </Stack>
    </>
  );
}

function whenOf({ period, passing, from, to }: TimelineEntry, now: number): string {
  const { change, probability, becomingBy } = period;
  const start = formatReportTime(from, now);
  if (becomingBy !== null) return `BECMG ${start}–${formatZulu(becomingBy)}`;
  if (!passing) return `From ${start}`;
  const keywords = [probability && `PROB${probability}`, change === 'TEMPO' && change];
  return `${keywords.filter(Boolean).join(' ')} ${start}–${formatZulu(to)}`;
}

const styles = StyleSheet.create({ when: { flex: 1, minWidth: '60%' } });
