type Offline = { kind: 'offline' };

type Refused = {
  kind: 'refused';
  status: number;
  code: string;
  fields: Record<string, string>;
  /** The whole reply, for what some failures carry beside `error`. */
  body: Record<string, unknown>;
};

/** Why a call failed. Its `message` is always fit to show, in the user's language. */
export type ApiFailure = Error & (Offline | Refused);

export const isApiFailure = (error: unknown): error is ApiFailure =>
  error instanceof Error && 'kind' in error;
