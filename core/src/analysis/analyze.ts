import { dayLogs, isLogged } from '../diary/days';
import type { DiarySlice } from '../diary/slice';
import type { Job } from '../job';
import { newcombe, shareOf } from '../stats/proportions';
import { DAYS_NEEDED, ENTRIES_NEEDED, type Analysis } from './result';
import { splitByFood } from './score';

export { analysisRange } from './result';

export function* analyze(slice: DiarySlice): Job<Analysis> {
  const logs = dayLogs(slice);
  const days = logs.filter((log) => isLogged(log) && !log.checkIn?.leftOut);
  const analysis: Analysis = {
    range: slice.range,
    loggedDays: days.length,
    leftOutDays: logs.filter((log) => log.checkIn?.leftOut).length,
    triggers: [],
    unrated: [],
    stress: null,
  };
  if (days.length < DAYS_NEEDED) return analysis;

  const split = yield* splitByFood(
    days.flatMap((log) => [...log.stools, ...log.gas]),
    slice.consumptions,
  );
  for (const { id: chipId, label: food } of slice.chips) {
    const { withIt, without } = split(chipId);
    const common = { chipId, food, eventsWith: withIt.of, eventsWithout: without.of };
    if (Math.min(withIt.of, without.of) >= ENTRIES_NEEDED)
      analysis.triggers.push({
        ...common,
        evidence: 'unclear',
        chance: 0,
        score: shareOf(withIt) - shareOf(without),
        scoreRange: newcombe(withIt, without),
        link: null,
        doubt: null,
      });
    else if (withIt.of)
      analysis.unrated.push({ ...common, reason: withIt.of < ENTRIES_NEEDED ? 'fewWith' : 'fewWithout' });
  }
  analysis.triggers.sort((a, b) => b.score - a.score);
  return analysis;
}
