import { describe, expect, test } from 'vitest';
import { validate } from '../../src/diary/records/types';
import { setting } from '../../src/diary/records/settings';
import { sliceOf } from '../../src/diary/slice';
import { compareMonths } from '../../src/figures/months';
import { summarise } from '../../src/figures/summary';
import { daysIn } from '../../src/time/day';
import { bloodAlone, checkIn, food, gas, moment, newId, stool, testDiary } from '../support/diary';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const march = (records, firstUses = {}, today = '2026-06-01') => summarise(sliceOf(records, MARCH), firstUses, today);
/** Takes the records for each date from 1 to 31. */
const daily = (recordsOn) => daysIn(MARCH).flatMap((day, index) => recordsOn(day, index + 1) || []);
const used = (...details) => Object.fromEntries(details.map((detail) => [detail, '2020-01-01']));
const none = (day) => checkIn(day, { noStool: true });

describe('days and rates', () => {
  test('a rate counts days with an event or a confirmed none, and no others', () => {
    const { days, stools } = march([
      ...['07', '12', '19'].map((hour) => stool(`2026-03-02T${hour}:00`, 4)),
      gas('2026-03-03T10:00', 1),
      none('2026-03-04'),
      food('2026-03-05T08:00', 'coffee'),
      checkIn('2026-03-06', { pain: 2 }),
      checkIn('2026-03-07', { leftOut: 'travel' }),
      stool('2026-03-08T08:00', 4),
      none('2026-03-08'),
    ]);
    expect(days).toMatchObject({ inRange: 31, logged: 6, forRates: 4, noStool: 2, confirmedEmpty: 1 });
    expect(Object.values(days.states)).toEqual(['stools', 'noStool', 'noStool', 'unknown', 'unknown', 'stools']);
    expect(stools.count).toBe(4);
  });

  test('gas daily and a stool every fourth day: the rate, the empty days and the gap agree', () => {
    const { days, stools } = march(
      daily((day, date) => [gas(`${day}T07:00`, 1), ...(date % 4 === 1 ? [stool(`${day}T08:00`, 4)] : [])]),
    );
    expect(days).toMatchObject({ forRates: 31, noStool: 23, confirmedEmpty: 0 });
    expect(stools).toMatchObject({
      perDay: 8 / 31,
      daily: { fewest: 0, median: 0, most: 1 },
      longestGap: { hours: 96 },
    });
  });

  test('gas alone is no day without a stool while the day goes on, nor in a diary that has never had a stool', () => {
    const today = march([stool('2026-03-01T08:00', 4), gas('2026-03-02T07:00', 1)], {}, '2026-03-02');
    expect(today.days).toMatchObject({ logged: 2, forRates: 1, noStool: 0 });
    const { days, stools, gas: wind } = march(daily((day) => gas(`${day}T07:00`, 1)));
    expect([days.noStool, stools.perDay, stools.longestGap, wind.perDay]).toEqual([0, null, null, 1]);
  });

  test.each([
    ['one on every fourth day', null, (date) => date % 4 === 1, 1],
    ['two on every fourth day', null, (date) => date % 4 === 1, 2],
    ['one on two days in three', null, (date) => date % 3, 1],
    ['one on two days of the month', null, (date) => date < 3, 1],
    ['one on six days in seven', 1, (date) => date % 7, 1],
    ['three on two days in three', 3, (date) => date % 3, 3],
    ['one on ten days in a row', 1, (date) => date <= 10, 1],
  ])('%s, with no other day logged, is a rate of %s', (_, rate, isLogged, count) => {
    const records = daily(
      (day, date) => isLogged(date) && Array.from({ length: count }, (_, hour) => stool(`${day}T1${hour}:00`, 4)),
    );
    const { stools, bristol, gas } = march(records, used('stool', 'gas'));
    expect([stools.perDay, bristol.normalDays.share, gas.perDay]).toEqual(rate ? [rate, 1, 0] : [null, null, null]);
  });

  test('days with only food are missing from a rate, even after the last stool', () => {
    const { stools, bristol } = march(
      daily((day, date) => (date <= 20 ? stool(`${day}T08:00`, 4) : food(`${day}T08:00`, 'coffee'))),
    );
    expect([stools.perDay, bristol.normalDays.share]).toEqual([null, null]);
  });

  test('a range with nothing logged has no figures, not zeros', () => {
    const { stools, bristol, stress, gas } = march([stool('2026-02-28T23:59', 4)], used('gas'));
    expect([stools.perDay, stools.daily, stools.longestGap, stress.mean, gas.perDay]).toEqual(Array(5).fill(null));
    expect([bristol.commonest, bristol.bands.normal.share, bristol.normalDays.share]).toEqual([null, null, null]);
  });

  test('unknown stress is left out of the average, and a level of 0 is not', () => {
    const events = [stool('2026-03-02T08:00', 4, { stress: 3 }), gas('2026-03-02T09:00', 1, { stress: 0 })];
    expect(march([...events, stool('2026-03-02T10:00', 4)]).stress).toEqual({
      status: 'seen',
      mean: 1.5,
      given: 2,
      byLevel: [1, 0, 0, 1, 0],
    });
  });
});

