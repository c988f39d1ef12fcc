import { randomUUID } from 'node:crypto';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpStatus, Logger } from '@nestjs/common';
import type { ApiError } from '@organizer/shared';
import type { Response } from 'express';
import { describeFailure } from './describe-failure';
import { invalid, Refusal, tooMany } from './refusal';

/** Express, its body parser and Nest all put a status on the errors that a request causes. */
function statusOf(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  if (status === 404) return new Refusal(status, 'no_route', 'There is nothing at this address.');
  if (status === 413) return new Refusal(status, 'too_large', 'This request is too large.');
  if (status === 429) return tooMany('Too many requests. Please wait a minute.');
  return status >= 400 && status < 500 ? invalid('This request could not be read.') : undefined;
}

/** Gives every failure the one shape of `apiErrorSchema`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  catch(error: unknown, host: ArgumentsHost): void {
    const requestId = randomUUID();
    let refusal = asRefusal(error);
    if (!refusal) {
      this.logger.error(`${requestId} ${describeFailure(error)}`);
      refusal = new Refusal(
        HttpStatus.INTERNAL_SERVER_ERROR,
        'server_error',
        'Something went wrong on the server.',
      );
    }
    const { code, message } = refusal;
    const body: ApiError = { statusCode: refusal.getStatus(), code, message, requestId };
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) response.destroy();
    else response.status(body.statusCode).json(body);
  }
}
