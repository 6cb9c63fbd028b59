import type { CoefficientTable } from './coefficient-table';

export interface CoefficientSource {
  /** Rejects with CoefficientSourceError or InvalidCoefficientTableError. */
  fetchLatest: () => Promise<CoefficientTable>;
}

export type CoefficientSourceFailure = 'notConfigured' | 'timedOut' | 'unreachable' | 'refused';

export class CoefficientSourceError extends Error {
  readonly failure: CoefficientSourceFailure;

  constructor(failure: CoefficientSourceFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
