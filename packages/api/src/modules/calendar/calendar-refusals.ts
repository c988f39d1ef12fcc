import { HttpStatus } from '@nestjs/common';
import { GOOGLE_TOKEN_REFUSED } from '@organizer/shared';
import { Refusal } from '../../common/refusal';
import { CalendarFault, type FaultKind } from './calendar-provider';

const UNAVAILABLE = [
  HttpStatus.SERVICE_UNAVAILABLE,
  'google_unavailable',
  "Google Calendar can't be reached right now.",
] as const;

const REFUSALS: Record<FaultKind, readonly [HttpStatus, string, string]> = {
  'token-refused': [
    HttpStatus.FORBIDDEN,
    GOOGLE_TOKEN_REFUSED,
    'Google did not give access to your calendar. Connect it again.',
  ],
  busy: [HttpStatus.SERVICE_UNAVAILABLE, 'google_busy', 'Google Calendar is busy. Try again in a minute.'],
  gone: [
    HttpStatus.CONFLICT,
    'calendar_gone',
    "This Google account can't write to that calendar. Choose another.",
  ],
  rejected: [HttpStatus.CONFLICT, 'google_rejected', 'Google refused access to this calendar.'],
  'id-taken': UNAVAILABLE,
  unavailable: UNAVAILABLE,
};

/** For `catch`: puts a fault into words for the user. */
export function refuseFault(error: unknown): never {
  throw error instanceof CalendarFault ? new Refusal(...REFUSALS[error.kind]) : error;
}

export const linkBusy = (): Refusal =>
  new Refusal(HttpStatus.CONFLICT, 'calendar_busy', 'Your calendar is syncing. Try again in a moment.');

export const otherAccount = (calendarName: string): Refusal =>
  new Refusal(
    HttpStatus.CONFLICT,
    'other_account',
    `This Google account has no calendar “${calendarName}”. Use the one that does, or disconnect first.`,
  );
