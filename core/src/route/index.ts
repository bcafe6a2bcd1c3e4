export { CROSS_COUNTRY_NM, earnsCrossCountry, measureRoute, type Leg } from './measureRoute.ts';
export { addStops, MAX_STOPS, moveStop, routeProblem } from './stops.ts';
