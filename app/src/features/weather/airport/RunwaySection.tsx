import { aircraft } from '#catalog/aircraft.ts';
import { Card } from '#ui/Card.tsx';
import { Divider } from '#ui/Divider.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import type { Airport, Runway, RunwayEnd } from '@checkride/core/airports';
import { formatFeet, type EndWind } from '@checkride/core/weather';
import { Fragment, type ReactNode } from 'react';
import { nameReport, type Observation } from './Observation.ts';
import { RunwayDiagram } from './RunwayDiagram.tsx';
import { RunwayEndRow } from './RunwayEndRow.tsx';

interface Props {
  airport: Airport;
  ends: RunwayEnd[];
  winds: EndWind[];
  variation: number;
  observation: Observation | undefined;
  now: number;
}

export function RunwaySection({
  airport,
  ends,
  winds,
  variation,
  observation,
  now,
}: Props): ReactNode {
  return (
    <Section title="Runways">
      <Card>
        {airport.runways.length === 0 && <Text tone="muted">No runways are on record.</Text>}
        {ends.length > 0 && (
          <>
            <RunwayDiagram
              ends={ends}
              favored={winds.find((wind) => wind.favored)?.end}
              metar={observation?.metar}
            />
            <Text variant="caption" tone="muted">
              True north is up. Runway numbers are magnetic.
              {observation &&
                winds.length > 0 &&
                ` The wind, from ${nameReport(observation.report, now)}, is true and is set against true headings.`}
            </Text>
          </>
        )}
        {airport.runways.map((runway, index) => (
          <Fragment key={index}>
            {(index > 0 || ends.length > 0) && <Divider />}
            <Row wrap spread gap="xs">
              <Text strong>{runway.ident ?? 'Unnamed'}</Text>
              <Text variant="small" tone="muted">
                {describeRunway(runway)}
              </Text>
            </Row>
            {ends
              .filter((end) => end.runway === runway)
              .map((end) => (
                <RunwayEndRow
                  key={end.trueHeading}
                  end={end}
                  variation={variation}
                  wind={winds.find((wind) => wind.end === end)}
                />
              ))}
          </Fragment>
        ))}
      </Card>
      {winds.length > 0 && (
        <SourceNote
          source={`${aircraft.shortName} demonstrated crosswind: ${aircraft.demonstratedCrosswindKt} kt. ${aircraft.demonstratedCrosswindSource}`}
        />
      )}
    </Section>
  );
}

function describeRunway({ lengthFt, widthFt, surface }: Runway): string {
  const length = formatFeet(lengthFt);
  const size = widthFt ? length.replace('ft', `× ${formatFeet(widthFt)}`) : length;
  return surface ? `${size}, ${surface.join(' and ')}` : size;
}
