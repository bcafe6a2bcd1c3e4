/** Draws until something suits, or gives null after so many tries. */
export function firstFound<T>(tries: number, draw: () => T | null): T | null {
  for (let tried = 0; tried < tries; tried++) {
    const found = draw();
    if (found !== null) return found;
  }
  return null;
}
