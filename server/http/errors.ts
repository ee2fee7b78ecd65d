import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {limits} from '../../rules/limits';
import {describeFault, refusalFor} from '../faults';
import {TooMany} from '../rates';
import {Refusal} from '../refusal';

/** The value as the schema gives it, or a 400 with the first fault. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const {path, message} = result.error.issues[0]!;
  // The rules' own messages are sentences that name their field. Zod's are neither.
  const sentence = message.endsWith('.')
    ? message
    : `${path.join('.') || 'The request'}: ${message}.`;
  throw new Refusal(400, 'invalid', sentence);
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `A request can be at most ${limits.jsonBodyBytes / 1e6} MB.`;
    return new Refusal(413, 'too_large', message);
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new Refusal(status, 'invalid', error.message)
    : refusalFor(error);
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = asRefusal(error);
  const {status, code, message} = refusal;
  if (status >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.server.services.log(`${route} ${status}: ${describeFault(error)}`);
  }
  if (refusal instanceof TooMany) {
    reply.header('retry-after', refusal.waitSeconds);
  }
  reply.code(status).type('application/json');
  reply.header('cache-control', 'no-store').send({code, message});
}
