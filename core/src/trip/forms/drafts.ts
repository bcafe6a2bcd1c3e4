// The forms as typed. They are stored as text, so that a half-typed value is never lost.

export interface AirplaneDraft {
  /** The handbook's sample airplane stands in for the fields below. */
  sample: boolean;
  tailNumber: string;
  emptyWeightLb: string;
  emptyMomentLbIn: string;
  /** Each arm is the handbook's until it is edited. */
  seatArmIn?: string;
  fuelArmIn?: string;
  baggageArmIn?: string;
}

export interface LoadDraft {
  pilotLb: string;
  passengerLb: string;
  baggageLb: string;
  fuelGal: string;
  burnGal: string;
}

export interface RunwayDraft {
  airportCode: string | null;
  runwayIdent: string | null;
  elevationFt: string;
  heading: string;
  lengthFt: string;
  paved: boolean;
  flapsUp: boolean;
  tempC: string;
  altimeterInHg: string;
  windVaries: boolean;
  windDir: string;
  /** The arc of a METAR's `170V230`. It is dropped when the direction is edited. */
  windRange: readonly [from: number, to: number] | null;
  windKt: string;
  gustKt: string;
  /** The METAR that the weather fields were last filled from. */
  metar: { raw: string; issuedAt: number; sample: boolean; atField: boolean } | null;
}

export interface NavLogDraft {
  routeId: string | null;
  altitudeFt: string;
  rpm: string;
  tempC: string;
  windDir: string;
  windKt: string;
  night: boolean;
  landsAtEachStop: boolean;
}

export interface TripDraft {
  airplane: AirplaneDraft;
  load: LoadDraft;
  takeoff: RunwayDraft;
  landing: RunwayDraft;
  navLog: NavLogDraft;
}
