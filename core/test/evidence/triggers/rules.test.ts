import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyze, foodDetail } from '../../../src/evidence/triggers/analyze';
import { fingerprintOf } from '../../../src/evidence/triggers/fingerprint';
import { leftOutRuns, setLeftOut } from '../../../src/evidence/triggers/leftOut';
import { findingSentence, unratedSentence } from '../../../src/evidence/triggers/messages';
import { foodTestDay } from '../../../src/diary/records/foodTest';
import { validate } from '../../../src/diary/records/types';
import { setting } from '../../../src/diary/records/settings';
import { finish } from '../../../src/job';
import { clockText } from '../../../src/time/moment';
import { allDone, lactoseTest, ordinary, stoolsOf, upsetBy } from '../foodTests/fixtures';
import { checkIn, food, gas, moment, stool, testDiary } from '../../support/diary';
import { analysisOf, day, diaryOf, rowFor, sliceFor } from './diaries';

/** The food on 20 days, with `loose` loose stools after it; then 6 days of normal stools without it. */
const foodThenNone = (chipId, loose = 6) =>
  diaryOf(26, (at, _, index) =>
    index < 20 ? [food(at('08:00'), chipId), index < loose && stool(at('11:00'), 6)] : stool(at('11:00'), 4),
  );

test('nothing is listed before 14 logged days', () => {
  const diary = (days) => diaryOf(days, (at, _, i) => [i % 2 && food(at('08:00'), 'coffee'), stool(at('09:00'), 4)]);
  expect(analysisOf([])).toMatchObject({ loggedDays: 0, triggers: [] });
  expect(analysisOf(diary(13))).toMatchObject({ loggedDays: 13, triggers: [], unrated: [] });
  expect(analysisOf(diary(14)).triggers).toHaveLength(1);
});

test('the score is the share of abnormal entries with the food minus the share without', () => {
  const records = [
    ...foodThenNone('lactose'),
    stool(`${day(7)}T12:00`, 4, { pain: true }),
    gas(`${day(8)}T12:00`, 2),
    gas(`${day(21)}T12:00`, 3),
    stool(`${day(22)}T12:00`, 2),
  ];
  expect(rowFor(records, 'lactose')).toMatchObject({ score: 7 / 8 - 2 / 8, eventsWith: 8, eventsWithout: 8 });
});

test('a food short of five entries is unrated, and says how many more it needs', () => {
  const row = rowFor(foodThenNone('lactose', 2), 'lactose');
  expect(row).toMatchObject({ reason: 'fewWith', eventsWith: 2 });
  expect(unratedSentence(row)).toBe('Needs 3 more entries after eating it.');
});

test('a food active at every entry is unrated', () => {
  const records = diaryOf(20, (at) => [food(at('07:00'), 'coffee'), stool(at('08:00'), 6)]);
  expect(rowFor(records, 'coffee')).toMatchObject({ reason: 'fewWithout', eventsWithout: 0 });
});

test.each([14, 20, 40, 200])(
  'a food eaten on all %i mornings before a loose stool is neither blamed nor excused',
  (days) => {
    const records = diaryOf(days, (at) => [food(at('08:00'), 'lactose'), stool(at('11:00'), 6), stool(at('20:00'), 4)]);
    expect(findingSentence(rowFor(records, 'lactose'))).toBe('Cannot be judged yet.');
  },
);

test('a type that a shortcut assumed enters no score', () => {
  const assumed = diaryOf(20, (at) => stool(at('12:00'), 4, { assumed: true }));
  expect(rowFor([...foodThenNone('lactose'), ...assumed], 'lactose')).toMatchObject({ score: 1, eventsWith: 6 });
});

test('gas with no intensity, as imports bring it, is not taken for the mildest', () => {
  // One episode a day at 11:00, whose intensity was given only on the days with milk.
  const records = diaryOf(90, (at, random) =>
    random.chance(0.4) ? [food(at('08:00'), 'lactose'), gas(at('11:00'), 1)] : gas(at('11:00'), null),
  );
  expect(rowFor(records, 'lactose').evidence).toBeOneOf(['unclear', 'unlikely']);
});

describe('the portions of a food test', () => {
  const planned = lactoseTest({ startDay: day(0) });
  const records = [planned, ...stoolsOf(planned, upsetBy({ bristol: 6 }))];
  const timesOf = (more) =>
    finish(foodDetail(sliceFor([...records, ...more]), 'lactose', null)).occasions.map(clockText);

  test('count as eaten on the days marked done, so that the list agrees with the test', () => {
    expect(rowFor([...records, ...allDone(planned)], 'lactose')).toMatchObject({ evidence: 'likely', eventsWith: 42 });
  });

  test('and its verdict outweigh the rest of the diary, either way', () => {
    const later = (bristol) =>
      diaryOf(250, (at, random, index) => {
        const eaten = random.chance(0.4);
        const stools = ['11:00', '15:00'].map((clock) =>
          stool(at(clock), (eaten && bristol) || random.pick([2, 3, 4, 5, 6])),
        );
        return index > 30 && [eaten && food(at('08:00'), 'lactose'), stools];
      });
    const slight = stoolsOf(planned, ({ afterFood, hour }) => ({ bristol: afterFood && hour === 11 ? 5 : 4 }));
    const confirmed = rowFor([planned, ...slight, ...allDone(planned), ...later(null)], 'lactose');
    expect(confirmed).toMatchObject({
      evidence: 'likely',
      doubt: { kind: 'testConfirmed' },
      link: [{ change: 'looser' }],
    });
    const cleared = rowFor([planned, ...stoolsOf(planned, ordinary), ...allDone(planned), ...later(7)], 'lactose');
    expect(cleared).toMatchObject({ evidence: 'possible', doubt: { kind: 'testCleared' } });
  });

  test('are not assumed on a day without the food, not done, or on which the user logged it', () => {
    const [eat, avoid, slipped, logged] = [0, 1, 3, 5].map(day);
    const answers = [eat, avoid, slipped, logged].map((each) => foodTestDay(planned.id, each, each !== slipped));
    expect(timesOf([...answers, food(`${logged}T19:00`, 'lactose')])).toEqual([
      `${logged}T19:00`,
      `${eat}T13:00`,
      `${eat}T08:00`,
    ]);
  });

  test('follow a merged chip, and the clock where the user was', () => {
    const milk = validate({ type: 'chip', id: 'milk', label: 'milk', mergedInto: 'lactose' });
    const abroad = [milk, { ...planned, chipId: 'milk' }, foodTestDay(planned.id, day(0), true)];
    const slice = sliceFor([...abroad, stool(`${day(0)}T09:00+09:00`, 4)]);
    const { occasions } = finish(foodDetail(slice, 'lactose', null));
    expect(occasions.at(-1)).toMatchObject({ ...moment(`${day(0)}T08:00+09:00`), events: [{ bristol: 4 }] });
  });
});

