import { describe, expect, test } from 'vitest';
import { setting } from '../../src/diary/records/settings';
import { sliceOf } from '../../src/diary/slice';
import { addDays } from '../../src/time/day';
import { readForWarnings, warningRange, warningsFor } from '../../src/figures/warnings/warnings';
import { bloodAlone, checkIn, food, gas, measured, moment, stool, symptom, testDiary } from '../support/diary';

/** Day 0 is 1 June 2026. */
const day = (number) => addDays('2026-06-01', number);
const on = (number, time = '08:00') => `${day(number)}T${time}`;
const IMPORTED = { source: 'import', importId: 'file' };

/** A user who logs, looks at the cards at some time, and puts them away. */
function user(...records) {
  let dismissed = {};
  const warnings = (now) =>
    warningsFor(sliceOf(records, warningRange(now.slice(0, 10), dismissed)), dismissed, moment(now));
  const self = {
    logs: (...more) => void records.push(...more),
    deletes: (...gone) => void (records = records.filter((record) => !gone.includes(record))),
    sees: (now) => warnings(now).map(({ seen }) => seen),
    signs: (now) => self.sees(now).map(({ sign }) => sign),
    dismisses(now) {
      expect(warnings(now)).not.toEqual([]);
      dismissed = Object.assign(dismissed, ...warnings(now).map(({ dismissals }) => dismissals));
      expect(warnings(now)).toEqual([]);
    },
  };
  return self;
}

const NOON = on(0, '12:00');
const bloody = (time, blood = 'streaks', type = 4, fields = {}) => stool(time, type, { blood, ...fields });
const black = (time, fields) => stool(time, 4, { black: true, ...fields });

test('a bad day without a warning sign brings no card', () => {
  const bad = ['01', '02', '03', '04', '05', '06', '07'].map((hour) =>
    stool(on(0, `${hour}:00`), 7, { pain: true, mucus: true }),
  );
  expect(user(...bad).signs(NOON)).toEqual([]);
});

