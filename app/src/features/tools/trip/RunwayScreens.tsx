import { formatDirection } from '@checkride/core/geo';
import { workRunway, type Operation, type RunwayDraft } from '@checkride/core/trip';
import type { ReactNode } from 'react';

import { useAirports } from '#ui/airports/useAirports.ts';
import { CheckRow } from '#ui/CheckRow.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { NumberField } from '#ui/NumberField.tsx';

import { Calculator } from './Calculator.tsx';
import { FieldPair } from './FieldPair.tsx';
import { FormSection } from './FormSection.tsx';
import { MetarFill } from './MetarFill.tsx';
import { RunwayPicker } from './RunwayPicker.tsx';
import { useFields } from './useFields.ts';
import { useTrip, type TripEditor } from './useTrip.ts';

type NumberName = {
  [Name in keyof RunwayDraft]: RunwayDraft[Name] extends string ? Name : never;
}[keyof RunwayDraft];

export function TripTakeoffScreen(): ReactNode {
  return (
    <Loaded value={useTrip()}>{(editor) => <Runway {...editor} operation="takeoff" />}</Loaded>
  );
}

export function TripLandingScreen(): ReactNode {
  return (
    <Loaded value={useTrip()}>{(editor) => <Runway {...editor} operation="landing" />}</Loaded>
  );
}

function Runway({
  trip,
  change,
  retrySave,
  operation,
}: TripEditor & { operation: Operation }): ReactNode {
  const draft = trip.draft[operation];
  const airport = useAirports().data?.find(draft.airportCode ?? '');
  const fill = (changes: Partial<RunwayDraft>): void => change(operation, changes);
  const { value, errors } = workRunway(trip, operation);
  const { propsOf, check } = useFields<NumberName>(draft, errors, (name, text) =>
    fill({ [name]: text, ...(name === 'windDir' && { windRange: null }) }),
  );

  return (
    <Calculator sheet={value?.sheet} onInvalid={check} retrySave={retrySave}>
      <FormSection title="Runway">
        <RunwayPicker airport={airport} draft={draft} onFill={fill} />
        <FieldPair>
          <NumberField label="Elevation" unit="ft" signed {...propsOf('elevationFt')} />
          <NumberField label="Runway heading" unit="° true" {...propsOf('heading')} />
        </FieldPair>
        <NumberField
          label="Length available"
          unit="ft"
          hint="The airport list gives the full length. Subtract any part that you cannot use."
          {...propsOf('lengthFt')}
        />
      </FormSection>

      <FormSection title="Weather">
        {airport && (
          <MetarFill key={airport.code} airport={airport} metar={draft.metar} onFill={fill} />
        )}
        <FieldPair>
          <NumberField label="Temperature" unit="°C" signed {...propsOf('tempC')} />
          <NumberField label="Altimeter" unit="inHg" {...propsOf('altimeterInHg')} />
        </FieldPair>
        {!draft.windVaries && (
          <NumberField
            label="Wind from"
            unit="° true"
            hint={
              draft.windRange
                ? `It swings from ${draft.windRange.map(formatDirection).join(' to ')}, and the worst of that is used.`
                : 'A METAR’s wind is true. An ATIS gives it magnetic.'
            }
            {...propsOf('windDir')}
          />
        )}
        <FieldPair>
          <NumberField label="Wind speed" unit="kt" {...propsOf('windKt')} />
          <NumberField label="Gusts" unit="kt" placeholder="None" {...propsOf('gustKt')} />
        </FieldPair>
      </FormSection>

      <ListGroup>
        <CheckRow
          label="Variable wind"
          detail="Counted as a tailwind"
          checked={draft.windVaries}
          onChange={(windVaries) => fill({ windVaries })}
        />
        <CheckRow
          label="Paved, level and dry"
          detail="The tables cover nothing else"
          checked={draft.paved}
          onChange={(paved) => fill({ paved })}
        />
        {operation === 'landing' && (
          <CheckRow
            label="Flaps up"
            checked={draft.flapsUp}
            onChange={(flapsUp) => fill({ flapsUp })}
          />
        )}
      </ListGroup>
    </Calculator>
  );
}
