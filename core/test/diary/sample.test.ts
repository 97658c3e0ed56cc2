import { expect, test } from 'vitest';
import { analysisRange, analyze } from '../../src/evidence/triggers/analyze';
import { validate } from '../../src/diary/records/types';
import { sliceOf } from '../../src/diary/slice';
import { judge } from '../../src/evidence/foodTests/verdict';
import { warningsFor } from '../../src/figures/warnings/warnings';
import * as catalogue from '../../src/food/knowledge';
import { finish } from '../../src/job';
import { plainMeals, usualHabits } from '../../src/sample/habits';
import { sampleDiary } from '../../src/sample/sampleDiary';
import { loadVoice } from '../../src/text/catalogues';
import { inVoice, LANGUAGE_CODES } from '../../src/text/i18n';
import { dayOf } from '../../src/time/day';
import { localMoment } from '../../src/time/moment';

test.each(['2027-01-01T00:05', '2027-03-28T14:00', '2027-08-15T23:55'])(
  'the sample diary of %s ends then, and points to lactose alone',
  (time) => {
    const now = Date.parse(time);
    const records = sampleDiary(now).map(validate);
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
    expect(records.filter(({ at }) => at > now)).toEqual([]);

    const slice = sliceOf(records, analysisRange(dayOf(localMoment(now), 0)));
    expect(warningsFor(slice, {}, localMoment(now))).toEqual([]);
    const likely = finish(analyze(slice, catalogue)).triggers.filter(({ evidence }) => evidence === 'likely');
    expect(likely.map(({ foodId }) => foodId)).toEqual(['lactose']);
    expect(finish(judge(slice.foodTests[0], slice)).answer).toBe('affects');
  },
);

test.each(LANGUAGE_CODES)(
  'in %s, the sample’s meals hold just the foods that its symptoms follow',
  async (language) => {
    const read = catalogue.mealReader({ language });
    const habits = inVoice(await loadVoice(language), () => [...usualHabits(), ...plainMeals()]);
    for (const { words, foods } of habits)
      for (const { chips, unknown } of words.map(read))
        expect([[...chips].sort(), unknown]).toEqual([[...foods].sort(), []]);
  },
);
