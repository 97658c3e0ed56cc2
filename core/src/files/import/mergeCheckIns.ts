import type { CheckIn } from '../../diary/records/checkIn';

type Level = number | null;

/** Both check-ins of one day as one. `pick` settles a level that both give. */
export function mergeCheckIns(first: CheckIn, second: CheckIn, pick: (a: number, b: number) => number): CheckIn {
  const level = (a: Level, b: Level) => (a === null || b === null ? (a ?? b) : pick(a, b));
  const newLines = second.note.split('\n').filter((line) => !first.note.includes(line));
  return {
    ...first,
    noStool: first.noStool || second.noStool,
    period: first.period || second.period,
    pain: level(first.pain, second.pain),
    bloating: level(first.bloating, second.bloating),
    nausea: level(first.nausea, second.nausea),
    leftOut: first.leftOut ?? second.leftOut,
    note: first.note ? [first.note, ...newLines].join('\n') : second.note,
  };
}
