// A day has one check-in, which two devices may fill in apart. So each answer has its own stamp, and the later wins.
import type { Version } from './version';

const QUESTIONS = ['noStool', 'pain', 'bloating', 'nausea', 'period', 'leftOut', 'note'] as const;

type Question = (typeof QUESTIONS)[number];

/** A question that was never answered has no stamp. `saved` is the stamp of the version that they were written for. */
type Stamps = Partial<Record<Question | 'saved', number>>;

type Body = Partial<Record<Question, unknown>> & { answeredAt?: Stamps };

const isGiven = (answer: unknown) => answer !== null && answer !== false && answer !== '';

function opened({ body, updatedAt }: Version) {
  const answers = JSON.parse(body ?? '{}') as Body;
  // Version 0.1 writes no stamps, and its edits carry those of an earlier version along.
  return { answers, stamps: answers.answeredAt?.saved === updatedAt ? answers.answeredAt : null };
}

/** A check-in that the user saves in the place of `previous`, with a stamp on each answer that has changed. */
export function withAnswerStamps(edit: Version, previous: Version | undefined): Version {
  const { answers } = opened(edit);
  const before = previous && opened(previous);
  const answeredAt: Stamps = { saved: edit.updatedAt };
  for (const question of QUESTIONS) {
    const answer = answers[question];
    const isChanged = previous?.body ? answer !== before?.answers[question] : isGiven(answer);
    answeredAt[question] = isChanged ? edit.updatedAt : before?.stamps ? before.stamps[question] : previous?.updatedAt;
  }
  return { ...edit, body: JSON.stringify({ ...answers, answeredAt }) };
}

/**
 * The later of two versions of a check-in with what the earlier answered last, or null where that is nothing. The
 * result is an ordinary new version, the same on every device that makes it, so any version of the app takes it.
 */
export function withAnswersOf(earlier: Version, later: Version): Version | null {
  if (![earlier, later].every(({ type, body }) => type === 'checkIn' && body)) return null;
  const [old, { answers, stamps }] = [opened(earlier), opened(later)];
  // Without stamps, an empty answer may have been taken back on purpose.
  if (!stamps) return null;
  const oldStamp = (question: Question) =>
    (old.stamps ? old.stamps[question] : isGiven(old.answers[question]) && earlier.updatedAt) || 0;
  const missed = QUESTIONS.filter((question) => oldStamp(question) > (stamps[question] ?? 0));
  if (!missed.length) return null;

  const updatedAt = later.updatedAt + 1;
  const answeredAt: Stamps = { saved: updatedAt };
  for (const question of missed) answers[question] = old.answers[question];
  for (const question of QUESTIONS)
    answeredAt[question] = missed.includes(question) ? oldStamp(question) : stamps[question];
  return { ...later, updatedAt, body: JSON.stringify({ ...answers, answeredAt }) };
}
