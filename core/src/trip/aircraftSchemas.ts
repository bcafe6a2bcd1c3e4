import { z } from 'zod';

const text = z.string().min(1);
const positive = z.number().positive();
const amount = z.number().nonnegative();

const ascends = (values: number[]) =>
  values.every((value, i) => value > (values[i - 1] ?? -Infinity));
const axis = z.array(z.number()).min(2).refine(ascends, 'Must ascend');
const byAltitude = <Row extends z.ZodType<{ altitudeFt: number }>>(row: Row) =>
  z
    .array(row)
    .min(2)
    .refine((rows) => ascends(rows.map(({ altitudeFt }) => altitudeFt)), 'Altitudes must ascend');

const corner = z.strictObject({ weightLb: positive, forwardIn: positive, aftIn: positive });

export const loadingSchema = z.strictObject({
  limits: z.strictObject({
    source: text,
    maxRampLb: positive,
    maxTakeoffLb: positive,
    maxLandingLb: positive,
    maxEmptyLb: positive,
    maxBaggageLb: positive,
    /** The baggage limits that no arithmetic can check. */
    baggageRule: text,
    /** Lightest first. The limits run in straight lines between corners. */
    envelope: z
      .tuple([corner, corner], corner)
      .refine((corners) => ascends(corners.map(({ weightLb }) => weightLb)), 'Must ascend'),
  }),
  fuel: z.strictObject({
    source: text,
    usableGal: positive,
    /** In all tanks together, when they are equally full. */
    minTakeoffGal: amount,
    lbPerGal: positive,
  }),
  arms: z.strictObject({
    source: text,
    seatArmIn: positive,
    fuelArmIn: positive,
    baggageArmIn: positive,
  }),
  sample: z.strictObject({ source: text, emptyWeightLb: positive, emptyMomentLbIn: positive }),
});

const distanceTable = z
  .strictObject({
    source: text,
    conditions: text,
    temperaturesC: axis,
    rows: byAltitude(
      z.strictObject({ altitudeFt: amount, rollFt: z.array(positive), totalFt: z.array(positive) }),
    ),
  })
  .refine(
    ({ rows, temperaturesC: { length } }) =>
      rows.every((row) => row.rollFt.length === length && row.totalFt.length === length),
    'Needs a cell for every temperature',
  );

/** Null is a cell that the handbook leaves blank. */
const cruiseCells = z.array(positive.nullable());

export const performanceSchema = z.strictObject({
  takeoff: distanceTable,
  landing: distanceTable,
  corrections: z.strictObject({
    headwind: z.strictObject({ percent: positive, perKt: positive }),
    tailwind: z.strictObject({ percent: positive, perKt: positive, maxKt: positive }),
    flapsUpLanding: z.strictObject({ percent: positive, extraKias: positive }),
  }),
  wind: z.strictObject({ source: text, maxRecommendedKt: positive }),
  climb: z.strictObject({
    source: text,
    conditions: text,
    startTaxiTakeoffGal: positive,
    /** Totals from sea level. */
    rows: byAltitude(
      z.strictObject({ altitudeFt: amount, minutes: amount, gal: amount, nm: amount }),
    ),
  }),
  cruise: z.strictObject({
    source: text,
    conditions: text,
    normalPower: z.strictObject({ min: positive, max: positive }),
    isaDeviationsC: axis,
    rows: byAltitude(
      z.strictObject({
        altitudeFt: amount,
        settings: z
          .array(
            z.strictObject({
              rpm: positive,
              power: cruiseCells,
              ktas: cruiseCells,
              gph: cruiseCells,
            }),
          )
          .refine((settings) => ascends(settings.map(({ rpm }) => rpm)), 'RPM must ascend'),
      }),
    ),
  }),
});

/** All that the calculators know of an aircraft type. */
export interface TripAircraft {
  name: string;
  demonstratedCrosswindKt: number;
  loading: z.infer<typeof loadingSchema>;
  performance: z.infer<typeof performanceSchema>;
}
