import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { validate } from '../../src/diary/records/types';
import { setting } from '../../src/diary/records/settings';
import { sliceOf } from '../../src/diary/slice';
import { detailsEverUsed, detailsIn, SCALES, STOOL_DETAILS } from '../../src/figures/details';
import { compareMonths } from '../../src/figures/months';
import { summarise } from '../../src/figures/summary';
import { checkIn, food, gas, moment, newId, stool, testDiary } from '../support/diary';

const march = (records, everUsed) => summarise(sliceOf(records, { from: '2026-03-01', to: '2026-03-31' }), everUsed);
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
    expect(days).toEqual({ inRange: 31, logged: 6, forRates: 4, confirmedEmpty: 1 });
    expect(stools).toMatchObject({ count: 4, perDay: 1, daily: { fewest: 0, median: 0.5, most: 3 } });
  });

  test('a range with nothing logged has no figures, not zeros', () => {
    const { stools, bristol, stress, gas } = march([stool('2026-02-28T23:59', 4)], ['gas']);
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
    const shares = (split) => [split.hard.share, split.normal.share, split.loose.share];
    expect(shares(bristol.bands)).toEqual([0.25, 0.25, 0.5]);
    expect(shares(bristol.clinicalBands)).toEqual([0.25, 0.5, 0.25]);
    expect(bristol.commonest).toBe(5);
  });

  test('an assumed value counts as an event and enters no figure of type or strength', () => {
    const summary = march([
      stool('2026-03-02T08:00', 6),
      stool('2026-03-02T09:00', 4, { assumed: true }),
      stool('2026-03-03T09:00', 4, { assumed: true }),
      gas('2026-03-03T10:00', 3, { assumed: true }),
    ]);
    expect(summary.stools).toMatchObject({ count: 3, assumed: 2, perDay: 1.5 });
    expect(summary.bristol).toMatchObject({ observed: 1, commonest: 6, normalDays: { count: 0, outOf: 1 } });
    expect(summary.gas).toMatchObject({ count: 1, meanIntensity: null, byIntensity: [0, 0, 0] });
  });

  test('a day is normal by its dominant type, with a tie going to the latest', () => {
    const day = (date, ...types) => types.map((type, hour) => stool(`2026-03-${date}T0${hour}:00`, type));
    const { normalDays } = march([
      ...day('02', 6, 4),
      ...day('03', 4, 6),
      ...day('04', 3, 3, 7),
      none('2026-03-05'),
    ]).bristol;
    expect(normalDays).toMatchObject({ count: 2, outOf: 3 });
  });
});

