import { dayNumber, dayNumberOf, type DayRange } from '../time/day';
import { onePerDay } from './records/checkIn';
import { mergeTargets, withBuiltIns } from './records/chip';
import { settingsFrom, type Settings } from './records/settings';
import { rulesOf, typesIn, type DiaryRecord, type Lists, type Place, type TimedRecord } from './records/types';
import { twinChips, withoutTwinMedicines, type Twins } from './twins';

/** The few records that belong to no day. `chips` has archived and merged ones too, in the user's order. */
export interface Profile extends Omit<Lists<'profile'>, 'settings'> {
  settings: Settings;
  twins: Twins;
}

/** What the diary holds for a range of days, each list in time order. Food starts some days before the range. */
export interface DiarySlice extends Profile, Lists<'moment'>, Lists<'day'> {
  range: DayRange;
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

/** Everything that has a time, in order. Food comes before an event of the same instant, which it may have caused. */
export const timedRecords = (slice: DiarySlice): TimedRecord[] =>
  (recordsIn(slice, 'moment') as TimedRecord[]).sort(
    (a, b) => a.at - b.at || Number(a.type === 'event') - Number(b.type === 'event'),
  );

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

/** Picks a range out of records, with the history of merged chips and of twins given to those that they joined. */
export function sliceOf(records: readonly DiaryRecord[], range: DayRange, profile = profileOf(records)): DiarySlice {
  const [first, last] = [dayNumber(range.from), dayNumber(range.to)];
  const timed = records
    .filter((record): record is TimedRecord => {
      if (!('at' in record)) return false;
      const day = dayNumberOf(record, profile.settings.dayStartHour);
      return day <= last && day >= first - (rulesOf(record.type).lingers ? FOOD_LOOKBACK_DAYS : 0);
    })
    .sort((a, b) => a.at - b.at);
  const dated = records
    .flatMap((record) => ('day' in record && record.day >= range.from && record.day <= range.to ? record : []))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  const days = listsOf('day', dated);
  const moments = listsOf('moment', withShownIds(timed, profile));
  return { ...profile, range, ...moments, ...days, checkIns: onePerDay(days.checkIns) };
}

/** A shorter range out of a slice that has been read already. */
export const narrow = (slice: DiarySlice, range: DayRange): DiarySlice =>
  sliceOf(recordsIn(slice, 'moment', 'day'), range, slice);
