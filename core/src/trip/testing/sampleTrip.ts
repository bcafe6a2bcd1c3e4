import { tripAircraft } from '../../../../app/src/catalog/tripAircraft.ts';
import type { RunwayDraft, TripDraft } from '../forms/drafts.ts';

export const aircraft = tripAircraft;

const runway: RunwayDraft = {
  airportCode: null,
  runwayIdent: null,
  elevationFt: '1,500',
  heading: '360',
  lengthFt: '3000',
  paved: true,
  flapsUp: false,
  tempC: '25',
  altimeterInHg: '29.92',
  windVaries: false,
  windDir: '020',
  windRange: null,
  windKt: '7',
  gustKt: '',
  metar: null,
};

export const draft: TripDraft = {
  airplane: {
    sample: false,
    tailNumber: 'N162AB',
    emptyWeightLb: '850',
    emptyMomentLbIn: '112,200',
  },
  load: { pilotLb: '170', passengerLb: '160', baggageLb: '10', fuelGal: '18', burnGal: '6' },
  takeoff: runway,
  landing: runway,
  navLog: {
    routeId: 'A-B',
    altitudeFt: '5500',
    rpm: '2550',
    tempC: '4',
    windDir: '270',
    windKt: '15',
    night: false,
    landsAtEachStop: true,
  },
};

export const leg = (from: string, to: string, changes = {}) => ({
  from: { code: from, elevationFt: 0 },
  to: { code: to, elevationFt: 0 },
  distanceNm: 60,
  trueCourse: 90,
  variation: 0,
  ...changes,
});

/** A trip that is right in every field, but for the changes given by form. */
export function tripWith(changes = {}, rest = {}) {
  const forms = Object.entries(draft).map(([name, form]) => [name, { ...form, ...changes[name] }]);
  return {
    aircraft,
    draft: Object.fromEntries(forms),
    legs: [leg('A', 'B')],
    locale: 'en-US',
    ...rest,
  };
}
