import {
  ENDPOINTS,
  type AnswerOf,
  type Endpoint,
  type EndpointName,
  type InputOf,
} from '@gut-diary/core/groups/endpoints';
import { isRefusal, Refusal } from '@gut-diary/core/groups/refusal';
import type { Credentials } from '@gut-diary/core/groups/responses';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import pLimit from 'p-limit';
import { departures, markInUse, membership } from './device';
import { onServerClock, send } from './transport';

export type Call = <Name extends EndpointName>(name: Name, input: InputOf<Name>) => Promise<AnswerOf<Name>>;

/** Registering, renewing and erasing take turns, since each changes the stored secrets. */
const inTurn = pLimit(1);

let premiumUntil: number | null = null;
let lastReported = '';

export const setPremiumUntil = (until: number | null): void => void (premiumUntil = until);

export const isDenied = (error: unknown): boolean => error instanceof Refusal && [401, 403].includes(error.status);

async function renew({ member_id, renewal_secret }: Credentials): Promise<Credentials> {
  const renewed = { renewal_secret, ...(await send('renewToken', { body: { renewal_secret } })) };
  // The user may have left all groups meanwhile.
  if ((await membership.read())?.member_id === member_id) await membership.write(renewed);
  return renewed;
}

async function reportSubscription({ member_id, token }: Credentials): Promise<void> {
  const state = `${member_id} ${premiumUntil}`;
  if (state === lastReported) return;
  async function report(): Promise<number | null> {
    // A device whose clock is behind would otherwise be told to buy what it has.
    const until = premiumUntil && Math.max(premiumUntil, onServerClock(premiumUntil));
    await send('reportSubscription', { body: { premium_until: until ? new Date(until).toISOString() : null } }, token);
    return until;
  }
  const until = await report();
  // If that was a launch's first call, only its answer has shown the server's clock.
  if (until && until <= onServerClock(Date.now())) await report();
  lastReported = state;
}

/** Works as this device's member. On 401 or 403 it renews the token once, and tries again. */
async function asMember<T>(work: (member: Credentials) => Promise<T>): Promise<T> {
  const attempt = async (member: Credentials | null, mayRenew: boolean): Promise<T> => {
    if (!member) throw new Refusal('not_a_member');
    try {
      return await work(member);
    } catch (error) {
      if (!isDenied(error)) throw error;
      if (isRefusal(error, 'subscription_required')) lastReported = '';
      const [next, renewed] = await inTurn(async () => {
        const current = await membership.read();
        if (current?.member_id !== member.member_id) throw error;
        // Another call has renewed it, which retired the token that this one used.
        if (current.token !== member.token) return [current, false] as const;
        if (!mayRenew) throw error;
        return [await renew(current), true] as const;
      });
      return attempt(next, mayRenew && !renewed);
    }
  };
  return attempt(await membership.read(), true);
}

export const call: Call = (name, input) => {
  const { access, premium }: Endpoint = ENDPOINTS[name];
  if (access === 'anyone') return send(name, input);
  return asMember(async (member) => {
    if (premium) await reportSubscription(member);
    return send(name, input, member.token);
  });
};

/** Sends nothing if the server has been told since launch. */
export const tellSubscription = (): Promise<void> => asMember(reportSubscription);

/** Creating or joining is the first use of groups, and so the moment to become a member. */
export async function withMembership<T>(own: Diary, work: () => Promise<T>): Promise<T> {
  const register = () =>
    inTurn(async () => {
      await membership.write(await send('register', {}));
      await markInUse(own, true);
    });
  if (!(await membership.read())) await register();
  try {
    return await work();
  } catch (error) {
    // The server no longer knows this member, so there is nothing to lose by starting afresh.
    if (!isRefusal(error, 'unauthorised')) throw error;
    await register();
    return work();
  }
}

async function erase(renewal_secret: string): Promise<void> {
  const member = await send('renewToken', { body: { renewal_secret } }).catch((error: unknown) => {
    // Erased already, by a try whose answer was lost.
    if (!isRefusal(error, 'unauthorised')) throw error;
  });
  if (member) await send('eraseMe', {}, member.token);
}

/** Erases on the server the members who have left here. Each secret is kept until the server confirms. */
export const finishLeaving = (own: Diary): Promise<void> =>
  inTurn(async () => {
    for (const secret of (await departures.read()) ?? []) {
      await erase(secret);
      const others = ((await departures.read()) ?? []).filter((other) => other !== secret);
      await departures.write(others.length ? others : null);
    }
    if (!(await membership.read()) && !(await departures.read())) await markInUse(own, false);
  });
