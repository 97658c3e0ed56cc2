import {
  ENDPOINTS,
  requestFor,
  type AnswerOf,
  type Endpoint,
  type EndpointName,
  type InputOf,
} from '@gut-diary/core/groups/endpoints';
import { Refusal } from '@gut-diary/core/groups/refusal';
import { done, refusal } from '@gut-diary/core/groups/responses';
import { groupServer } from '@/platform/groupServer';

const TIMEOUT_MS = 20_000;

let serverClockLead = 0;

/** An instant on this device's clock, as the server's clock would read it. */
export const onServerClock = (instant: number): number => instant + serverClockLead;

async function exchange(url: string, init: RequestInit) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: timeout.signal, credentials: 'omit' });
    serverClockLead = Date.parse(response.headers.get('date') ?? '') - Date.now() || 0;
    return { status: response.status, json: (await response.json()) as unknown };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** One call. Whatever is not our server's own answer, such as a hotel's sign-in page, is "unavailable". */
export async function send<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  token?: string,
): Promise<AnswerOf<Name>> {
  const { method, url, body } = requestFor(name, input);
  const headers = {
    ...(body && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const answer = groupServer && (await exchange(groupServer + url, { method, body, headers }));
  if (!answer) throw new Refusal('unavailable');

  const { response = done }: Endpoint = ENDPOINTS[name];
  const accepted = answer.status < 300 ? response.safeParse(answer.json) : undefined;
  if (accepted?.success) return accepted.data as AnswerOf<Name>;
  const { data } = refusal.safeParse(answer.json);
  throw data && answer.status < 500
    ? new Refusal(data.error, { ...data, status: answer.status })
    : new Refusal('unavailable');
}
