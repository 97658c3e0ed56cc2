import { expect, test } from 'vitest';
import { grade } from '../../../../bench/triggers/grade';
import { listOf, toSlice } from '../../../../bench/triggers/records';
import { MAIN } from '../../../../bench/triggers/scenarios';
import { circumstancesOf, FACTORS } from '../../../src/evidence/circumstances';
import { plainness } from '../../../src/evidence/counts/compare';
import { heldOut } from '../../../src/evidence/counts/heldOut';
import { comparisonOf } from '../../../src/evidence/counts/link';
import { DELAYS } from '../../../src/evidence/model/delays';
import { readSigns } from '../../../src/evidence/signs/read';
import { sumOf } from '../../../src/evidence/stats/vectors';
import { studyOf } from '../../../src/evidence/study';
import { foodStudyOf } from '../../../src/evidence/triggers/entries';
import { sidesOf } from '../../../src/evidence/triggers/suspects';
import { foodDetail } from '../../../src/evidence/triggers/analyze';
import { findingSentence, linkWords, nextStepSentence } from '../../../src/evidence/triggers/messages';
import { changeWords } from '../../../src/evidence/signs/words';
import { validate } from '../../../src/diary/records/types';
import { finish } from '../../../src/job';
import { shareOf } from '../../../src/evidence/stats/proportions';
import { checkIn, food, gas, moment, newId, stool } from '../../support/diary';
import { analysisOf, day, diaryOf, nameOf, rowFor, sliceFor } from './diaries';

const form = (random, shift = 0) => Math.min(7, Math.max(1, Math.round(3.7 + shift + 0.8 * random.normal())));

/** Lactose at noon on some days, and a looser stool four hours later. `more` adds to each day. */
const lactoseDiary = (more = () => []) =>
  diaryOf(70, (at, random) => {
    const eaten = random.chance(0.4);
    const stools = [stool(at('08:00'), form(random)), stool(at('16:00'), form(random, eaten ? 2 : 0))];
    return [eaten && food(at('12:00'), 'lactose'), stools, more(at, random, eaten)];
  });

/** An innocent food that the plain score accuses. */
function expectAcquitted(records, chipId) {
  const { score, evidence } = rowFor(records, chipId);
  expect(score).toBeGreaterThan(0.15);
  expect(['unclear', 'unlikely']).toContain(evidence);
}

test('a trigger is found, with what it does, when and how often', () => {
  const records = lactoseDiary();
  const row = rowFor(records, 'lactose');
  expect(findingSentence(row)).toMatch(/^Likely linked to looser stools\. This shows about 3 to 5 hours later\.$/);
  const { steps, usual } = finish(foodDetail(sliceFor(records), 'lactose', row.link)).course;
  expect(shareOf(steps.find(({ from }) => from === 4))).toBeGreaterThan(2 * shareOf(usual));
});

test('a reaction on the next day is found, after the digestion hours have ended', () => {
  let drank = false;
  const records = diaryOf(70, (at, random) => {
    const morning = stool(at('10:00'), form(random, drank ? 2 : 0));
    drank = random.chance(0.35);
    return [morning, drank && food(at('20:00'), 'alcohol', 12), stool(at('22:00'), form(random))];
  });
  const { evidence, link, score } = rowFor(records, 'alcohol');
  expect(score).toBeLessThan(0);
  expect(evidence).toBe('likely');
  expect(link[0].delay.to).toBeGreaterThan(14);
});

test.each([
  ['harder', (at, random, eaten) => stool(at('18:00'), form(random, eaten ? -2 : 0))],
  [
    'strongerGas',
    (at, random, eaten) => random.chance(eaten ? 0.9 : 0.2) && gas(at('18:00'), eaten ? random.pick([2, 3]) : 1),
  ],
  ['stoolPain', (at, random, eaten) => stool(at('18:00'), form(random), { pain: random.chance(eaten ? 0.8 : 0.1) })],
  ['bloating', (_, random, eaten, i) => checkIn(day(i), { bloating: random.pick(eaten ? [2, 3] : [0, 1, 2]) })],
])('a food that brings only %s is found', (change, react) => {
  const records = diaryOf(80, (at, random, i) => {
    const eaten = random.chance(0.4);
    return [stool(at('11:00'), form(random)), eaten && food(at('10:00'), 'fodmaps', 12), react(at, random, eaten, i)];
  });
  const { evidence, link } = rowFor(records, 'fodmaps');
  expect([evidence, linkWords(link)]).toEqual(['likely', changeWords([change])]);
});

test('a food that keeps a trigger company is not blamed', () => {
  const sugar = (at, random, eaten) => random.chance(eaten ? 0.7 : 0.15) && food(at('12:00'), 'sugar');
  expectAcquitted(lactoseDiary(sugar), 'sugar');
});

test('two foods always eaten together are both in doubt, and the way to tell them apart is given', () => {
  const { triggers } = analysisOf(lactoseDiary((at, _, eaten) => eaten && food(at('12:00'), 'sugar')));
  expect(triggers.map(({ evidence }) => evidence)).toEqual(['possible', 'possible']);
  expect(triggers.map((row) => nextStepSentence(row, nameOf))).toContain('Have sugar without lactose this week.');
});