describe('blood', () => {
  test.each([
    ['streaks', 5, 'blood'],
    ['obvious', 1, 'blood'],
    ['ungraded', 4, 'blood'],
    ['streaks', 6, 'bloodyDiarrhoea'],
    ['obvious', 7, 'bloodyDiarrhoea'],
  ])('%s with type %i is %s', (grade, type, sign) => {
    expect(user(bloody(on(0), grade, type)).signs(NOON)).toEqual([sign]);
  });

  test('alone it warns like bloody diarrhoea, and with a stool of no type like any blood', () => {
    expect(user(bloodAlone(on(0))).sees(NOON)).toEqual([{ sign: 'bloodyDiarrhoea', day: day(0), bloodAlone: true }]);
    expect(user(bloody(on(0), 'ungraded', null)).signs(NOON)).toEqual(['blood']);
  });

  test.each([4, 7])('logged by mistake with type %i, put away and deleted, it silences nothing', (type) => {
    const mistake = bloody(on(0), 'obvious', type);
    const me = user(mistake);
    me.dismisses(NOON);
    me.deletes(mistake);
    me.logs(bloody(on(10)));
    expect(me.signs(on(10, '12:00'))).toEqual(['blood']);
  });

  test('corrected after it was put away, it silences only what it now is', () => {
    const entry = bloody(on(0), 'obvious', 7);
    const me = user(entry);
    me.dismisses(NOON);
    Object.assign(entry, { blood: 'streaks', bristol: 4 });
    me.logs(bloody(on(1)));
    expect(me.signs(on(1, '12:00'))).toEqual([]);
    me.logs(bloody(on(2), 'obvious'));
    expect(me.signs(on(2, '12:00'))).toEqual(['blood']);
    me.logs(bloody(on(3), 'streaks', 7));
    expect(me.signs(on(3, '12:00'))).toEqual(['bloodyDiarrhoea']);
  });

  test('a dismissal that version 0.3.1 stored holds while its entry does', () => {
    const [first, second] = [bloody(on(0)), bloody(on(18))];
    const dismissed = { blood: { at: moment(NOON).at, grade: 1, keys: [`${first.id} 1`] } };
    const cards = (...records) => warningsFor(sliceOf(records, warningRange(day(18))), dismissed, second).length;
    expect([cards(first, second), cards(second)]).toEqual([0, 1]);
  });

  test('with an assumed type it warns, but not of diarrhoea', () => {
    expect(user(bloody(on(0), 'streaks', 7, { assumed: true })).signs(NOON)).toEqual(['blood']);
  });

  test.each([
    ['blood', 4, 21],
    ['bloodyDiarrhoea', 6, 7],
  ])('%s that goes on warns again only when the quiet days are over', (sign, type, quietDays) => {
    const me = user(bloody(on(0), 'streaks', type));
    me.dismisses(on(0));
    for (let number = 1; number < quietDays; number++) {
      me.logs(bloody(on(number), 'streaks', type));
      expect(me.signs(on(number, '12:00'))).toEqual([]);
    }
    expect(me.signs(on(quietDays, '12:00'))).toEqual([]);
    me.logs(bloody(on(quietDays), 'streaks', type));
    expect(me.signs(on(quietDays, '12:00'))).toEqual([sign]);
  });

  test('each step for the worse warns at once, and a step back does not', () => {
    const me = user();
    const steps = [
      ['streaks', 4, 'blood'],
      ['obvious', 4, 'blood'],
      ['streaks', 6, 'bloodyDiarrhoea'],
      ['obvious', 6, 'bloodyDiarrhoea'],
      ['alone', 7, 'bloodyDiarrhoea'],
    ];
    for (const [number, [grade, type, sign]] of steps.entries()) {
      me.logs(bloody(on(number), grade, type));
      expect(me.signs(on(number, '12:00'))).toEqual([sign]);
      me.dismisses(on(number, '12:00'));
    }
    me.logs(bloody(on(5), 'obvious', 6), bloody(on(5, '09:00'), 'streaks', 4));
    expect(me.signs(on(5, '12:00'))).toEqual([]);
  });

  test('an entry edited to a worse grade warns again', () => {
    const entry = bloody(on(0));
    const me = user(entry);
    me.dismisses(NOON);
    entry.blood = 'obvious';
    expect(me.signs(NOON)).toEqual(['blood']);
  });

  test('the milder card never follows a graver one for the same bleeding', () => {
    const me = user(bloody(on(0), 'obvious', 6));
    me.dismisses(NOON);
    me.logs(bloody(on(1), 'obvious', 4));
    expect(me.signs(on(1, '12:00'))).toEqual([]);
  });

  test('a dismissal made on a clock that was set ahead silences nothing new', () => {
    const me = user(bloody(on(300)));
    me.dismisses(on(300));
    me.logs(bloody(on(0)));
    expect(me.signs(NOON)).toEqual(['blood']);
  });
});

describe('six bloody stools in 24 hours', () => {
  const five = () => ['12', '16', '20', '22', '23'].map((hour) => bloody(on(-1, `${hour}:00`), 'obvious', 7));

  test('counts across midnight, up to exactly 24 hours', () => {
    expect(user(...five()).signs(NOON)).toEqual(['bloodyDiarrhoea']);
    expect(user(...five(), bloody(on(0, '12:00'))).sees(NOON)).toEqual([{ sign: 'manyBloody', day: day(0), count: 6 }]);
    expect(user(...five(), bloody(on(0, '12:01'))).signs(NOON)).toEqual(['bloodyDiarrhoea']);
  });

  test('counts elapsed time when the clocks move', () => {
    expect(user(...five(), bloody(`${on(0, '16:00')}+05:00`)).signs(NOON)).toEqual(['manyBloody']);
  });

  test('counts only the stools with blood', () => {
    expect(user(...five(), stool(on(0), 7), black(on(0))).signs(NOON)).toEqual(['black', 'bloodyDiarrhoea']);
  });

  test('warns whatever was dismissed before, and again with each further one, backdated or not', () => {
    const me = user(...five());
    me.dismisses(on(-1, '23:30'));
    for (const time of [on(0, '02:00'), on(0, '03:00'), on(-1, '18:00')]) {
      me.logs(bloody(time));
      expect(me.signs(NOON)).toEqual(['manyBloody']);
      me.dismisses(NOON);
    }
  });
});