test('with coeliac disease gluten is never rated, and its exposures are listed with what followed', () => {
  const records = [...foodThenNone('gluten'), setting('diagnoses', ['coeliac'])];
  expect(analysisOf(records)).toMatchObject({ triggers: [], unrated: [{ foodId: 'gluten', reason: 'coeliac' }] });
  const { occasions } = finish(foodDetail(sliceFor(records), 'gluten', null));
  expect(occasions).toHaveLength(20);
  expect(occasions.at(-1)).toMatchObject({ day: day(0), events: [{ bristol: 6 }] });
});

test('days left out count for nothing, keep their check-ins, and can be put back', async () => {
  const { diary } = await testDiary([...foodThenNone('lactose', 8), checkIn(day(1), { pain: 7 })]);
  const slice = () => diary.read((reader) => reader.slice({ from: day(0), to: day(30) }));
  const analysis = async () => finish(analyze(await slice()));
  const ill = { from: day(0), to: day(2) };

  await diary.write((writer) => setLeftOut(writer, ill, 'illness'));
  expect(await analysis()).toMatchObject({
    loggedDays: 23,
    leftOutDays: 3,
    leftOutLoggedDays: 3,
    triggers: [{ eventsWith: 5 }],
  });
  expect(leftOutRuns((await slice()).checkIns)).toEqual([{ ...ill, reason: 'illness' }]);

  await diary.write((writer) => setLeftOut(writer, ill, null));
  expect(await analysis()).toMatchObject({ loggedDays: 26, triggers: [{ eventsWith: 8 }] });
  expect((await slice()).checkIns).toMatchObject([{ day: day(1), pain: 7 }]);
});

test('the fingerprint changes with an edit, a deletion, a diagnosis and a test day, and not with a local value', async () => {
  const [first, second] = [stool(`${day(0)}T08:00`, 4), stool(`${day(1)}T08:00`, 4)];
  const { diary } = await testDiary([first, second]);
  const seen = new Set();
  const after = async (work) => {
    await diary.write(work);
    return seen.add(await diary.read((reader) => fingerprintOf(reader, { from: day(0), to: day(9) }))).size;
  };
  expect(await after((writer) => writer.put([]))).toBe(1);
  expect(await after((writer) => writer.setLocal('other', 1))).toBe(1);
  expect(await after((writer) => writer.put([{ ...first, bristol: 6 }]))).toBe(2);
  expect(await after((writer) => writer.remove([second.id]))).toBe(3);
  expect(await after((writer) => writer.put([setting('diagnoses', ['coeliac'])]))).toBe(4);
  expect(await after((writer) => writer.put([foodTestDay('test', day(2), true)]))).toBe(5);
});

test('any diary gives a result of finite numbers, with progress that only moves forward', () => {
  const time = fc
    .tuple(fc.nat(24), fc.nat(23), fc.constantFrom('+00:00', '+00:00', '-11:00', '+13:45'))
    .map(([index, hour, zone]) => `${day(index)}T${String(hour).padStart(2, '0')}:00${zone}`);
  const chipId = fc.constantFrom('gluten', 'coffee');
  const flag = fc.boolean();
  const record = fc.oneof(
    fc.tuple(time, fc.integer({ min: 1, max: 7 }), fc.record({ pain: flag, assumed: flag })).map((a) => stool(...a)),
    fc.tuple(time, fc.constant(3), fc.record({ stress: fc.nat(4), ticked: fc.array(chipId) })).map((a) => gas(...a)),
    fc.tuple(time, chipId, fc.constant(24), fc.record({ recalled: flag, approximate: flag })).map((a) => food(...a)),
    fc.tuple(fc.nat(24).map(day), fc.record({ pain: fc.nat(10), noStool: flag })).map((a) => checkIn(...a)),
  );
  const property = fc.property(fc.array(record, { minLength: 20, maxLength: 120, size: 'max' }), (records) => {
    const job = analyze(sliceFor(records));
    const progress = [];
    let step = job.next();
    for (; !step.done; step = job.next()) progress.push(step.value);
    expect(progress.every((value, i) => value <= 1 && value >= (progress[i - 1] ?? 0) - 1e-9)).toBe(true);
    expect(JSON.parse(JSON.stringify(step.value))).toEqual(step.value);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
