import type { ReportKind, StationReport } from '@checkride/core/contract';

export interface WeatherSource {
  /** The reports are made up, and are marked so wherever they show. */
  sample: boolean;
  /** Every current report of a kind. Rejects rather than return part of them. */
  read(kind: ReportKind, signal: AbortSignal): Promise<StationReport[]>;
}

/** The source asked to be left alone for a while. */
export class SourceBusyError extends Error {
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs: number) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}
