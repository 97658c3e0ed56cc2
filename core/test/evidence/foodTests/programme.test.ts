import { describe, expect, test } from 'vitest';
import { GROUPS } from '../../../src/diary/records/programme';
import { validate } from '../../../src/diary/records/types';
import { profileOf, sliceOf } from '../../../src/diary/slice';
import { startTest } from '../../../src/evidence/foodTests/actions';
import { logPortion, startProgramme, stopChallenge } from '../../../src/evidence/foodTests/programme/actions';
import { taskOn } from '../../../src/evidence/foodTests/programme/challenge';
import { openProgramme, phaseOf } from '../../../src/evidence/foodTests/programme/course';
import { drawChallenge, orderOf, stillToTry } from '../../../src/evidence/foodTests/programme/design';
import { componentOf, foodsFor, portionWords } from '../../../src/evidence/foodTests/programme/foods';
import { hintsFor } from '../../../src/evidence/foodTests/programme/hints';
import { resultsOf } from '../../../src/evidence/foodTests/programme/results';
import { analyze } from '../../../src/evidence/triggers/analyze';
import * as catalogue from '../../../src/food/knowledge';
import { finish } from '../../../src/job';
import { seededRandom } from '../../../src/random';
import { daysIn } from '../../../src/time/day';
import { testDiary } from '../../support/diary';
import { allDone, lactoseTest, ordinary, stoolsOf, upsetBy } from './fixtures';
import { challengeOf, gutOf, programmeOf } from './programmeFixtures';

const upTo = (records, to) => sliceOf(records, { from: '2026-11-01', to });
const tableOf = (records, to = '2027-02-17') =>
  Object.fromEntries(finish(resultsOf(upTo(records, to), catalogue)).table.map((result) => [result.group, result]));
const checkIn = (day, fields) => validate({ type: 'checkIn', id: `checkIn:${day}`, day, ...fields });
const coeliac = validate({ type: 'setting', id: 'setting:diagnoses', key: 'diagnoses', value: ['coeliac'] });

