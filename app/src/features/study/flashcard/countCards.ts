export function countCards(count: number): string {
  return count === 1 ? '1 card' : `${count.toLocaleString('en-US')} cards`;
}
