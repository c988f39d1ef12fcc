import { HttpException, HttpStatus } from '@nestjs/common';

/** A request or a write that the server turns down. The message is fit to show to the user. */
export class Refusal extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super(message, status);
  }
}

export const signedOut = (): Refusal =>
  new Refusal(HttpStatus.UNAUTHORIZED, 'signed_out', 'Please sign in again.');

/** Also the answer for what exists but is someone else's. */
export const notFound = (thing: string): Refusal =>
  new Refusal(HttpStatus.NOT_FOUND, 'not_found', `This ${thing} is no longer available to you.`);

export const ownerOnly = (action: string): Refusal =>
  new Refusal(HttpStatus.FORBIDDEN, 'owner_only', `Only the list's owner can ${action}.`);

export const invalid = (message: string): Refusal => new Refusal(HttpStatus.BAD_REQUEST, 'invalid', message);

export const tooMany = (message: string): Refusal =>
  new Refusal(HttpStatus.TOO_MANY_REQUESTS, 'too_many', message);

export const tryAgain = (): Refusal =>
  new Refusal(HttpStatus.SERVICE_UNAVAILABLE, 'try_again', 'The server is busy. Please try again.');
