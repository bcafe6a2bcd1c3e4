import type { Finding, Standing } from './Worksheet.ts';

const WORST_FIRST = ['bad', 'caution'] as const;

/** A result is only as good as its worst finding. */
export function verdictOf(findings: Finding[], wording: Record<Standing, string>): Finding {
  const standing =
    WORST_FIRST.find((worst) => findings.some((finding) => finding.standing === worst)) ?? 'good';
  return { standing, text: wording[standing] };
}
