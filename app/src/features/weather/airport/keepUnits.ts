/** Stops a line from breaking between a number and its unit. */
export function keepUnits(text: string): string {
  return text.replace(/ (?=(kt|ft|SM|AGL)\b)/g, '\u00a0');
}
