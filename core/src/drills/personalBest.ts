export interface DrillScore {
  durationMs: number;
  errors: number;
}

export interface PersonalBest {
  /** Null until there is a run without errors. */
  durationMs: number | null;
  /** Whether the latest run set it. */
  isNew: boolean;
}

/** The fastest run without an error. A quick wrong run is never a best. */
export function personalBest(earlier: readonly DrillScore[], latest: DrillScore): PersonalBest {
  const timeOf = ({ durationMs, errors }: DrillScore): number =>
    errors === 0 ? durationMs : Infinity;
  const before = earlier.reduce((least, score) => Math.min(least, timeOf(score)), Infinity);
  const best = Math.min(before, timeOf(latest));
  return { durationMs: best === Infinity ? null : best, isNew: best < before };
}
