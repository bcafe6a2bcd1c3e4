const MIN_STOPS = 2;
export const MAX_STOPS = 10;

const TOO_MANY = `A route holds at most ${MAX_STOPS} airports.`;

export type AddedStops = { ok: true; codes: string[] } | { ok: false; message: string };

function repeatProblem(codes: readonly string[]): string | null {
  const repeated = codes.find((code, index) => code === codes[index - 1]);
  return repeated ? `${repeated} follows itself. A leg needs two different airports.` : null;
}

/** Why these airports are not a route, or null when they are one. A–B–A is; A–A is not. */
export function routeProblem(codes: readonly string[]): string | null {
  if (codes.length < MIN_STOPS) return `A route needs at least ${MIN_STOPS} airports.`;
  return codes.length > MAX_STOPS ? TOO_MANY : repeatProblem(codes);
}

/**
 * Appends the airports of a line such as `kpao ksql 1c5` or `KPAO-KSQL`. It takes all or none,
 * since a route that silently skips a stop has the wrong length.
 */
export function addStops(
  codes: readonly string[],
  line: string,
  findCode: (typed: string) => string | undefined,
): AddedStops {
  const words = line
    .normalize('NFKC')
    .toUpperCase()
    .split(/[\s,;./>→–—-]+/)
    .filter(Boolean);
  if (words.length === 0) return { ok: false, message: 'Type one or more airport codes.' };
  if (codes.length + words.length > MAX_STOPS) return { ok: false, message: TOO_MANY };

  const unknown = words.filter((word) => !findCode(word));
  if (unknown.length > 0) return { ok: false, message: `Airport not found: ${unknown.join(', ')}` };

  const added = words.flatMap((word) => findCode(word) ?? []);
  const message = repeatProblem([...codes.slice(-1), ...added]);
  return message ? { ok: false, message } : { ok: true, codes: [...codes, ...added] };
}

/** Moves one stop a place earlier (−1) or later (1). At either end, nothing moves. */
export function moveStop(codes: readonly string[], index: number, step: -1 | 1): string[] {
  const moved = [...codes];
  moved.splice(Math.max(0, index + step), 0, ...moved.splice(index, 1));
  return moved;
}