describe('Bristol figures', () => {
  test('type 5 is loose in the app’s split and normal in the clinical one', () => {
    const { bristol } = march([1, 2, 3, 4, 5, 5, 6, 7].map((type, hour) => stool(`2026-03-02T0${hour}:00`, type)));
    const shares = (split) => Object.values(split).map(({ share }) => share);
    expect(shares(bristol.bands)).toEqual([0.25, 0.25, 0.5]);
    expect(shares(bristol.clinical)).toEqual([0.25, 0.5, 0.25]);
    expect(bristol.commonest).toBe(5);
  });

  test('an assumed value counts as an event and enters no figure of type or strength', () => {
    const summary = march([
      stool('2026-03-02T08:00', 6),
      stool('2026-03-02T09:00', 4, { assumed: true }),
      stool('2026-03-03T09:00', 4, { assumed: true }),
      gas('2026-03-03T10:00', 3, { assumed: true }),
    ]);
    expect(summary.stools).toMatchObject({ count: 3, assumed: 2, days: 2 });
    expect(summary.bristol).toMatchObject({ observed: 1, commonest: 6, normalDays: { count: 0, outOf: 1 } });
    expect(summary.gas).toMatchObject({ count: 1, byIntensity: [0, 0, 0] });
  });

  test.each([
    [[7, 6, 5, 4], 0, null],
    [[6, 4], 0, null],
    [[4, 4, 5, 6, 7], 0, 4],
    [[3, 4, 7], 1, null],
    [[3, 3, 7], 1, 3],
  ])('types %j each day are a share of %i normal days, with %s the most common', (types, share, commonest) => {
    const { bristol } = march(daily((day) => types.map((type, hour) => stool(`${day}T1${hour}:00`, type))));
    expect([bristol.normalDays.share, bristol.commonest]).toEqual([share, commonest]);
  });

  test('a day with no stool is not a normal day', () => {
    const { bristol } = march(
      daily((day, date) => (date <= 11 ? none(day) : stool(`${day}T08:00`, date <= 13 ? 1 : 4))),
    );
    expect(bristol.normalDays).toEqual({ count: 18, outOf: 31, share: 18 / 31 });
  });

  test('stools with no type give no share of normal days, however many empty days there are', () => {
    const { bristol, stools } = march(daily((day, date) => (date % 6 ? none(day) : stool(`${day}T08:00`, null))));
    expect([bristol.normalDays.share, stools.perDay]).toEqual([null, 5 / 31]);
  });
});

