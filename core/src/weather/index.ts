export {
  receiveWeather,
  reportFor,
  type AirportWeather,
  type WeatherReport,
} from './AirportWeather.ts';
export { decodeMetar, type Metar } from './decodeMetar.ts';
export { decodeTaf, type TimeSpan } from './decodeTaf.ts';
export {
  capitalise,
  describeCeiling,
  describeConditions,
  describeVisibility,
  describeWind,
  formatFeet,
} from './describeConditions.ts';
export { explainReport } from './explain/explainReport.ts';
export { FLIGHT_CATEGORIES, type FlightCategory } from './flightCategory.ts';
export { forecastTimeline, type TimelineEntry, type TimelineSpan } from './forecastTimeline.ts';
export { formatAge, formatReportTime, freshnessOf } from './freshness.ts';
export { formatComponent, runwayWinds, type EndWind } from './runwayWinds.ts';
export {
  LOOK_AHEAD_HOURS,
  weighConditions,
  weighCrosswind,
  weighForecast,
  type Finding,
} from './weighWeather.ts';
