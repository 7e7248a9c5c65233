import { problemsIn } from '@lawn/domain/services/fieldErrors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Failure } from './Failure.ts';
import { databaseDown, uniqueViolation } from './failures.ts';
import { keyReused } from './idempotency.ts';
import { languageOf } from './languageOf.ts';

const bodyTooLarge = (limitBytes: number) =>
  new Failure(413, 'too_large', {
    en: `A request can be ${Math.floor(limitBytes / 1000)} kB at most`,
    es: `Una solicitud puede tener ${Math.floor(limitBytes / 1000)} kB como máximo`,
  });

const ourFault = new Failure(500, 'server_error', {
  en: 'Something went wrong on our side. Try again in a moment',
  es: 'Algo falló de nuestro lado. Inténtalo de nuevo en un momento',
});

const unstorableText = new Failure(400, 'bad_input', {
  en: "The text holds a character that can't be stored, such as a null",
  es: 'El texto contiene un carácter que no se puede guardar, como un nulo',
});

/** PostgreSQL's codes for a null or half a surrogate pair in text or JSON. */
const unstorableTextCodes = ['22021', '22P05'];

/** The network's and PostgreSQL's codes for a lost connection, and the messages of pg's own errors, which have none. */
const lostDatabase =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|57P0[123]) |^ (Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function asFailure(error: FastifyError, request: FastifyRequest): Failure {
  if (error instanceof Failure) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return bodyTooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'too_large' : 'bad_request';
    return new Failure(error.statusCode, code, { en: error.message, es: 'La solicitud no es válida' });
  }
  const {
    code = '',
    message,
    detail,
  } = (error.cause ?? error) as NodeJS.ErrnoException & { detail?: string };
  // The key is old enough to have been forgotten, but the record that it made is still there.
  if (
    code === uniqueViolation &&
    request.caller &&
    detail?.includes(`(id)=(${request.caller.requestKey.id})`)
  )
    return keyReused();
  if (unstorableTextCodes.includes(code)) return unstorableText;
  return lostDatabase.test(`${code} ${message}`) ? databaseDown() : ourFault;
}

export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const failure = asFailure(error, request);
  if (failure === ourFault) request.log.error({ err: error }, 'Request failed');
  const { fields, beside, retryAfterSeconds } = failure.extras;
  // A request whose address the router refused has none of our decorators.
  const language = languageOf(request);

  if (failure.status === 413) {
    // Fastify would hang up, and a client that is still sending would get a broken pipe in place of the limit.
    reply.removeHeader('connection');
    request.raw.resume();
  }
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(failure.status).send({
    error: {
      code: failure.code,
      message: failure.wording[language],
      fields: fields && problemsIn(fields, language),
    },
    ...beside,
  });
}
