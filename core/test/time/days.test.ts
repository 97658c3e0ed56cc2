import fc from 'fast-check';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { addDays, dayCount, dayOf, weekdayOf } from '../../src/time/day';
import { clockText, localMoment, momentAtClock, takeOffsetsFrom } from '../../src/time/moment';
import { addMonths, monthRange, weeksOf } from '../../src/time/month';
import { clockOn, defaultWhen, isTooLate, momentOf, timeText, withClock } from '../../src/time/when';
import { moment } from '../support/diary';

const ZONES = ['Europe/London', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
const inZone = (zone) => vi.stubEnv('TZ', zone);
const minutes = fc
  .integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2040, 0) / 60_000 })
  .map((minute) => minute * 60_000);
const seeded = { seed: 1, numRuns: 300 };

afterEach(() => vi.unstubAllEnvs());

test('a flight does not move an entry, and editing its time keeps its zone', () => {
  inZone('America/Los_Angeles');
  const evening = localMoment(Date.parse('2026-03-02T23:30-08:00'));
  inZone('Asia/Tokyo');
  expect(dayOf(evening, 0)).toBe('2026-03-02');
  expect(withClock(evening, '2026-03-02T22:00')).toEqual(moment('2026-03-02T22:00-08:00'));
});

test('when the clocks go back, both 01:06s are kept apart on the same day', () => {
  inZone('Europe/London');
  const both = ['2026-10-25T00:06Z', '2026-10-25T01:06Z'].map((time) => localMoment(Date.parse(time)));
  expect(both.map(clockText)).toEqual(['2026-10-25T01:06', '2026-10-25T01:06']);
  expect(both.map((one) => dayOf(one, 0))).toEqual(['2026-10-25', '2026-10-25']);
  expect(momentOf({ minutesAgo: 60 }, both[1].at)).toEqual(both[0]);
  expect(both.map((one) => withClock(one, '2026-10-25T01:04').at)).toEqual(both.map(({ at }) => at - 120_000));
});

test('when the clocks go forward, the skipped hour is accepted and stays on its day', () => {
  inZone('Europe/London');
  expect(momentAtClock('2026-03-29T01:30')).toEqual(moment('2026-03-29T02:30+01:00'));
  expect(withClock(moment('2026-03-29T09:00+01:00'), '2026-03-28T09:00')).toEqual(moment('2026-03-28T09:00'));
});

test('a clock reading is the instant that Date finds for it, all through each change of the clocks', () => {
  const hours = Array.from({ length: 365 * 24 }, (_, hour) => ({ at: Date.UTC(2011, 0, 1, hour, 15), offset: 0 }));
  // Samoa skipped the whole of 30 December in that year.
  for (const zone of [...ZONES, 'Pacific/Apia']) {
    inZone(zone);
    expect(hours.map(clockText).filter((text) => momentAtClock(text).at !== Date.parse(text))).toEqual([]);
  }
});

test('after a flight the system’s offset counts, though the engine still has the old one', () => {
  inZone('Europe/London');
  onTestFinished(() => takeOffsetsFrom((at) => 0 - new Date(at).getTimezoneOffset()));
  takeOffsetsFrom(() => 9 * 60);
  const morning = moment('2026-03-03T07:30+09:00');
  expect(momentOf({ minutesAgo: 0 }, morning.at)).toEqual(morning);
  expect(momentAtClock('2026-03-03T07:30')).toEqual(morning);
  expect(defaultWhen('2026-03-02', morning.at, 0)).toEqual(moment('2026-03-02T07:30+09:00'));
});

test('the day starts at the chosen hour', () => {
  expect(['03:59', '04:00'].map((time) => dayOf(moment(`2026-01-01T${time}+01:00`), 4))).toEqual([
    '2025-12-31',
    '2026-01-01',
  ]);
});

test('logging from a past day lands on that day, in any zone and with any day start', () => {
  const input = [fc.constantFrom(...ZONES), minutes, fc.integer({ min: 0, max: 400 }), fc.constantFrom(0, 4, 6, 12)];
  fc.assert(
    fc.property(...input, (zone, now, daysBack, dayStartHour) => {
      inZone(zone);
      const day = addDays(dayOf(localMoment(now), dayStartHour), -daysBack);
      const chosen = momentOf(defaultWhen(day, now, dayStartHour), now);
      expect(dayOf(chosen, dayStartHour)).toBe(day);
      expect(chosen.at).toBeLessThanOrEqual(now);
    }),
    seeded,
  );
});

test('a time chosen within a day is in that day, whenever days start', () => {
  // Not the small hours, some of which a change of the clocks skips.
  const times = fc.constantFrom('00:00', '03:59', '04:00', '12:00', '20:00', '23:59');
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), minutes, times, fc.nat(23), (zone, now, time, dayStartHour) => {
      inZone(zone);
      const day = dayOf(localMoment(now), dayStartHour);
      const chosen = withClock(localMoment(now), clockOn(day, time, dayStartHour));
      expect([dayOf(chosen, dayStartHour), timeText(chosen)]).toEqual([day, time]);
    }),
    seeded,
  );
});

test('a sheet takes times up to five minutes ahead, and any that its entry came with', () => {
  const [now, soon, later] = ['09:00', '09:05', '09:06'].map((time) => moment(`2026-03-02T${time}`));
  expect([isTooLate(soon, now.at), isTooLate(later, now.at), isTooLate(later, now.at, later)]).toEqual([
    false,
    true,
    false,
  ]);
});

test('a month grid holds each day once, under its weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: -600, max: 600 }), fc.integer({ min: 0, max: 6 }), (months, firstWeekday) => {
      const month = addMonths('2026-01', months);
      const weeks = weeksOf(month, firstWeekday);
      expect(new Set(weeks.flat().filter(Boolean)).size).toBe(dayCount(monthRange(month)));
      for (const week of weeks)
        week.forEach((day, column) => day && expect(weekdayOf(day)).toBe((firstWeekday + column) % 7));
    }),
    seeded,
  );
});
