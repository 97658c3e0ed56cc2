import { dayNumber, dayNumberOf, type DayRange } from '../time/day';
import type { Moment } from '../time/moment';
import type { CheckIn } from './records/checkIn';
import { mergeTargets, withBuiltIns, type Chip } from './records/chip';
import type { Consumption } from './records/consumption';
import type { GutEvent } from './records/event';
import type { FoodTest, FoodTestDay } from './records/foodTest';
import type { Dose, Medicine } from './records/medicine';
import type { DiaryRecord, RecordOf, RecordType } from './records/types';
import { settingsFrom, type Settings } from './records/settings';

/** The few records that belong to no day. */
export interface Profile {
  settings: Settings;
  /** Archived and merged ones too, in the user's order. */
  chips: Chip[];
  medicines: Medicine[];
  foodTests: FoodTest[];
}

/** What the diary holds for a range of days, each list in time order. */
export interface DiarySlice extends Profile {
  range: DayRange;
  events: GutEvent[];
  /** Starts some days before the range, since earlier food is still active in it. */
  consumptions: Consumption[];
  checkIns: CheckIn[];
  doses: Dose[];
  foodTestDays: FoodTestDay[];
}

/** The longest digestion time, and a day for changes of time zone. */
export const FOOD_LOOKBACK_DAYS = 4;

const ofType = <Type extends RecordType>(records: readonly DiaryRecord[], type: Type) =>
  records.filter((record): record is RecordOf<Type> => record.type === type);

export function profileOf(records: readonly DiaryRecord[]): Profile {
  const chips = withBuiltIns(ofType(records, 'chip'));
  const targets = mergeTargets(chips);
  return {
    settings: settingsFrom(ofType(records, 'setting')),
    chips: chips.map((chip) => ({ ...chip, mergedInto: targets.get(chip.id) ?? null })),
    medicines: ofType(records, 'medicine'),
    foodTests: ofType(records, 'foodTest'),
  };
}

/** Picks a range out of records, with the history of merged chips given to the chips that they joined. */
export function sliceOf(records: readonly DiaryRecord[], range: DayRange, profile = profileOf(records)): DiarySlice {
  const [first, last] = [dayNumber(range.from), dayNumber(range.to)];
  const timed = <T extends Moment>(items: T[], lookback = 0) =>
    items
      .filter((item) => {
        const day = dayNumberOf(item, profile.settings.dayStartHour);
        return day >= first - lookback && day <= last;
      })
      .sort((a, b) => a.at - b.at);
  const dated = <T extends { day: string }>(items: T[]) =>
    items.filter(({ day }) => day >= range.from && day <= range.to).sort((a, b) => (a.day < b.day ? -1 : 1));

  return followMerges({
    ...profile,
    range,
    events: timed(ofType(records, 'event')),
    consumptions: timed(ofType(records, 'consumption'), FOOD_LOOKBACK_DAYS),
    checkIns: dated(ofType(records, 'checkIn')),
    doses: timed(ofType(records, 'dose')),
    foodTestDays: dated(ofType(records, 'foodTestDay')),
  });
}

/** A shorter range out of a slice that has been read already. */
export const narrow = (slice: DiarySlice, range: DayRange): DiarySlice =>
  sliceOf(
    [...slice.events, ...slice.consumptions, ...slice.checkIns, ...slice.doses, ...slice.foodTestDays],
    range,
    slice,
  );

function followMerges(slice: DiarySlice): DiarySlice {
  const targets = mergeTargets(slice.chips);
  if (!targets.size) return slice;
  const follow = (chipId: string) => targets.get(chipId) ?? chipId;
  return {
    ...slice,
    events: slice.events.map((event) => ({
      ...event,
      ticked: event.ticked.map(follow),
      unticked: event.unticked.map(follow),
    })),
    consumptions: slice.consumptions.map((food) => ({ ...food, chipId: food.chipId && follow(food.chipId) })),
  };
}