describe('a black stool', () => {
  test('warns every time, even if backdated to before the last dismissal', () => {
    const me = user();
    for (const time of [on(0), on(0, '09:00'), on(-3)]) {
      me.logs(black(time));
      expect(me.sees(NOON)).toEqual([{ sign: 'black', day: time.slice(0, 10) }]);
      me.dismisses(NOON);
    }
  });

  test('keeps its card for 14 days', () => {
    expect(user(black(on(0))).signs(on(14, '08:00'))).toEqual(['black']);
    expect(user(black(on(0))).signs(on(14, '08:01'))).toEqual([]);
  });

  test('warns when it lies in tomorrow after a flight west', () => {
    expect(user(black(`${on(1, '06:00')}+09:00`)).signs(`${on(0, '20:00')}-08:00`)).toEqual(['black']);
  });
});

describe('a long gap with pain', () => {
  const none = (number, fields) => checkIn(day(number), { noStool: true, ...fields });
  const gap = (...more) => user(stool(on(-3), 2), none(-2), none(-1), ...more);
  const pain = (level = 3) => checkIn(day(0), { pain: level });

  test('warns from 72 hours after the last stool', () => {
    expect(gap(pain()).signs(on(0, '07:59'))).toEqual([]);
    expect(gap(pain()).sees(on(0, '08:00'))).toEqual([{ sign: 'gapWithPain', days: 3 }]);
  });

  test('takes pain ticked with gas', () => {
    expect(gap(gas(on(0), 1, { pain: true })).signs(NOON)).toEqual(['gapWithPain']);
  });

  test('needs pain during the gap', () => {
    expect(gap(pain(0)).signs(NOON)).toEqual([]);
    expect(user(stool(on(-3), 2, { pain: true }), none(-2), none(-1), none(0)).signs(NOON)).toEqual([]);
  });

  test('an unlogged day is not a day without a stool', () => {
    expect(user(stool(on(-5), 2), none(-4), none(-3), none(-1), pain()).signs(NOON)).toEqual([]);
  });

  test('days of logging only food count after a stool, but not for someone who never logs stools', () => {
    const meals = [food(on(-2), 'coffee'), food(on(-1), 'coffee'), pain()];
    expect(user(stool(on(-3), 2), ...meals).signs(NOON)).toEqual(['gapWithPain']);
    expect(user(...meals).signs(NOON)).toEqual([]);
  });

  test('lasts into the next day, and ends with a stool, even one from a shortcut', () => {
    expect(gap(pain()).signs(on(1))).toEqual(['gapWithPain']);
    expect(gap(pain(), stool(on(1, '07:00'), 4, { assumed: true })).signs(on(1))).toEqual([]);
  });

  test('blood alone does not end it', () => {
    expect(gap(pain(), bloodAlone(on(0))).signs(NOON)).toEqual(['bloodyDiarrhoea', 'gapWithPain']);
  });

  test('pain that was logged by mistake and deleted silences nothing', () => {
    const mistake = pain();
    const me = gap(mistake);
    me.dismisses(NOON);
    me.deletes(mistake);
    me.logs(none(0), none(1, { pain: 3 }));
    expect(me.signs(on(1))).toEqual(['gapWithPain']);
  });

  test('once dismissed it returns only for severe pain, or after a week', () => {
    const [worse, same] = [gap(pain()), gap(pain())];
    for (const me of [worse, same]) me.dismisses(NOON);
    worse.logs(none(1, { pain: 7 }));
    expect(worse.signs(on(1))).toEqual(['gapWithPain']);
    for (let number = 1; number <= 7; number++) {
      same.logs(none(number, { pain: 6 }));
      expect(same.signs(on(number, '12:00'))).toEqual(number < 7 ? [] : ['gapWithPain']);
    }
  });
});

/** For each day from `first` to `last`, the types that `typesOn` gives: none is a confirmed empty day, null is unlogged. */
const habit = (first, last, typesOn, fields) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index).flatMap((number) => {
    const types = typesOn(-number);
    if (!types) return [];
    const stools = types.map((type, hour) => stool(on(number, `1${hour}:00`), type, fields));
    return types.length ? stools : [checkIn(day(number), { noStool: true, ...fields })];
  });

