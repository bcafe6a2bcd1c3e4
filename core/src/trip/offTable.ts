import type { Worksheet } from '../worksheet/index.ts';

/** The handbook has no figure for these conditions, and none is made up. */
export interface OffTable {
  kind: 'offTable';
  reason: string;
}

export function offTable(reason: string): OffTable {
  return { kind: 'offTable', reason };
}

export function offTableWorksheet(
  { reason }: OffTable,
  rest: Pick<Worksheet, 'given' | 'working' | 'sources'>,
): Worksheet {
  return {
    ...rest,
    verdict: { standing: 'bad', text: 'No figure for these conditions' },
    figures: [],
    findings: [{ standing: 'bad', text: reason }],
    assumptions: [],
  };
}
