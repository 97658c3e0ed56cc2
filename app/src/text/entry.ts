// The words for what an entry holds, wherever it is shown.
import { chipName, type Chip } from '@gut-diary/core/diary/records/chip';
import { DETAIL_FLAGS, type BloodGrade, type DetailFlag, type GutEvent } from '@gut-diary/core/diary/records/event';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { select, t } from '@lingui/core/macro';

/** Type 4, smooth and soft */
export const typeTitle = (bristol: number): string =>
  [
    t`Type 1, hard pellets`,
    t`Type 2, firm and knobbly`,
    t`Type 3, formed, with creases`,
    t`Type 4, smooth and soft`,
    t`Type 5, soft pieces`,
    t`Type 6, mushy and ragged`,
    t`Type 7, all liquid`,
  ][bristol - 1] ?? '';

export const gasName = (): string => t({ message: 'Gas', comment: 'Flatulence' });

/** Gas, mild */
export const gasTitle = (intensity: number | null): string =>
  [t`Gas, mild`, t`Gas, moderate`, t`Gas, strong`][(intensity ?? 0) - 1] ?? gasName();

export const gasIntensityName = (intensity: number): string =>
  [
    t({ message: 'Mild', context: 'gas' }),
    t({ message: 'Moderate', context: 'gas' }),
    t({ message: 'Strong', context: 'gas' }),
  ][intensity - 1] ?? '';

export const stressLevelName = (level: number): string =>
  [
    t({ message: 'None', context: 'stress' }),
    t({ message: 'Low', context: 'stress' }),
    t({ message: 'Some', context: 'stress' }),
    t({ message: 'High', context: 'stress' }),
    t({ message: 'Severe', context: 'stress' }),
  ][level] ?? '';

export const bloodGradeName = (grade: BloodGrade): string =>
  ({
    streaks: t({ message: 'Streaks', context: 'blood' }),
    obvious: t({ message: 'Obvious', context: 'blood' }),
    alone: t`Blood alone`,
    ungraded: t({ message: 'Seen', context: 'blood' }),
  })[grade];

export const flagName = (flag: DetailFlag | 'urgency' | 'pain'): string =>
  ({
    urgency: t`Urgency`,
    pain: t`Pain`,
    black: t`Black stool`,
    mucus: t`Mucus`,
    night: t`Woke me at night`,
    straining: t`Straining`,
    incomplete: t`Not fully emptied`,
    accident: t({ message: 'Accident', comment: 'Not reaching the toilet in time' }),
  })[flag];

export const facts = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** Blood (streaks) · Urgency */
export const signsText = (answers: Pick<GutEvent, 'blood' | 'urgency' | 'pain' | DetailFlag>): string => {
  const { blood } = answers;
  return facts(
    blood &&
      blood !== 'alone' &&
      select(blood, { streaks: 'Blood (streaks)', obvious: 'Blood (obvious)', other: 'Blood (seen)' }),
    ...(['urgency', 'pain', ...DETAIL_FLAGS] as const).map((flag) => answers[flag] && flagName(flag)),
  );
};

/** A food's name where it stands alone. */
export const foodLabel = (chip: Chip): string => capitalised(chipName(chip));

export const fodmapsText = (): string => t`FODMAPs are sugars that ferment in the gut, as in onion, wheat and beans.`;
