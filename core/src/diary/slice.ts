import { dayNumber, dayNumberOf, type DayRange } from '../time/day';
import { periodsIn, type Period } from './periods';
import { withMealsInParts, withoutParts } from './mealsInParts';
import { onePerDay } from './records/checkIn';
import { mergeTargets, withBuiltIns } from './records/chip';
import { settingsFrom, type Settings } from './records/settings';
import {
  rulesOf,
  typesIn,
  type DiaryRecord,
  type Lists,
  type Place,
  type RecordOf,
  type TimedRecord,
  type TypeIn,
} from './records/types';
import { withTickedIntakes } from './ticks';
import { twinChips, withoutTwinMedicines, type Twins } from './twins';

/** The few records that belong to no day. `chips` has archived and merged ones too, in the user's order. */
export interface Profile extends Omit<Lists<'profile'>, 'settings'> {
  settings: Settings;
  twins: Twins;
}

/** What the diary holds for a range of days, each list in time order. Food starts some days before the range. */
export interface DiarySlice extends Profile, Lists<'moment'>, Lists<'day'> {
  range: DayRange;
  /** Those around the range too, which give the day of the cycle. */
  periods: Period[];
}

/** The longest digestion time, and a day for changes of time zone. */
export const FOOD_LOOKBACK_DAYS = 4;

/** Sorts records of one place into their lists, keeping their order. */
function listsOf<P extends Place>(place: P, records: readonly DiaryRecord[]): Lists<P> {
  const lists = typesIn(place).map((type) => [rulesOf(type).list, records.filter((record) => record.type === type)]);
  return Object.fromEntries(lists) as Lists<P>;
}

const recordsIn = (slice: DiarySlice, ...places: Place[]): DiaryRecord[] =>
  typesIn(...places).flatMap((type) => slice[rulesOf(type).list as keyof DiarySlice] as DiaryRecord[]);

export type Outcome = RecordOf<'event' | 'symptom'>;

export const isOutcome = (record: TimedRecord): record is Outcome =>
  record.type === 'event' || record.type === 'symptom';

/** Everything that has a time, in order. Food comes before an event of the same instant, which it may have caused. */
export const timedRecords = (slice: DiarySlice): TimedRecord[] =>
  (
    recordsIn({ ...slice, consumptions: withoutParts(slice.consumptions, slice.meals) }, 'moment') as TimedRecord[]
  ).sort((a, b) => a.at - b.at || Number(isOutcome(a)) - Number(isOutcome(b)));

export function profileOf(records: readonly DiaryRecord[]): Profile {
  const lists = listsOf('profile', records);
  const allChips = withBuiltIns(lists.chips);
  const { medicines, twins } = withoutTwinMedicines(lists.medicines);
  Object.assign(twins, twinChips(allChips));
  const targets = mergeTargets(allChips.map((chip) => ({ ...chip, mergedInto: twins[chip.id] ?? chip.mergedInto })));
  return {
    ...lists,
    settings: settingsFrom(lists.settings),
    chips: allChips
      .filter(({ id }) => !twins[id])
      .map((chip) => ({ ...chip, mergedInto: targets.get(chip.id) ?? null })),
    medicines,
    foodTests: lists.foodTests.map((test) => ({ ...test, chipId: twins[test.chipId] ?? test.chipId })),
    twins,
  };
}

/** For the id of a chip or medicine, the one that its history now counts as. */
export function shownIds({ chips, twins }: Profile): (id: string) => string {
  const merged = new Map(chips.map(({ id, mergedInto }) => [id, mergedInto]));
  return (id) => merged.get(twins[id] ?? id) ?? twins[id] ?? id;
}

function withShownIds(records: TimedRecord[], profile: Profile): TimedRecord[] {
  if (!Object.keys(profile.twins).length && !profile.chips.some(({ mergedInto }) => mergedInto)) return records;
  const shown = shownIds(profile);
  return records.map((record) => {
    const copy: Record<string, unknown> = { ...record };
    for (const field of rulesOf(record.type).refersTo ?? []) {
      const ids = copy[field] as string | string[] | null;
      copy[field] = Array.isArray(ids) ? ids.map(shown) : ids && shown(ids);
    }
    return copy as TimedRecord;
  });
}

/** The day after a range can hold a tick that was eaten within it, and the days before can hold what explains one. */
const TICK_MARGIN = { before: 2 * FOOD_LOOKBACK_DAYS, after: 1 };

/** Picks a range out of records that are in the form of a slice. */
function picked(records: readonly DiaryRecord[], range: DayRange, profile: Profile, periods: Period[]): DiarySlice {
  const [first, last] = [dayNumber(range.from), dayNumber(range.to)];
  const timed = records.filter((record) => {
    if (!('at' in record)) return false;
    const day = dayNumberOf(record, profile.settings.dayStartHour);
    return day <= last && day >= first - (rulesOf(record.type).lingers ? FOOD_LOOKBACK_DAYS : 0);
  });
  const dated = records
    .filter((record): record is RecordOf<TypeIn<'day'>> => 'day' in record)
    .filter(({ day }) => day >= range.from && day <= range.to)
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  const days = listsOf('day', dated);
  return { ...profile, range, periods, ...listsOf('moment', timed), ...days, checkIns: onePerDay(days.checkIns) };
}

/**
 * Picks a range out of stored records, with the intakes of ticked foods, and with the history of merged chips and of
 * twins given to those that they joined.
 */
export function sliceOf(
  records: readonly DiaryRecord[],
  range: DayRange,
  profile = profileOf(records),
  periods = periodsIn(records.filter((record) => record.type === 'checkIn')),
): DiarySlice {
  const [first, last] = [dayNumber(range.from) - TICK_MARGIN.before, dayNumber(range.to) + TICK_MARGIN.after];
  const near = records
    .filter((record): record is TimedRecord => {
      const day = 'at' in record ? dayNumberOf(record, profile.settings.dayStartHour) : NaN;
      return day >= first && day <= last;
    })
    .sort((a, b) => a.at - b.at);
  const stored = listsOf('moment', near);
  const meals = withMealsInParts(stored.meals, stored.consumptions);
  const timed = Object.values({
    ...stored,
    meals,
    ...withTickedIntakes(stored, profile.chips, shownIds(profile)),
  }).flat();
  const dated: DiaryRecord[] = records.filter((record) => 'day' in record);
  return picked(dated.concat(withShownIds(timed, profile)), range, profile, periods);
}

/** A shorter range out of a slice that has been read already. */
export const narrow = (slice: DiarySlice, range: DayRange): DiarySlice =>
  picked(recordsIn(slice, 'moment', 'day'), range, slice, slice.periods);
