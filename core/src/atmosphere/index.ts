export { densityAltitudeFt, pressureAltitudeFt } from './altitudes.ts';
export { windOnRunway, type RunwayWind, type Wind } from './windOnRunway.ts';