describe('a lasting change', () => {
  const changeOf = (...records) => user(...records.flat()).sees(NOON)[0]?.change;
  const before = (...types) => habit(-77, -22, () => types);
  const since = (...types) => habit(-21, -1, () => types);

  test('is three weeks that are looser, harder, more or less frequent than the eight before', () => {
    expect(changeOf(before(4), since(6))).toBe('looser');
    expect(changeOf(before(4), since(2))).toBe('harder');
    expect(changeOf(before(4), since(4, 4, 4))).toBe('moreOften');
    expect(
      changeOf(
        before(4),
        habit(-21, -1, (back) => (back % 3 ? [] : [4])),
      ),
    ).toBe('lessOften');
  });

  test('is not someone’s usual, however loose, nor a return to normal, nor a small shift', () => {
    expect(changeOf(before(6, 7, 6, 6), since(6, 7, 6, 6))).toBeUndefined();
    expect(changeOf(before(1), since(4))).toBeUndefined();
    expect(changeOf(before(7, 7, 7, 7), since(4))).toBeUndefined();
    expect(changeOf(before(4), since(4, 5))).toBeUndefined();
  });

  test('is not starting to confirm the days between stools that were always rare', () => {
    const onlyStools = (every) => habit(-77, -22, (back) => (back % every ? null : [2]));
    const withNones = (every) => habit(-21, -1, (back) => (back % every ? [] : [2]));
    expect(changeOf(onlyStools(3), withNones(3))).toBeUndefined();
    expect(changeOf(onlyStools(3), withNones(7))).toBe('lessOften');
    const newDiary = habit(-35, -22, () => [2]);
    expect(changeOf(newDiary, withNones(3))).toBe('lessOften');
  });

  test('has to be larger for someone whose stools vary a lot', () => {
    expect(changeOf(before(4, 4), since(5, 5))).toBe('looser');
    expect(changeOf(before(2, 6), since(5, 5))).toBeUndefined();
    expect(changeOf(before(2, 6), since(6, 6))).toBe('looser');
  });

  test('is not two bad weeks', () => {
    expect(
      changeOf(
        before(4),
        habit(-21, -1, (back) => [back > 14 ? 4 : 7]),
      ),
    ).toBeUndefined();
  });

  test('needs four known days in each week, and fourteen before', () => {
    const daysAWeek = (count) => habit(-21, -1, (back) => (back % 7 < count ? [6] : null));
    expect(changeOf(before(4), daysAWeek(4))).toBe('looser');
    expect(changeOf(before(4), daysAWeek(3))).toBeUndefined();
    expect(
      changeOf(
        habit(-35, -22, () => [4]),
        since(6),
      ),
    ).toBe('looser');
    expect(
      changeOf(
        habit(-34, -22, () => [4]),
        since(6),
      ),
    ).toBeUndefined();
  });

  test('takes no assumed type', () => {
    expect(
      changeOf(
        before(4),
        habit(-21, -1, () => [7], { assumed: true }),
      ),
    ).toBeUndefined();
  });

  test('holds frequency against the usual that the user gave, with no earlier diary', () => {
    expect(changeOf(setting('usualStoolsADay', 1), since(4, 4, 4))).toBe('moreOften');
    expect(changeOf(setting('usualStoolsADay', 3), since(4, 4, 4))).toBeUndefined();
  });

  test('is not logging only gas', () => {
    const wind = habit(-21, -1, () => [4]).map((_, back) => gas(on(-1 - back), 1));
    expect(changeOf(setting('usualStoolsADay', 1), wind)).toBeUndefined();
  });

  test('stays quiet as its weeks pass out of the last eleven, unless they were a mistake', () => {
    const [first, second] = [since(6), habit(20, 40, () => [1])];
    const me = user(...before(4), ...first, ...habit(0, 19, () => [4]), ...second);
    me.dismisses(NOON);
    expect(me.signs(on(41))).toEqual([]);
    me.deletes(...first);
    expect(me.signs(on(41))).toEqual(['lastingChange']);
  });

  test('is quiet for eight weeks once dismissed', () => {
    const me = user(setting('usualStoolsADay', 1), ...habit(-21, 56, () => [4, 4, 4]));
    me.dismisses(NOON);
    expect([1, 55, 56].map((number) => me.signs(on(number, '12:00')))).toEqual([[], [], ['lastingChange']]);
  });
});