describe('the longest gap', () => {
  const gap = (...records) => summarise(sliceOf(records, MARCH)).stools.longestGap;
  const [first, later] = [stool('2026-03-02T08:00', 4), stool('2026-03-05T10:00', 4)];

  test('spans confirmed days', () => {
    expect(gap(first, none('2026-03-03'), none('2026-03-04'), later)).toEqual({ hours: 74, atLeast: false });
  });

  test('never spans an unlogged day, and is a lower bound where such days could hide a longer one', () => {
    const next = stool('2026-03-06T09:00', 4);
    expect(gap(first, stool('2026-03-03T06:00', 4), later, next)).toEqual({ hours: 23, atLeast: true });
    expect(gap(first, later, next)).toBeNull();
    const known = [first, none('2026-03-03'), none('2026-03-04'), later];
    expect(gap(...known, stool('2026-03-07T09:00', 4))).toEqual({ hours: 74, atLeast: false });
  });

  test('is a lower bound where it is open at an end', () => {
    expect(gap(first, none('2026-03-03'), later)).toEqual({ hours: 40, atLeast: true });
    expect(gap(none('2026-03-04'), later)).toEqual({ hours: 34, atLeast: true });
    expect(gap(none('2026-03-03'), none('2026-03-04'))).toEqual({ hours: 48, atLeast: true });
  });

  test('goes on through blood alone, which is no stool', () => {
    expect(gap(first, bloodAlone('2026-03-03T08:00'), none('2026-03-04'), later).hours).toBe(74);
  });

  test('claims no more than the days show where a stool has no clock time', () => {
    const untimed = (day) => stool(`${day}T12:00`, 4, { untimed: true });
    expect(gap(untimed('2026-03-02'), untimed('2026-03-03'))).toBeNull();
    expect(gap(untimed('2026-03-02'), none('2026-03-03'), untimed('2026-03-04'))).toEqual({ hours: 24, atLeast: true });
    expect(gap(first, untimed('2026-03-03'))).toEqual({ hours: 16, atLeast: true });
    const known = [first, none('2026-03-03'), none('2026-03-04'), later];
    expect(gap(...known, untimed('2026-03-06'))).toEqual({ hours: 74, atLeast: false });
  });

  test('runs on elapsed time, and on the user’s own day', () => {
    expect(gap(stool('2026-03-28T08:00+00:00', 4), stool('2026-03-29T08:00+01:00', 4)).hours).toBe(23);
    expect(gap(setting('dayStartHour', 4), stool('2026-03-02T08:00-05:00', 4), none('2026-03-03')).hours).toBe(44);
  });
});

describe('none, not logged and not recorded', () => {
  const plain = stool('2026-03-02T08:00', 4);

  test('are three different answers', () => {
    expect(march([plain]).signs.blood.status).toBe('notRecorded');
    expect(march([plain], used('blood')).signs.blood.status).toBe('none');
    expect(march([gas('2026-03-02T08:00', 1)], used('blood')).signs.blood.status).toBe('notLogged');
    expect(march([plain], used('bloating')).signs.bloating.status).toBe('notLogged');
    expect(march([checkIn('2026-03-02', { bloating: 0 })]).signs.bloating.status).toBe('none');
    expect(march([plain]).gas).toMatchObject({ status: 'notRecorded', perDay: null });
  });

  test('a detail that was first used later was not recorded', () => {
    const later = Object.fromEntries(
      Object.keys(used('blood', 'gas', 'stress', 'pain', 'period')).map((detail) => [detail, '2026-04-01']),
    );
    const { signs, gas, stress } = march(
      daily((day) => stool(`${day}T08:00`, 4)),
      later,
    );
    for (const { status } of [signs.blood, signs.pain, signs.period, gas, stress]) expect(status).toBe('notRecorded');
    expect(gas.perDay).toBeNull();
  });

  test('one that was first used partway counts from then, and has no share in its first week', () => {
    const from = (first) =>
      march(
        daily((day, date) => [
          stool(`${day}T08:00`, 4, { mucus: date === first }),
          ...(date < first ? [] : [gas(`${day}T09:00`, 1)]),
        ]),
      );
    expect(from(22).signs.mucus).toMatchObject({ count: 1, outOf: 10, share: 0.1, since: '2026-03-22' });
    expect(from(22).gas.perDay).toBe(1);
    expect(from(30).signs.mucus).toMatchObject({ count: 1, outOf: 2, share: null });
    expect(from(30).gas.perDay).toBeNull();
    expect(from(1).signs.mucus.since).toBeNull();
  });

  test('blood alone counts as blood, with its details, and not as a stool', () => {
    const { signs, stools, bloodGrades } = march([bloodAlone('2026-03-02T07:00', { urgency: true }), plain]);
    expect([signs.blood, signs.urgency]).toMatchObject([
      { count: 1, outOf: 2 },
      { count: 1, outOf: 2 },
    ]);
    expect([stools.count, stools.untyped, bloodGrades.alone]).toEqual([1, 0, 1]);
  });

  test('what was seen has its count, share, grades and last day', () => {
    const bloody = (time, blood) => stool(time, 4, { blood });
    const summary = march(
      [
        plain,
        bloody('2026-03-04T08:00', 'streaks'),
        bloody('2026-03-04T09:00', 'obvious'),
        bloody('2026-03-09T08:00', 'streaks'),
      ],
      used('blood'),
    );
    expect(summary.signs.blood).toEqual({
      since: null,
      status: 'seen',
      count: 3,
      outOf: 4,
      share: 0.75,
      days: 2,
      lastDay: '2026-03-09',
    });
    expect(summary.bloodGrades).toEqual({ streaks: 2, obvious: 1, alone: 0, ungraded: 0 });
  });

  test('stress and the pain score are "not recorded" until they have been given once', () => {
    const statuses = (everUsed) => {
      const { stress, signs } = march([stool('2026-03-02T08:00', 4, { pain: true })], everUsed);
      return [stress.status, signs.painScore.status];
    };
    expect(statuses(used('pain'))).toEqual(['notRecorded', 'notRecorded']);
    expect(statuses(used('stress', 'painScore'))).toEqual(['notLogged', 'notLogged']);
  });

  test('pain counts from events and from check-ins, once a day', () => {
    const { pain, painScore } = march([
      stool('2026-03-02T08:00', 4, { pain: true }),
      checkIn('2026-03-02', { pain: 6 }),
      gas('2026-03-03T08:00', 2, { pain: true }),
      checkIn('2026-03-04', { pain: 0 }),
      checkIn('2026-03-05', { period: true }),
    ]).signs;
    expect(pain).toMatchObject({ count: 2, outOf: 3 });
    expect(painScore).toMatchObject({ mean: 3, worst: 6, outOf: 2 });
  });
});

