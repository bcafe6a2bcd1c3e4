import { z } from 'zod';

export const REPORT_KINDS = ['metar', 'taf'] as const;

/** Several times the longest real forecast. */
const MAX_REPORT_LENGTH = 2000;

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** A report as a weather source hands it in. */
export const stationReportSchema = z.object({
  icao: z.string().regex(/^[A-Z0-9]{3,4}$/),
  kind: z.enum(REPORT_KINDS),
  raw: z.string().min(1).max(MAX_REPORT_LENGTH),
  issuedAt: z.iso.datetime(),
  // The feed puts stations whose place it does not know at latitude -99.99.
  position: positionSchema.nullable().catch(null),
});

const airportReportSchema = stationReportSchema.extend({
  fetchedAt: z.iso.datetime().describe('When the server last saw this report at its source'),
  sample: z.boolean().describe('Made up for development: not real weather'),
  atField: z.boolean().describe('False for the report of a nearby station'),
});

export const weatherParamsSchema = z.object({
  code: z
    .string()
    .regex(/^[A-Za-z0-9]{3,4}$/, 'An airport code has three or four letters or digits.')
    .toUpperCase(),
});

/** The airport's position. Without it, only a station with the airport's own code is found. */
export const weatherQuerySchema = z
  .object({
    lat: z.coerce.number().pipe(positionSchema.shape.lat).optional(),
    lon: z.coerce.number().pipe(positionSchema.shape.lon).optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'Give both lat and lon.');

export const weatherAnswerSchema = z.object({
  reports: z.array(airportReportSchema),
  unavailable: z
    .array(z.enum(REPORT_KINDS))
    .describe('Kinds that the server has never had from its source, so absence proves nothing'),
});

export type ReportKind = (typeof REPORT_KINDS)[number];
export type StationReport = z.infer<typeof stationReportSchema>;
export type AirportReport = z.infer<typeof airportReportSchema>;
export type WeatherAnswer = z.infer<typeof weatherAnswerSchema>;
