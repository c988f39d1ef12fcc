import { GOOGLE_TOKEN_REFUSED, type CalendarChoice, type CalendarState } from '@organizer/shared';
import {
  deleteCalendarLink,
  getCalendar,
  getCalendarChoices,
  postCalendarSync,
  postKeepEvent,
  putCalendarLink,
} from '@/api/endpoints/calendar';
import { RequestFailure } from '@/api/request-failure';
import { messageOf } from '@/lib/failure';
import { googleAccess } from '@/lib/google-access';
import { takeTurns } from '@/lib/in-turn';
import { NO_CALENDAR, useCalendar } from '../calendar.store';
import { requestSync } from '../records.store';
import { createSyncScheduler } from '../sync/scheduler';

/** Refusals that waiting does not cure. */
const LASTING = ['calendar_gone', 'google_rejected'];

const codeOf = (failure: unknown): string => (failure instanceof RequestFailure ? failure.code : '');

/** One account's link to Google Calendar, as this device works it. Its steps reject with a message fit to show. */
export class CalendarConnection {
  private readonly inTurn = takeTurns();
  private readonly scheduler = createSyncScheduler(
    () => this.inTurn(() => this.syncOnce()),
    () => undefined,
  );
  private isClosed = false;

  constructor(private readonly userId: string) {}

  /** Syncs if this device has a token, and otherwise only learns how the link stands. */
  readonly sync = (): Promise<boolean> => this.scheduler.request();

  /** Resolves to whether the user went through with it. */
  async connect(): Promise<boolean> {
    const webClientId = useCalendar.getState().state?.webClientId ?? null;
    // A sync that ran beside this would find no link yet, and drop the new token.
    const isGranted = googleAccess.ask(this.userId, webClientId);
    const linking = this.inTurn(async () => {
      if (!(await isGranted)) return;
      await this.link().catch(async (failure: unknown) => {
        await this.forgetToken();
        throw failure;
      });
    });
    await Promise.all([isGranted, linking]);
    void this.sync();
    return isGranted;
  }

  async choose(calendarId: string): Promise<void> {
    await this.inTurn(() => this.link(calendarId));
    void this.sync();
  }

  choices(): Promise<CalendarChoice[]> {
    return this.withToken(getCalendarChoices);
  }

  disconnect(): Promise<void> {
    return this.inTurn(async () => {
      const state = await deleteCalendarLink();
      // The link is gone either way, and the grant can also be withdrawn in the Google account.
      await googleAccess.revoke().catch(() => undefined);
      await this.forgetToken();
      await this.show(state);
      void requestSync();
    });
  }

  keep(itemId: string): Promise<void> {
    return this.inTurn(async () => this.show(await postKeepEvent(itemId)));
  }

  close(): void {
    this.isClosed = true;
    this.scheduler.stop();
    useCalendar.setState(NO_CALENDAR);
  }

  /** Nothing more can be done about a library that fails to sign out; the app's own copy of the token goes first. */
  async forgetToken(): Promise<void> {
    await googleAccess.forget(this.userId).catch(() => undefined);
  }

  private async link(calendarId?: string): Promise<void> {
    await this.show(await this.withToken((token) => putCalendarLink(token, { calendarId })));
  }

  private async syncOnce(): Promise<void> {
    const hasToken = (await googleAccess.token(this.userId)) !== null;
    try {
      if (!hasToken) return await this.show(await getCalendar());
      for (let hasMore = true; hasMore && !this.isClosed;) {
        const answer = await this.withToken((token, canRenew) => postCalendarSync(token, { canRenew }));
        if (answer.link?.status !== 'active') await this.forgetToken();
        await this.show(answer);
        void requestSync();
        hasMore = answer.hasMore;
      }
    } catch (failure) {
      const state = hasToken ? await getCalendar().catch(() => null) : null;
      if (state) await this.show(state);
      if (!this.isClosed) useCalendar.setState({ problem: messageOf(failure) });
      if (hasToken && !LASTING.includes(codeOf(failure))) throw failure;
    }
  }

  /** A phone's token lasts an hour, so a first refusal only means that it is time for a new one. */
  private async withToken<Answer>(
    call: (token: string, canRenew: boolean) => Promise<Answer>,
  ): Promise<Answer> {
    const token = await googleAccess.token(this.userId);
    if (token === null || this.isClosed) {
      useCalendar.setState({ hasToken: false });
      throw new Error('Sign in to Google again first.');
    }
    return call(token, 'renew' in googleAccess).catch(async (failure: unknown) => {
      if (!googleAccess.renew || codeOf(failure) !== GOOGLE_TOKEN_REFUSED) throw failure;
      return call((await googleAccess.renew(this.userId, token)) ?? token, false);
    });
  }

  private async show(state: CalendarState): Promise<void> {
    const hasToken = (await googleAccess.token(this.userId)) !== null;
    if (!this.isClosed) useCalendar.setState({ state, hasToken, problem: null });
  }
}
