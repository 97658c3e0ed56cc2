import { Refusal } from '@gut-diary/core/groups/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalMessage } from './messages';
import { TooOften } from './rateLimits';

/** Leaves out the error's message: a failed query's holds its parameters, which may be a post. */
export function logFailure(request: FastifyRequest, error: unknown): void {
  const { name, message, stack = '', cause, code } = error as NodeJS.ErrnoException;
  request.log.error({
    route: `${request.method} ${request.routeOptions.url}`,
    error: name,
    code: code ?? (cause as NodeJS.ErrnoException | undefined)?.code,
    stack: stack.includes(message) ? stack.replace(message, '') : undefined,
  });
}

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  return error.statusCode && error.statusCode < 500
    ? new Refusal('invalid', { message: error.message, status: error.statusCode })
    : null;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (!refusal) logFailure(request, error);
  if (refusal instanceof TooOften) reply.header('retry-after', refusal.retryAfterSeconds);
  const answer = refusal ?? new Refusal('unavailable');
  return reply.code(answer.status).send({ error: answer.code, message: refusalMessage(answer), words: answer.words });
}