test('medicines give their doses, or the part of their course within the range', () => {
  const medicine = (id, fields) => validate({ type: 'medicine', id, name: id, ...fields });
  const dose = (time, amount = '2 mg') =>
    validate({ type: 'dose', id: newId(), medicineId: 'a', amount, ...moment(time) });
  const { medicines, days } = march([
    medicine('a', { archived: true }),
    medicine('b', { startDay: '2026-01-10', stopDay: '2026-03-05' }),
    medicine('c', { startDay: '2026-04-01' }),
    medicine('d'),
    ...['02T08:00', '02T12:00', '09T08:00'].map((time) => dose(`2026-03-${time}`)),
    dose('2026-03-20T08:00', '4 mg'),
  ]);
  expect(medicines).toMatchObject([
    { medicine: { id: 'a' }, dose: '2 mg', doses: 3, days: 2, course: null },
    { medicine: { id: 'a' }, dose: '4 mg', doses: 1, days: 1, course: null },
    { medicine: { id: 'b' }, days: 5, course: { from: '2026-03-01', to: '2026-03-05' } },
  ]);
  expect(days.logged).toBe(0);
});

describe('two months', () => {
  async function compare(today, chosen) {
    const { diary } = await testDiary([stool('2020-06-02T08:00', 4, { mucus: true }), stool('2026-03-02T08:00', 4)]);
    return (await diary.read((reader) => compareMonths(reader, today, chosen))).months;
  }
  const shape = (months) => months.map(({ month, days }) => [month, days.inRange]);

  test('are this month so far and the last, and know of details used years before', async () => {
    const months = await compare('2026-03-10');
    expect(shape(months)).toEqual([
      ['2026-03', 10],
      ['2026-02', 28],
    ]);
    expect(months.map(({ signs }) => signs.mucus.status)).toEqual(['none', 'notLogged']);
  });

  test('go back to the last month in use when both would be empty', async () => {
    expect((await compare('2026-04-10'))[0].month).toBe('2026-04');
    expect((await compare('2026-05-10'))[0].month).toBe('2026-03');
  });

  test('can be any two but the same, and never one to come or from before the diary began', async () => {
    const months = async (today, chosen) => (await compare(today, chosen)).map(({ month }) => month);
    expect(await months('2026-03-10', { month: '2020-06', against: '2026-02' })).toEqual(['2020-06', '2026-02']);
    expect(await months('2026-03-10', { month: '2020-07', against: '2026-05' })).toEqual(['2020-07', '2020-06']);
    expect(await months('2026-03-10', { month: '2020-06', against: '2020-06' })).toEqual(['2020-06', '2020-07']);
    expect(await months('2026-03-10', { against: '2020-05' })).toEqual(['2026-03', '2026-02']);
    expect(await months('2020-06-20', {})).toEqual(['2020-06']);
  });
});