test('a trigger that stands out from an everyday companion is not called hard to tell apart', () => {
  const row = rowFor(
    lactoseDiary((at) => food(at('12:00'), 'sugar')),
    'lactose',
  );
  expect(row).toMatchObject({ evidence: 'likely', doubt: null });
});

test('no next step asks for alcohol', () => {
  const alcohol = { foodId: 'beer', parts: ['alcohol'], sources: [], evidence: 'possible' };
  expect(nextStepSentence({ ...alcohol, doubt: { kind: 'eatenTogether', other: 'fried' } }, nameOf)).toBe(
    'Have the same meals without alcohol a few times.',
  );
  expect(nextStepSentence({ ...alcohol, doubt: null }, nameOf)).toBe('A few weeks without it would teach most.');
});

test('a stool with no clock time may have followed any meal of its day, and gives no hours', () => {
  const untimed = diaryOf(60, (at, random) => {
    const eaten = random.chance(0.4);
    const bristol = (eaten ? 5 : 3) + Math.floor(3 * random.unit());
    return [eaten && food(at('13:00'), 'coffee'), stool(at('12:00'), bristol, { untimed: true })];
  });
  const row = rowFor(untimed, 'coffee');
  expect(row).toMatchObject({
    evidence: 'likely',
    link: [{ change: 'looser', delay: { unit: 'days', from: 0, to: 0 } }],
  });
  const { course, occasions } = finish(foodDetail(sliceFor(untimed), 'coffee', row.link));
  expect(course.unit).toBe('days');
  expect(occasions.every(({ events }) => events.length === 1)).toBe(true);
});

test('morning coffee is not blamed for loose mornings', () => {
  const records = diaryOf(70, (at, random) => [
    random.chance(0.9) && food(at('07:00'), 'coffee', 6),
    stool(at('08:00'), form(random, 1.5)),
    stool(at('19:00'), form(random)),
  ]);
  expectAcquitted(records, 'coffee');
});

test('what is eaten during a flare is not blamed for it', () => {
  const records = diaryOf(70, (at, random, index) => {
    const flare = index % 35 < 12;
    const stools = ['08:00', '16:00'].map((clock) => stool(at(clock), form(random, flare ? 2 : 0)));
    return [random.chance(flare ? 0.7 : 0.2) && food(at('12:00'), 'gluten', 24), stools];
  });
  expectAcquitted(records, 'gluten');
});

test('stress is blamed instead of the food that comes with it', () => {
  const records = diaryOf(70, (at, random) => {
    const stress = random.pick([0, 1, 2, 3, 4]);
    const stools = ['09:00', '16:00'].map((clock) => stool(at(clock), form(random, 0.7 * stress - 0.7), { stress }));
    return [random.chance(stress / 5) && food(at('12:00'), 'sugar'), stools];
  });
  expectAcquitted(records, 'sugar');
  expect(analysisOf(records).factors).toMatchObject([{ id: 'stress', evidence: 'likely' }]);
});

test('a medicine is allowed for, and never listed', () => {
  const records = diaryOf(70, (at, random) => {
    const taken = random.chance(0.4);
    return [
      taken && validate({ type: 'dose', id: newId(), medicineId: 'senna', ...moment(at('12:00')) }),
      random.chance(taken ? 0.8 : 0.1) && food(at('12:00'), 'sugar'),
      [stool(at('08:00'), form(random)), stool(at('16:00'), form(random, taken ? 2 : 0))],
    ];
  }).concat(validate({ type: 'medicine', id: 'senna', name: 'Senna' }));
  expectAcquitted(records, 'sugar');
  expect(analysisOf(records).triggers).toHaveLength(1);
});

test('a taper of eight steps leaves room to allow for a second medicine', () => {
  const course = (id, from, to, follows = null) =>
    validate({ type: 'medicine', id, name: id, startDay: day(from), stopDay: day(to), follows });
  const taper = Array.from({ length: 8 }, (_, step) => course(`a${step}`, 7 * step, 7 * step + 6, step ? 'a0' : null));
  const study = studyOf(sliceFor([...diaryOf(70, (at) => stool(at('08:00'), 4)), ...taper, course('z', 60, 63)]));
  const points = study.days.map((_, index) => ({ day: index }));
  const spans = circumstancesOf(study)({ points })
    .slice(FACTORS.length + 1)
    .map(([{ places }]) => [study.days[places[0]].day, places.length]);
  expect(spans).toHaveLength(5);
  expect(spans.slice(0, 3)).toEqual([
    [day(0), 56],
    [day(60), 4],
    [day(7), 7],
  ]);
});

test('a food remembered only after bad stools is not blamed', () => {
  const records = diaryOf(70, (at, random) => {
    const bristol = form(random, 0.6);
    const logged = random.chance(0.3);
    return [
      logged && food(at('12:00'), 'fried'),
      !logged && bristol > 4 && food(at('16:00'), 'fried', 8, { recalled: true, approximate: true }),
      [stool(at('08:00'), form(random, 0.6)), stool(at('16:00'), bristol)],
    ];
  });
  expectAcquitted(records, 'fried');
});

