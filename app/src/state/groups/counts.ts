import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { summarise } from '@gut-diary/core/figures/summary';
import { isRefusal } from '@gut-diary/core/groups/refusal';
import type { MonthSummary } from '@gut-diary/core/groups/requests';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import { dayOf, type Day } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { addMonths, monthOf, monthRange, type Month } from '@gut-diary/core/time/month';
import pLimit from 'p-limit';
import { knownGroups, refresh, takeGroup } from './cache';
import { call, isDenied, tellSubscription, type Call } from './client';
import { changeOutbox, useOutbox } from './outbox';

export function monthSummary(slice: DiarySlice): MonthSummary {
  const { stools, gas, bristol } = summarise(slice);
  const { share } = bristol.normalDays;
  return {
    bowelCount: stools.count,
    gasCount: gas.count,
    normalDaysPct: share === null ? null : Math.round(share * 100),
  };
}

/** Only a finished month is ranked: running totals would give away each day. */
export const rankedMonth = (today: Day): Month => addMonths(monthOf(today), -1);

async function noteShared(groupId: string, state?: string): Promise<void> {
  // The server's answer can come after Delete all, which must leave no counts behind.
  if (knownGroups().some(({ id }) => id === groupId))
    await changeOutbox(({ shared }) => ({ shared: { ...shared, [groupId]: state } }));
}

const inTurn = pLimit(1);

/** Takes its turn with `shareCounts`, so that no counts leave the device after opting out. */
export const setInRanking = (callSource: Call, id: string, in_ranking: boolean): Promise<void> =>
  inTurn(async () => {
    await callSource(in_ranking ? 'joinRanking' : 'leaveRanking', { id });
    await noteShared(id, undefined);
    const group = knownGroups().find((known) => known.id === id);
    if (group) await takeGroup({ ...group, in_ranking });
  });

/** Gives last month's two counts to each group whose ranking the user takes part in, where they have changed. */
export const shareCounts = (own: Diary): Promise<void> =>
  inTurn(async () => {
    const ranked = knownGroups().filter(({ in_ranking }) => in_ranking);
    if (!ranked.length) return;
    const { month, slice } = await own.read(async (reader) => {
      const { dayStartHour } = (await reader.profile()).settings;
      const month = rankedMonth(dayOf(localMoment(Date.now()), dayStartHour));
      return { month, slice: await reader.slice(monthRange(month)) };
    });
    const { bowelCount, gasCount } = monthSummary(slice);
    const state = [month, bowelCount, gasCount].join();

    for (const { id } of ranked) {
      if (useOutbox.getState().shared[id] === state) continue;
      try {
        await call('shareCounts', { id, month, body: { bowel_count: bowelCount, gas_count: gasCount } });
        await noteShared(id, state);
        await refresh(['readRanking']);
      } catch (error) {
        // One group that has shut the user out must not hold up the others.
        if (!isDenied(error) && !isRefusal(error, 'not_in_ranking')) throw error;
      }
    }
  });

/** Otherwise the others in a ranking would wait for counts that will not come. */
export async function reportLapse(): Promise<void> {
  if (!knownGroups().some(({ in_ranking }) => in_ranking)) return;
  await tellSubscription().catch((error: unknown) => {
    if (!isDenied(error)) throw error;
  });
}