describe('the course', () => {
  test('runs through its phases, and ends by itself when it is left alone', () => {
    const programme = programmeOf();
    const profile = profileOf([programme]);
    const phases = ['2027-01-06', '2027-01-07', '2027-01-20', '2027-01-21'].map((day) =>
      phaseOf(programme, profile, day),
    );
    expect(phases).toEqual(['baseline', 'restriction', 'restriction', 'review']);
    expect(openProgramme(profile, '2027-02-16')).toBeDefined();
    expect(openProgramme(profile, '2027-02-17')).toBeUndefined();
    expect(openProgramme(profileOf([programme, ...challengeOf('lactose', '2027-02-10')]), '2027-02-17')).toBeDefined();
  });

  test('where two devices each began one, both follow the later', () => {
    const both = [programmeOf(), programmeOf({ id: 'later', madeDay: '2027-01-08', startDay: '2027-01-09' })];
    for (const records of [both, both.toReversed()])
      expect(openProgramme(profileOf(records), '2027-01-10').id).toBe('later');
  });

  test('a rising portion waits for a missed day, an illness or a period, and drawn days stay put', () => {
    const task = ([challenge, ...more], day, ...others) => taskOn(day, challenge, upTo([...more, ...others], day));
    const begun = challengeOf('wheat', '2027-01-21', { eaten: 1 });
    expect(task(begun, '2027-01-21')).toMatchObject({ kind: 'eat', isDone: true });
    expect(task(begun, '2027-01-23')).toMatchObject({ portion: { size: 2 }, isDone: false });
    expect(task(begun, '2027-01-22', checkIn('2027-01-22', { leftOut: 'illness' })).kind).toBe('paused');
    expect(task(begun, '2027-01-23', checkIn('2027-01-22', { period: true, periodEdge: 'start' })).kind).toBe('paused');
    const blood = validate({
      type: 'event',
      id: 'blood',
      kind: 'blood',
      at: Date.parse('2027-01-21T15:00Z'),
      offset: 0,
    });
    expect(task(begun, '2027-01-23', blood)).toEqual({ kind: 'paused', pause: 'blood' });
    expect(task(begun, '2027-01-22', coeliac).kind).toBe('over');
    expect(task(challengeOf('wheat', '2027-01-21'), '2027-01-25')).toEqual({ kind: 'rest', until: '2027-01-26' });

    const drawn = challengeOf('wheat', '2027-01-21', { portions: '303003', eaten: 0 });
    const kinds = daysIn({ from: '2027-01-21', to: '2027-01-27' }).map((day) => task(drawn, day).kind);
    expect(kinds).toEqual(['eat', 'without', 'eat', 'without', 'without', 'eat', 'over']);
  });

  test('it never starts beside a food test, a portion is logged once, and a stop can be taken back', async () => {
    const { startDay, weeks, groups } = programmeOf();
    const tested = (await testDiary([lactoseTest()])).diary;
    expect(await tested.write((writer) => startProgramme(writer, { startDay, weeks, groups }, '2027-01-10'))).toBe(
      false,
    );

    const [day, [challenge]] = ['2027-01-21', challengeOf('gos', '2027-01-21')];
    const { diary } = await testDiary([programmeOf(), challenge]);
    const read = () => diary.read((reader) => reader.slice({ from: day, to: day }));
    expect(await diary.write((writer) => startTest(writer, lactoseTest({ startDay: day }), day))).toBe(false);
    const at = Date.parse(`${day}T09:00Z`);
    for (const time of [at, at + 60_000])
      await diary.write((writer) => logPortion(writer, challenge, { place: 0, size: 1 }, { at: time, offset: 0 }));
    expect((await read()).meals).toMatchObject([{ words: '½ cup of chickpeas', at }]);

    const undo = await diary.write((writer) => stopChallenge(writer, challenge, day, 'illness'));
    expect(await read()).toMatchObject({ challenges: [{ stoppedDay: day }], checkIns: [{ leftOut: 'illness' }] });
    await diary.write(undo);
    expect(await read()).toMatchObject({ challenges: [{ stoppedDay: null }], checkIns: [] });
  });

  test('a repeat has the food on half of its days, in differing orders', () => {
    const { unit } = seededRandom(1);
    const wanted = { group: 'gos', food: 'lentils', need: 2 };
    const orders = Array.from({ length: 40 }, () => drawChallenge(programmeOf(), wanted, '2027-01-21', unit).portions);
    for (const order of orders) expect(order.replaceAll('0', '')).toBe('2'.repeat(order.length / 2));
    expect(new Set(orders).size).toBeGreaterThan(4);
  });

  test('what is missed comes first, and what the diary suspects last', () => {
    const rated = [
      { foodId: 'fructans', chance: 0.8 },
      { foodId: 'gos', chance: 0.01 },
    ];
    expect(orderOf(['lactose', 'gos', 'onion', 'garlic'], ['garlic'], rated)).toEqual([
      'garlic',
      'gos',
      'lactose',
      'onion',
    ]);
  });

  test('each portion is read as a meal with its own group and no other', () => {
    const read = catalogue.mealReader();
    const fodmaps = GROUPS.map(componentOf);
    for (const group of GROUPS)
      for (const words of foodsFor(group, false).flatMap((food) => [1, 2, 3].map((size) => portionWords(food, size)))) {
        const { components, unknown } = read(words);
        const held = components
          .filter(({ id, level }) => fodmaps.includes(id) && level === 'enough')
          .map(({ id }) => id);
        expect([words, unknown, held.filter((id) => id !== componentOf(group))]).toEqual([words, [], []]);
        expect(components.map(({ id }) => id)).toContain(componentOf(group));
      }
  });
});