test('one bad morning after a rare food is not enough', () => {
  const records = diaryOf(60, (at, random, index) => [
    stool(at('09:00'), form(random)),
    index % 20 === 10 && food(at('06:00'), 'spicy', 12),
    index === 30 && ['10:00', '10:30', '11:00', '12:00'].map((clock) => stool(at(clock), 7, { pain: true })),
  ]);
  expect(rowFor(records, 'spicy')).toMatchObject({ doubt: { kind: 'fewTimes', times: 3 } });
  expect(rowFor(records, 'spicy').evidence).not.toBe('likely');
});

test('a food eaten every day is not cleared, as there is nothing to compare', () => {
  const records = diaryOf(70, (at, random) => [
    food(at('07:00'), 'coffee', 6),
    [stool(at('08:00'), form(random, 2)), stool(at('19:00'), form(random))],
  ]);
  expect(rowFor(records, 'coffee')).toMatchObject({ evidence: 'unclear', doubt: { kind: 'eatenDaily' } });
});

test('a food that does nothing is cleared, given enough days', () => {
  const records = diaryOf(200, (at, random) => [
    random.chance(0.5) && food(at('07:00'), 'coffee', 6),
    stool(at('08:00'), form(random), { pain: random.chance(0.2) }),
    random.chance(0.6) && gas(at('09:00'), random.pick([1, 2, 3])),
  ]);
  expect(rowFor(records, 'coffee').evidence).toBe('unlikely');
});

test('among too many foods for the full model, the trigger still leads and most of the rest are cleared', () => {
  const records = diaryOf(300, (at, random) => {
    const eaten = Array.from({ length: 30 }, (_, index) => index).filter(() => random.chance(0.15));
    return [
      eaten.map((index) => food(at(random.pick(['08:00', '12:00'])), `food ${index}`)),
      [stool(at('09:00'), form(random)), stool(at('16:00'), form(random, eaten.includes(25) ? 1 : 0))],
      gas(at('14:00'), random.pick([1, 2, 3])),
    ];
  });
  const chips = Array.from({ length: 30 }, (_, index) => `food ${index}`).map((id) =>
    validate({ type: 'chip', id, label: id }),
  );
  const [first, ...rest] = analysisOf([...records, ...chips]).triggers;
  expect(first).toMatchObject({ foodId: 'food 25', evidence: 'likely' });
  const ratings = rest.map(({ evidence }) => evidence);
  expect(ratings).not.toContain('likely');
  expect(ratings.filter((rating) => rating === 'unlikely').length).toBeGreaterThan(14);
});

test('on simulated people, false alarms are rare and the first food is mostly right', { timeout: 120_000 }, () => {
  const results = Array.from({ length: 100 }, (_, seed) => {
    const { triggers, rows } = MAIN['60 days']({ seed, triggerCount: seed % 2 });
    return { triggers, list: listOf(toSlice(rows)) };
  });
  // Looser than the published table, as this sample is small.
  const { falseAlarms, found, topRight } = grade(results);
  expect(falseAlarms).toBeLessThan(9);
  expect(found).toBeGreaterThan(35);
  expect(topRight).toBeGreaterThan(65);
});

test('counts in hours chosen from the other weeks do not flatter a food that does nothing', () => {
  const gaps = Array.from({ length: 40 }, (_, seed) => {
    const write = (at, random) => [
      random.chance(0.4) && food(at('12:00'), 'fodmaps'),
      ['08:00', '13:00', '17:00', '21:00'].map((clock) => stool(at(clock), form(random, 0.5))),
    ];
    const study = finish(foodStudyOf(sliceFor(diaryOf(56, write, seed))));
    const [series] = finish(readSigns(study));
    const sides = sidesOf(study, 'fodmaps');
    const [best] = DELAYS.map(({ hours }) => comparisonOf(series, 'looser', hours, sides)).sort(
      (a, b) => plainness(b) - plainness(a),
    );
    return [best, heldOut(best, series, sides.meals, [3, 24])].map(plainness);
  });
  const [flattered, honest] = [0, 1].map((side) => sumOf(gaps.map((pair) => pair[side])) / gaps.length);
  expect(flattered).toBeGreaterThan(1);
  expect(honest).toBeLessThan(0.3);
});

test('plain food that is eaten through a bloody flare is not suspected of it', () => {
  const records = diaryOf(100, (at, random, index) => {
    const inFlare = index >= 40 && index < 70;
    const hours = Array.from({ length: inFlare ? 5 : 2 }, () => 10 + Math.floor(13 * random.unit()));
    const blood = () => (inFlare && random.chance(0.7) ? 'streaks' : null);
    return [
      random.chance(inFlare ? 0.9 : 0.1) && food(at('12:00'), 'sugar'),
      random.chance(0.5) && food(at('19:00'), 'spicy'),
      hours.map((hour) => stool(at(`${hour}:00`), form(random, inFlare ? 2.8 : 0), { blood: blood() })),
    ];
  });
  expect(rowFor(records, 'sugar').evidence).toMatch(/^un(clear|likely)$/);
});
