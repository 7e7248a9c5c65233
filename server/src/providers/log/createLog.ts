import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type LevelWithSilent } from 'pino';

/** Only named parts are kept: database and vendor errors carry values, addresses and tokens in the rest. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.constructor.name,
    message,
    code,
    constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** One JSON object a line, on standard error. */
export const createLog = (level: LevelWithSilent, output: DestinationStream = destination(2)) =>
  pino({ level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime }, output);
