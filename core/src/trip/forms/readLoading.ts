import { z } from 'zod';
import { formatNumber } from '../../numbers/index.ts';
import { round } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { sampleAirplane } from '../loading/sampleAirplane.ts';
import type { Airplane, Load } from '../loading/weighLoad.ts';
import { fuelField } from './commonFields.ts';
import type { AirplaneDraft, LoadDraft, TripDraft } from './drafts.ts';
import { readForm, typedNumber, type FormReading } from './readForm.ts';

type Arm = 'seatArmIn' | 'fuelArmIn' | 'baggageArmIn';

/** Airplanes of one type differ by a few percent. A slip of the unit is out by far more. */
const near = (value: number, share: number) => ({
  min: Math.floor(value * (1 - share)),
  max: Math.ceil(value * (1 + share)),
});

/** The arms as their fields show them. */
export function typedArms(
  { loading: { arms } }: TripAircraft,
  draft: AirplaneDraft,
  locale: string,
): Record<Arm, string> {
  const typed = (arm: Arm) => draft[arm] ?? formatNumber(arms[arm], locale);
  return {
    seatArmIn: typed('seatArmIn'),
    fuelArmIn: typed('fuelArmIn'),
    baggageArmIn: typed('baggageArmIn'),
  };
}

function airplaneSchema({ loading: { sample, arms } }: TripAircraft, locale: string) {
  const weight = near(sample.emptyWeightLb, 0.15);
  const emptyArm = near(sample.emptyMomentLbIn / sample.emptyWeightLb, 0.05);
  const example = formatNumber(sample.emptyMomentLbIn, locale);
  const armField = (arm: Arm) =>
    typedNumber(locale, {
      ...near(arms[arm], 0.1),
      unit: 'in',
      ask: `Enter the arm. The handbook’s is ${formatNumber(arms[arm], locale)}.`,
    });

  return z
    .object({
      emptyWeightLb: typedNumber(locale, {
        ...weight,
        unit: 'lb',
        ask: 'Enter the empty weight from the weighing record.',
      }),
      emptyMomentLbIn: typedNumber(locale, {
        min: weight.min * emptyArm.min,
        max: weight.max * emptyArm.max,
        unit: 'lb-in',
        ask: 'Enter the empty moment from the weighing record.',
        advise: (value) =>
          value > 0 && value < 1000
            ? `That looks like an arm, or a moment ÷ 1000. Enter the whole moment in lb-in, such as ${example}.`
            : `Enter the moment in lb-in, such as ${example}.`,
      }),
      seatArmIn: armField('seatArmIn'),
      fuelArmIn: armField('fuelArmIn'),
      baggageArmIn: armField('baggageArmIn'),
    })
    .superRefine(({ emptyMomentLbIn, emptyWeightLb }, context) => {
      const armIn = emptyMomentLbIn / emptyWeightLb;
      if (armIn >= emptyArm.min && armIn <= emptyArm.max) return;
      context.addIssue({
        code: 'custom',
        path: ['emptyMomentLbIn'],
        message: `This puts the empty CG at ${formatNumber(armIn, locale, { decimals: 1 })} in, where ${emptyArm.min} to ${emptyArm.max} is likely. Check the weight and the moment.`,
      });
    });
}

function loadSchema(aircraft: TripAircraft, locale: string) {
  const { startTaxiTakeoffGal } = aircraft.performance.climb;
  const orNone = 'Enter the weight, or 0 for none.';
  return z
    .object({
      pilotLb: typedNumber(locale, {
        min: 80,
        max: 400,
        unit: 'lb',
        ask: 'Enter the pilot’s weight.',
      }),
      passengerLb: typedNumber(locale, { min: 0, max: 400, unit: 'lb', ask: orNone }),
      baggageLb: typedNumber(locale, { min: 0, max: 300, unit: 'lb', ask: orNone }),
      fuelGal: fuelField(aircraft, locale),
      burnGal: typedNumber(locale, {
        min: 0,
        max: aircraft.loading.fuel.usableGal,
        unit: 'gal',
        ask: 'Enter the fuel burned from takeoff to landing.',
      }),
    })
    .refine(({ fuelGal, burnGal }) => burnGal <= round(fuelGal - startTaxiTakeoffGal, 2), {
      path: ['burnGal'],
      message: 'That is more fuel than is aboard at takeoff.',
    });
}

export function readLoading(
  aircraft: TripAircraft,
  draft: Pick<TripDraft, 'airplane' | 'load'>,
  locale: string,
): FormReading<AirplaneDraft & LoadDraft, Load> {
  const airplane: FormReading<AirplaneDraft, Airplane> = draft.airplane.sample
    ? { ok: true, value: sampleAirplane(aircraft) }
    : readForm(airplaneSchema(aircraft, locale), {
        ...draft.airplane,
        ...typedArms(aircraft, draft.airplane, locale),
      });
  const load = readForm(loadSchema(aircraft, locale), draft.load);

  return airplane.ok && load.ok
    ? { ok: true, value: { ...airplane.value, ...load.value } }
    : { ok: false, errors: { ...airplane.errors, ...load.errors } };
}
