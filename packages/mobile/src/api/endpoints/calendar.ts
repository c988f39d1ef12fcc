import {
  calendarChoiceSchema,
  calendarStateSchema,
  calendarSyncResponseSchema,
  GOOGLE_TOKEN_HEADER,
  type CalendarChoice,
  type CalendarLinkRequest,
  type CalendarState,
  type CalendarSyncRequest,
  type CalendarSyncResponse,
} from '@organizer/shared';
import type { AxiosRequestConfig } from 'axios';
import { request } from '../http';

const GOOGLE_TIMEOUT_MS = 90_000;

const viaGoogle = (token: string): AxiosRequestConfig => ({
  headers: { [GOOGLE_TOKEN_HEADER]: token },
  timeout: GOOGLE_TIMEOUT_MS,
});

export const getCalendar = (): Promise<CalendarState> =>
  request(calendarStateSchema, { method: 'GET', url: '/calendar' });

export const getCalendarChoices = (token: string): Promise<CalendarChoice[]> =>
  request(calendarChoiceSchema.array(), { method: 'GET', url: '/calendar/choices', ...viaGoogle(token) });

export const putCalendarLink = (token: string, data: CalendarLinkRequest): Promise<CalendarState> =>
  request(calendarStateSchema, { method: 'PUT', url: '/calendar/link', data, ...viaGoogle(token) });

export const deleteCalendarLink = (): Promise<CalendarState> =>
  request(calendarStateSchema, { method: 'DELETE', url: '/calendar/link' });

export const postCalendarSync = (token: string, data: CalendarSyncRequest): Promise<CalendarSyncResponse> =>
  request(calendarSyncResponseSchema, { method: 'POST', url: '/calendar/sync', data, ...viaGoogle(token) });

export const postKeepEvent = (itemId: string): Promise<CalendarState> =>
  request(calendarStateSchema, { method: 'POST', url: `/calendar/keep/${itemId}` });
