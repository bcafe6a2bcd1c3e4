export function percent(share: number): string {
  return `${Math.round(100 * share)}%`;
}