describe('the results', () => {
  const challenges = [
    programmeOf(),
    ...challengeOf('lactose', '2027-01-21'),
    ...challengeOf('fructose', '2027-01-27'),
    ...challengeOf('sorbitol', '2027-02-02'),
  ];
  const repeat = challengeOf('sorbitol', '2027-02-08', { portions: '300303' });
  const BAD = ['2027-01-21', '2027-01-22', '2027-01-23', '2027-02-04', '2027-02-08', '2027-02-11', '2027-02-13'];
  const gut = (bad = BAD) => gutOf('2026-12-20', '2027-02-17', (day) => bad.includes(day));

  test('a plain diary gives the plain table, which the trigger list follows', () => {
    const milk = daysIn({ from: '2026-12-20', to: '2027-01-05' })
      .filter((_, index) => index % 2)
      .map((day) => validate({ type: 'meal', id: day, words: 'milk', at: Date.parse(`${day}T09:00Z`), offset: 0 }));
    const records = [...challenges, ...repeat, ...gut(), ...milk];
    expect(tableOf(records)).toMatchObject({
      lactose: { answer: 'troublesome', need: null },
      fructose: { answer: 'fine', need: null },
      sorbitol: { answer: 'upTo', size: 2, need: null },
      wheat: { answer: 'untested', need: 'rising' },
    });
    const { triggers } = finish(analyze(upTo(records, '2027-02-17'), catalogue));
    expect(triggers.find(({ foodId }) => foodId === 'lactose')).toMatchObject({
      evidence: 'likely',
      doubt: { kind: 'challengeFailed' },
    });
  });

  test('a food that passed its challenge is no suspect unless a count elsewhere shows a link', () => {
    const isBad = (day) =>
      day < '2027-01-07' ? Number(day.slice(-2)) % 4 > 0 : ['2027-01-22', '2027-01-23'].includes(day);
    const records = [
      programmeOf(),
      ...challengeOf('lactose', '2027-01-21'),
      ...challengeOf('fructose', '2027-01-29'),
      ...gutOf('2026-12-05', '2027-01-06', isBad),
      ...gutOf('2027-01-07', '2027-01-13'),
      ...gutOf('2027-01-14', '2027-02-05', isBad),
    ];
    expect(tableOf(records, '2027-02-06').fructose.answer).toBe('fine');
    const { triggers } = finish(analyze(upTo(records, '2027-02-06'), catalogue));
    expect(triggers.filter(({ evidence }) => ['likely', 'possible'].includes(evidence))).toMatchObject([
      { foodId: 'lactose' },
    ]);
  });

  test('one bad day is only a doubt in someone who often has them', () => {
    const bad = ['2027-01-11', '2027-01-14', '2027-01-18', '2027-01-26', '2027-02-01', '2027-02-04'];
    expect(tableOf([...challenges, ...gut(bad)]).sorbitol).toMatchObject({ answer: 'unsettled', need: 3 });
  });

  test('nothing is called fine without entries, after a stop for symptoms, or beside blood', () => {
    expect(tableOf(challenges).fructose).toMatchObject({ answer: 'unsettled', doubt: 'fewEntries', need: 3 });

    const stop = { eaten: 2, stoppedDay: '2027-01-22', stopReason: 'symptoms' };
    const stopped = tableOf([programmeOf(), ...challengeOf('lactose', '2027-01-21', stop), ...gut([])]);
    expect(stopped.lactose).toMatchObject({ answer: 'unsettled', doubt: 'symptoms', need: 2 });
    expect(stillToTry(Object.values(stopped)).at(-1).group).toBe('lactose');

    const blood = validate({
      type: 'event',
      id: 'blood',
      kind: 'blood',
      at: Date.parse('2027-01-28T15:00Z'),
      offset: 0,
    });
    expect(tableOf([...challenges, ...gut(), blood]).fructose).toMatchObject({ doubt: 'blood', need: null });
  });

  test('a slip or an illness is not blamed on the food, which is tried again', () => {
    const slip = challengeOf('lactose', '2027-01-21', { eaten: 2, stoppedDay: '2027-01-22', stopReason: 'slip' });
    const { lactose } = tableOf([programmeOf(), ...slip, ...gut(['2027-01-22', '2027-01-23'])]);
    expect(lactose).toMatchObject({ answer: 'unsettled', doubt: 'interrupted', need: 'rising' });

    const ill = gut().map((record) => (record.day === '2027-02-04' ? { ...record, leftOut: 'illness' } : record));
    expect(tableOf([...challenges, ...ill]).sorbitol).toMatchObject({ answer: 'unsettled', need: 3 });
  });

  test('a food test that found the opposite leaves the group unsettled, and wheat is dropped in coeliac disease', () => {
    const planned = lactoseTest({ startDay: '2026-11-10' });
    const tested = [planned, ...allDone(planned), ...stoolsOf(planned, upsetBy({ bristol: 7, pain: true }))];
    const table = tableOf([...challenges, ...gut([]), ...tested, coeliac]);
    expect(table.lactose).toMatchObject({ answer: 'unsettled', doubt: 'foodTest' });
    expect(table.wheat).toBeUndefined();
    expect(tableOf([...challenges, ...gut([]), planned, ...stoolsOf(planned, ordinary)]).lactose.answer).toBe('fine');
  });

  test('a typed meal is told of swaps during the programme, and of the results after it', () => {
    const hints = (words, standing) =>
      hintsFor(catalogue.mealReader()(words), { restricted: [], table: [], ...standing }, catalogue);
    expect(hints('rice with onion', { restricted: GROUPS })).toEqual([
      'Onion: high in fructans. Possible swaps: chives and spring onion.',
    ]);
    expect(hints('rice with onion')).toEqual([]);
    expect(hints('rice with onion', { isAsked: true })).toHaveLength(1);
    expect(hints('bread', { restricted: GROUPS, isCoeliac: true }).join()).not.toContain('oats');
    const table = Object.values(tableOf([...challenges, ...repeat, ...gut()]));
    expect(hints('honey, avocado and onion', { table }).toSorted()).toEqual([
      expect.stringMatching(/^Avocado: sorbitol, fine in your challenge up to half an avocado/),
      'Honey: fructose, fine in your challenge.',
    ]);
  });
});
