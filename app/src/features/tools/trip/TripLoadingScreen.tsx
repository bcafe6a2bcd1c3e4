import { formatNumber } from '@checkride/core/numbers';
import { typedArms, workLoading, workNavLog } from '@checkride/core/trip';
import { figure } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';

import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { NumberField } from '#ui/NumberField.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { TextField } from '#ui/TextField.tsx';

import { Calculator } from './Calculator.tsx';
import { EnvelopeChart } from './EnvelopeChart.tsx';
import { FieldPair } from './FieldPair.tsx';
import { FormSection } from './FormSection.tsx';
import { useFields } from './useFields.ts';
import { useTrip, type TripEditor } from './useTrip.ts';

const AIRPLANES = [
  { value: false, label: 'My airplane' },
  { value: true, label: 'Sample airplane' },
];

export function TripLoadingScreen(): ReactNode {
  return <Loaded value={useTrip()}>{(editor) => <Loading {...editor} />}</Loaded>;
}

function Loading({ trip, change, retrySave }: TripEditor): ReactNode {
  const { aircraft, draft, locale } = trip;
  const { sample, tailNumber, emptyWeightLb, emptyMomentLbIn } = draft.airplane;
  const { value, errors } = workLoading(trip);
  const { propsOf, check } = useFields(
    {
      emptyWeightLb,
      emptyMomentLbIn,
      ...typedArms(aircraft, draft.airplane, locale),
      ...draft.load,
    },
    errors,
    (name, text) => change(name in draft.load ? 'load' : 'airplane', { [name]: text }),
  );
  const loggedGal = workNavLog(trip).value?.burnGal;
  const logged = loggedGal == null ? null : formatNumber(loggedGal, locale);

  return (
    <Calculator
      sheet={value?.sheet}
      chart={value && <EnvelopeChart aircraft={aircraft} load={value.load} />}
      onInvalid={check}
      retrySave={retrySave}
    >
      <FormSection title="Airplane">
        <ChoiceGroup
          label="Airplane"
          choices={AIRPLANES}
          value={sample}
          onChange={(chosen) => change('airplane', { sample: chosen })}
        />
        {sample ? (
          <Banner
            tone="caution"
            title="For practice only"
            message={`The handbook’s sample airplane weighs ${figure(aircraft.loading.sample.emptyWeightLb)} lb empty, with a moment of ${figure(aircraft.loading.sample.emptyMomentLbIn)} lb-in. Yours will differ.`}
          />
        ) : (
          <>
            <FieldPair>
              <TextField
                label="Tail number"
                placeholder="Optional"
                value={tailNumber}
                onChangeText={(text) => change('airplane', { tailNumber: text })}
                maxLength={12}
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <NumberField label="Empty weight" unit="lb" {...propsOf('emptyWeightLb')} />
            </FieldPair>
            <NumberField
              label="Empty moment"
              unit="lb-in"
              hint="Both are on the airplane’s latest weight and balance record."
              {...propsOf('emptyMomentLbIn')}
            />
          </>
        )}
      </FormSection>

      <FormSection title="Load">
        <FieldPair>
          <NumberField label="Pilot" unit="lb" {...propsOf('pilotLb')} />
          <NumberField label="Passenger" unit="lb" {...propsOf('passengerLb')} />
        </FieldPair>
        <FieldPair>
          <NumberField label="Baggage" unit="lb" {...propsOf('baggageLb')} />
          <NumberField label="Fuel aboard" unit="gal" {...propsOf('fuelGal')} />
        </FieldPair>
        <NumberField
          label="Trip fuel"
          unit="gal"
          hint="Burned from takeoff to landing."
          {...propsOf('burnGal')}
        />
        {logged !== null && logged !== draft.load.burnGal && (
          <Button
            label={`Use the log’s ${logged} gal`}
            variant="outlined"
            onPress={() => change('load', { burnGal: logged })}
          />
        )}
      </FormSection>

      {!sample && (
        <FormSection title="Arms">
          <FieldPair>
            <NumberField label="Seat arm" unit="in" {...propsOf('seatArmIn')} />
            <NumberField label="Fuel arm" unit="in" {...propsOf('fuelArmIn')} />
          </FieldPair>
          <NumberField label="Baggage arm" unit="in" {...propsOf('baggageArmIn')} />
          <SourceNote source={`Standard arms: ${aircraft.loading.arms.source}`} />
        </FormSection>
      )}
    </Calculator>
  );
}
