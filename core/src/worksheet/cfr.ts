/** Cites a section of the regulations, with the date of the text that the code follows. */
export function cfr(section: string): string {
  return `14 CFR ${section} (late 2026)`;
}
