import type { Wording } from '@lawn/domain/types/wording';

type Extras = {
  fields?: Record<string, Wording>;
  /** Sent beside `error` in the reply. */
  beside?: Record<string, unknown>;
  retryAfterSeconds?: number;
};

/** A refusal that the caller is meant to read. Anything else that is thrown is a fault of ours. */
export class Failure extends Error {
  readonly status: number;
  readonly code: string;
  readonly wording: Wording;
  readonly extras: Extras;

  constructor(status: number, code: string, wording: Wording, extras: Extras = {}) {
    super(wording.en);
    this.status = status;
    this.code = code;
    this.wording = wording;
    this.extras = extras;
  }
}
