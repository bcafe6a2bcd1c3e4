const STANDARD_ALTIMETER_INHG = 29.92;
const FEET_PER_INHG = 1000;

// The ICAO standard atmosphere below the tropopause.
const ZERO_CELSIUS_K = 273.15;
const SEA_LEVEL_K = 288.15;
const LAPSE_K_PER_FT = 0.0019812;
const PRESSURE_EXPONENT = 5.25588;

/** By the rule that students work on paper: 1,000 ft for each inch away from 29.92. */
export function pressureAltitudeFt(field: { elevationFt: number; altimeterInHg: number }): number {
  return field.elevationFt + (STANDARD_ALTIMETER_INHG - field.altimeterInHg) * FEET_PER_INHG;
}

/** The height at which standard air is as thin as this air. Like an E6B, it ignores humidity. */
export function densityAltitudeFt(air: { pressureAltitudeFt: number; tempC: number }): number {
  const standardK = SEA_LEVEL_K - LAPSE_K_PER_FT * air.pressureAltitudeFt;
  const pressureRatio = (standardK / SEA_LEVEL_K) ** PRESSURE_EXPONENT;
  const densityRatio = (pressureRatio * SEA_LEVEL_K) / (air.tempC + ZERO_CELSIUS_K);
  return (SEA_LEVEL_K / LAPSE_K_PER_FT) * (1 - densityRatio ** (1 / (PRESSURE_EXPONENT - 1)));
}