describe('imported history', () => {
  test('brings no card once it is two days old', () => {
    const flare = habit(-12, -3, () => Array(8).fill(7), { ...IMPORTED, blood: 'obvious', black: true });
    const gap = [-9, -8, -7, -6].map((number) => checkIn(day(number), { noStool: true, pain: 8, ...IMPORTED }));
    expect(user(...flare).signs(NOON)).toEqual([]);
    expect(user(...gap).signs(NOON)).toEqual([]);
    expect(user(black(on(-2, '12:00'), IMPORTED)).signs(NOON)).toEqual(['black']);
    expect(user(black(on(-2, '11:59'), IMPORTED)).signs(NOON)).toEqual([]);
  });

  test('shows a lasting change only once the user has carried on logging', () => {
    const file = habit(-77, -2, (back) => [back > 21 ? 4 : 6], IMPORTED);
    expect(user(...file).signs(NOON)).toEqual([]);
    expect(user(...file, stool(on(-1), 6)).signs(NOON)).toEqual(['lastingChange']);
  });
});

describe('severe pain', () => {
  const pain = (time, strength) => symptom(time, 'pain', strength);

  test('warns from 7, logged or in a check-in, while it is recent', () => {
    expect(user(pain(on(0), 6), symptom(on(0), 'bloating', 10), checkIn(day(0), { pain: 6 })).signs(NOON)).toEqual([]);
    expect(user(pain(on(-1), 7)).sees(NOON)).toEqual([{ sign: 'severePain', day: day(-1), strength: 7 }]);
    expect(user(checkIn(day(-1), { pain: 9 })).signs(NOON)).toEqual(['severePain']);
    expect(user(pain(on(-2), 10), checkIn(day(-2), { pain: 9 })).signs(NOON)).toEqual([]);
  });

  test('put away, it is quiet for a fortnight unless worse, and a mistake silences nothing', () => {
    const first = pain(on(0), 8);
    const me = user(first);
    me.dismisses(NOON);
    me.logs(pain(on(5), 8));
    expect(me.signs(on(5, '12:00'))).toEqual([]);
    me.deletes(first);
    me.dismisses(on(5, '12:00'));
    me.logs(checkIn(day(6), { pain: 9 }));
    me.dismisses(on(6, '12:00'));
    me.logs(pain(on(19), 9), pain(on(23), 7));
    expect(me.sees(on(23, '12:00'))).toEqual([{ sign: 'severePain', day: day(23), strength: 7 }]);
  });

  test('in a long gap it brings that card alone', () => {
    const me = user(...[-3, -2, -1].map((number) => checkIn(day(number), { noStool: true })), pain(on(0), 8));
    expect(me.signs(NOON)).toEqual(['gapWithPain']);
    me.dismisses(NOON);
  });
});

describe('vomiting', () => {
  const sick = (time, strength = 5) => symptom(time, 'vomiting', strength);
  const empty = [-2, -1].map((number) => checkIn(day(number), { noStool: true }));

  test.each([
    ['vomiting', [sick(on(-1)), sick(on(0))]],
    ['vomiting', [...empty, stool(on(0), 4), sick(on(0))]],
    ['noStool', [...empty, sick(on(0))]],
    ['pain', [symptom(on(0), 'pain', 8), sick(on(0), 2)]],
    ['days', [sick(on(-2)), sick(on(-1, '07:00')), sick(on(0))]],
    ['often', [sick(on(-1, '22:00')), sick(on(0, '03:00')), sick(on(0))]],
    ['severe', [sick(on(0), 8)]],
    ['ibd', [setting('diagnoses', ['crohns']), sick(on(0), null)]],
  ])('gives one card: %s', (expected, records) => {
    expect(
      user(...records)
        .sees(NOON)
        .map(({ sign, reason }) => reason ?? sign),
    ).toEqual([expected]);
  });

  test('the mild card does not silence the urgent one, and neither outlasts two days', () => {
    const me = user(sick(on(0)));
    me.dismisses(NOON);
    me.logs(sick(on(0, '13:00')), sick(on(0, '14:00')));
    expect([me.signs(on(0, '15:00')), me.signs(on(2, '15:00'))]).toEqual([['badVomiting'], []]);
  });
});

