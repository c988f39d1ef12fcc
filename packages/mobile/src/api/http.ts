import { apiErrorSchema } from '@organizer/shared';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { serverUrl } from '@/lib/server-url';
import { RequestFailure } from './request-failure';

const TIMEOUT_MS = 15_000;

interface Credentials {
  token: () => string | null;
  onRefused: () => void;
}

let credentials: Credentials = { token: () => null, onRefused: () => undefined };

export function provideCredentials(source: Credentials): void {
  credentials = source;
}

export const API_URL = `${serverUrl()}/api/v1`;

const client = axios.create({ baseURL: API_URL, timeout: TIMEOUT_MS });

function toFailure(error: unknown): RequestFailure {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (!response) {
    const code = isAxiosError(error) && error.code === 'ECONNABORTED' ? 'timed_out' : 'unreachable';
    return new RequestFailure("Can't reach the server. Check your connection.", null, code);
  }
  const { data: refusal } = apiErrorSchema.safeParse(response.data);
  const message = refusal?.message ?? `The server answered with error ${response.status}. Try again soon.`;
  return new RequestFailure(message, response.status, refusal?.code ?? 'unexpected');
}

export async function request<Answer>(schema: ZodType<Answer>, config: AxiosRequestConfig): Promise<Answer> {
  const token = credentials.token();
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await client.request<unknown>({ ...config, headers }).catch((error: unknown) => {
    const failure = toFailure(error);
    // A late refusal of an earlier session must not end the present one.
    if (failure.status === 401 && token !== null && token === credentials.token()) credentials.onRefused();
    throw failure;
  });
  const answer = schema.safeParse(response.data);
  if (answer.success) return answer.data;
  throw new RequestFailure("The server's answer could not be read.", response.status, 'unreadable');
}
