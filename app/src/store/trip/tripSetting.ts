import type { RunwayDraft, TripDraft } from '@checkride/core/trip';

import type { Setting } from '../settings/setting.ts';

export const BLANK_RUNWAY: RunwayDraft = {
  airportCode: null,
  runwayIdent: null,
  elevationFt: '',
  heading: '',
  lengthFt: '',
  paved: true,
  flapsUp: false,
  tempC: '',
  altimeterInHg: '',
  windVaries: false,
  windDir: '',
  windRange: null,
  windKt: '',
  gustKt: '',
  metar: null,
};

export const tripSetting: Setting<TripDraft> = {
  key: 'trip',
  fallback: {
    airplane: { sample: false, tailNumber: '', emptyWeightLb: '', emptyMomentLbIn: '' },
    load: { pilotLb: '', passengerLb: '', baggageLb: '', fuelGal: '', burnGal: '' },
    takeoff: BLANK_RUNWAY,
    landing: BLANK_RUNWAY,
    navLog: {
      routeId: null,
      altitudeFt: '',
      rpm: '',
      tempC: '',
      windDir: '',
      windKt: '',
      night: false,
      landsAtEachStop: true,
    },
  },
  backedUp: true,
};
