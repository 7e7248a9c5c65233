import { problemsIn } from '@lawn/domain/services/fieldErrors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Failure } from './Failure.ts';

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

function asFailure(error: FastifyError, request: FastifyRequest): Failure {
  if (error instanceof Failure) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return bodyTooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'too_large' : 'bad_request';
    return new Failure(error.statusCode, code, { en: error.message, es: 'La solicitud no es válida' });
  }
  const databaseError = error.cause as { code?: string } | undefined;
  return unstorableTextCodes.includes(databaseError?.code ?? '') ? unstorableText : ourFault;
}

export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const failure = asFailure(error, request);
  if (failure === ourFault) request.log.error({ err: error }, 'Request failed');
  const { fields, beside, retryAfterSeconds } = failure.extras;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(failure.status).send({
    error: {
      code: failure.code,
      message: failure.wording[request.language],
      fields: fields && problemsIn(fields, request.language),
    },
    ...beside,
  });
}
