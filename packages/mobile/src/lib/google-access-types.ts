/** The least that two-way sync needs: events, and the names of the calendars to choose from. */
export const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/calendar.events',
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
];

/** This device's access token for Google Calendar, on behalf of one of the app's accounts. */
export interface GoogleAccess {
  /** `webClientId` is the server's setting; phones have theirs built in. */
  isSetUp(webClientId: string | null): boolean;
  /** Shows Google's consent. False when the user backs out; rejects with a message fit to show. */
  ask(userId: string, webClientId: string | null): Promise<boolean>;
  token(userId: string): Promise<string | null>;
  /** Gets a newer token unasked, or null when Google gives none any more. Browsers cannot do this. */
  renew?(userId: string, refused: string): Promise<string | null>;
  /** Only this device loses its access. */
  forget(userId: string): Promise<void>;
  /** Asks Google to take back the app's access. */
  revoke(): Promise<void>;
}