describe('the longest gap', () => {
  const gap = (...records) => march(records).stools.longestGap;
  const [first, later] = [stool('2026-03-02T08:00', 4), stool('2026-03-05T10:00', 4)];

  test('spans confirmed days', () => {
    expect(gap(first, none('2026-03-03'), none('2026-03-04'), later)).toEqual({ hours: 74, atLeast: false });
  });

  test('never spans an unlogged day, and is a lower bound where such days could hide a longer one', () => {
    expect(gap(first, later, stool('2026-03-06T09:00', 4))).toEqual({ hours: 23, atLeast: true });
    const known = [first, none('2026-03-03'), none('2026-03-04'), later];
    expect(gap(...known, stool('2026-03-07T09:00', 4))).toEqual({ hours: 74, atLeast: false });
  });

  test('is a lower bound where it is open at an end', () => {
    expect(gap(first, none('2026-03-03'), later)).toEqual({ hours: 40, atLeast: true });
    expect(gap(none('2026-03-04'), later)).toEqual({ hours: 34, atLeast: true });
    expect(gap(none('2026-03-03'), none('2026-03-04'))).toEqual({ hours: 48, atLeast: true });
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
    expect(march([plain]).details.blood.status).toBe('notRecorded');
    expect(march([plain], ['blood']).details.blood.status).toBe('none');
    expect(march([food('2026-03-02T08:00', 'coffee')], ['blood']).details.blood.status).toBe('notLogged');
    expect(march([plain], ['bloating']).bloating.status).toBe('notLogged');
    expect(march([checkIn('2026-03-02', { bloating: 0 })]).bloating.status).toBe('none');
    expect(march([plain]).gas).toMatchObject({ status: 'notRecorded', perDay: null });
    expect(march([plain], ['gas']).gas).toMatchObject({ status: 'none', perDay: 0 });
  });

  test('what was seen has its count, share, grades and last day', () => {
    const bloody = (time, blood) => stool(time, 4, { blood });
    const summary = march([
      plain,
      bloody('2026-03-04T08:00', 'streaks'),
      bloody('2026-03-04T09:00', 'obvious'),
      bloody('2026-03-09T08:00', 'streaks'),
    ]);
    expect(summary.details.blood).toEqual({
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
      const { stress, painScore } = march([stool('2026-03-02T08:00', 4, { pain: true })], everUsed);
      return [stress.status, painScore.status];
    };
    expect(statuses(['pain'])).toEqual(['notRecorded', 'notRecorded']);
    expect(statuses(['stress', 'painScore'])).toEqual(['notLogged', 'notLogged']);
  });

  test('pain counts from events and from check-ins, once a day', () => {
    const { painDays, painScore } = march([
      stool('2026-03-02T08:00', 4, { pain: true }),
      checkIn('2026-03-02', { pain: 6 }),
      gas('2026-03-03T08:00', 2, { pain: true }),
      checkIn('2026-03-04', { pain: 0 }),
      checkIn('2026-03-05', { period: true }),
    ]);
    expect(painDays).toMatchObject({ count: 2, outOf: 3 });
    expect(painScore).toMatchObject({ mean: 3, worst: 6, outOf: 2 });
  });

  test('the database’s index agrees with the records, after deletions too', async () => {
    const anyRecord = fc.oneof(
      fc
        .constantFrom(...STOOL_DETAILS, 'pain')
        .map((detail) => stool('2016-03-02T08:00', 4, { [detail]: detail === 'blood' ? 'streaks' : true })),
      fc.constantFrom(null, 0).map((stress) => gas('2016-03-02T08:00', 1, { stress })),
      fc
        .tuple(fc.constantFrom(...SCALES, 'period'), fc.nat(1))
        .map(([detail, level]) =>
          checkIn('2016-03-02', { id: newId(), [detail]: detail === 'period' ? level > 0 : level }),
        ),
    );
    const { diary } = await testDiary();
    const agrees = fc.asyncProperty(fc.array(anyRecord), async (records) => {
      await diary.write((writer) => writer.put(records));
      expect((await diary.read(detailsEverUsed)).sort()).toEqual(detailsIn(records).sort());
      await diary.write((writer) => writer.remove(records.map(({ id }) => id)));
    });
    await fc.assert(agrees, { seed: 1, numRuns: 60 });
  });
});

test('medicines give their doses, or the part of their course within the range', () => {
  const medicine = (id, fields) => validate({ type: 'medicine', id, name: id, ...fields });
  const dose = (time) => validate({ type: 'dose', id: newId(), medicineId: 'a', ...moment(time) });
  const { medicines, days } = march([
    medicine('a', { archived: true }),
    medicine('b', { startDay: '2026-01-10', stopDay: '2026-03-05' }),
    medicine('c', { startDay: '2026-04-01' }),
    medicine('d'),
    ...['02T08:00', '02T12:00', '09T08:00'].map((time) => dose(`2026-03-${time}`)),
  ]);
  expect(medicines).toMatchObject([
    { medicine: { id: 'a' }, doses: 3, days: 2, course: null },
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
    expect(months.map(({ details }) => details.mucus.status)).toEqual(['none', 'notLogged']);
  });

  test('go back to the last month in use when both would be empty', async () => {
    expect((await compare('2026-04-10'))[0].month).toBe('2026-04');
    expect((await compare('2026-05-10'))[0].month).toBe('2026-03');
  });

  test('can be any two but the same, and a month to come has no days', async () => {
    expect(shape(await compare('2026-03-10', { month: '2020-06', against: '2026-05' }))).toEqual([
      ['2020-06', 30],
      ['2026-05', 0],
    ]);
    expect((await compare('2026-03-10', { month: '2020-06', against: '2020-06' }))[1].month).toBe('2020-05');
  });
});