describe('a fever with six bloody stools', () => {
  const six = ['01', '02', '03', '04', '05', '06'].map((hour) => bloody(on(0, `${hour}:00`)));
  const fever = (time, value = 38.4, unit = '°C') => measured(time, 'temperature', value, unit);

  test.each([
    [on(0), 37.9, '°C', 'feverAndBlood'],
    [on(-1), 100.2, '°F', 'feverAndBlood'],
    [on(0), 37.8, '°C', 'manyBloody'],
    [on(0), 100.04, '°F', 'manyBloody'],
    [on(-1, '05:00'), 39, '°C', 'manyBloody'],
  ])('at %s, %d %s gives the one card %s', (time, value, unit, sign) => {
    expect(user(...six, fever(time, value, unit)).signs(NOON)).toEqual([sign]);
  });

  test('is not needed for a card in IBD, where a fever alone is enough for two days', () => {
    const colitis = setting('diagnoses', ['colitis']);
    expect(user(colitis, fever(on(0), 37.6)).signs(NOON)).toEqual(['feverInIbd']);
    expect(user(colitis, fever(on(0), 37.5), fever(on(-3))).signs(NOON)).toEqual([]);
    expect(user(fever(on(0))).signs(NOON)).toEqual([]);
    expect(user(colitis, ...six, fever(on(0))).signs(NOON)).toEqual(['feverAndBlood']);
  });

  test('needs all six', () => expect(user(...six.slice(1), fever(on(0))).signs(NOON)).toEqual(['blood']));

  test('warns though the blood was put away, and again at each further fever', () => {
    const me = user(...six);
    me.dismisses(on(0));
    me.logs(fever(on(0, '09:00')));
    expect(me.sees(NOON)).toMatchObject([{ sign: 'feverAndBlood', count: 6, fever: { value: 38.4 } }]);
    me.dismisses(NOON);
    me.logs(fever(on(0, '13:00'), 39));
    expect(me.sees(on(0, '14:00'))).toMatchObject([{ fever: { value: 39 } }]);
  });
});

describe('a loss of weight', () => {
  const weight = (number, value, unit = 'kg', fields = {}) => measured(on(number), 'weight', value, unit, fields);
  const daily = (...values) => values.map((value, place) => weight(place + 1 - values.length, value));

  test.each([
    ['just over 5%', [weight(-60, 70), weight(0, 66.4)], true],
    ['exactly 5%', [weight(-60, 70), weight(0, 66.5)], false],
    ['within days', [weight(-3, 70), weight(0, 65)], true],
    ['from stones to pounds', [weight(-60, 11, 'st'), weight(0, 145, 'lb')], true],
    ['a change of unit alone', [weight(-60, 154, 'lb'), weight(0, 70)], false],
    ['a unit that is not known', [weight(-60, 154, ''), weight(0, 70)], false],
    ['regained', [weight(-60, 70), weight(-5, 65), weight(0, 69)], false],
    ['one heavy evening', daily(70, 70, 70, 73, 70, 70, 69), false],
    ['weighed long ago', [weight(-60, 70), weight(-31, 60)], false],
    ['imported history', [weight(-60, 70), weight(-5, 60, 'kg', { importId: 'file' })], false],
  ])('%s', (_, weights, warns) => expect(user(...weights).signs(NOON)).toEqual(warns ? ['weightLoss'] : []));

  test('once put away it is quiet until twice as much is lost', () => {
    const me = user(weight(-30, 70), weight(0, 66));
    me.dismisses(NOON);
    me.logs(weight(10, 65));
    expect(me.signs(on(10, '12:00'))).toEqual([]);
    me.logs(weight(20, 62.5));
    expect(me.sees(on(20, '12:00'))).toMatchObject([{ before: { value: 70 }, after: { value: 62.5, day: day(20) } }]);
  });

  test.each([
    [-360, 1],
    [-370, 0],
  ])('a weight of day %i is read from the diary, and brings %i', async (number, cards) => {
    const { diary } = await testDiary([weight(number, 70), weight(0, 62)]);
    const slice = await diary.read((reader) => readForWarnings(reader, warningRange(day(0))));
    expect(warningsFor(slice, {}, moment(NOON))).toHaveLength(cards);
  });
});
