/** As performance tables define it: 15 °C at sea level, and 2 °C less for each 1,000 ft. */
export function standardTempC(pressureAltitudeFt: number): number {
  return 15 - (2 * pressureAltitudeFt) / 1000;
}
