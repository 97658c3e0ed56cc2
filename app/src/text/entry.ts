import type { Band } from '@gut-diary/core/diary/bristol';
import type { BloodGrade, DetailFlag } from '@gut-diary/core/diary/records/event';
import { capitalised } from '@gut-diary/core/text/capitalised';

const BRISTOL = [
  'hard pellets',
  'firm and knobbly',
  'formed, with creases',
  'smooth and soft',
  'soft pieces',
  'mushy and ragged',
  'all liquid',
];
const GAS = ['Mild', 'Moderate', 'Strong'];
const STRESS = ['None', 'Low', 'Some', 'High', 'Severe'];

/** The words for what an entry holds, wherever it is shown. */
export const entryText = {
  type: (bristol: number) => `Type ${bristol}`,
  typeLook: (bristol: number) => BRISTOL[bristol - 1] ?? '',
  band: { hard: 'Hard', normal: 'Normal', loose: 'Loose' } satisfies Record<Band, string>,
  gas: 'Gas',
  gasIntensity: (intensity: number) => GAS[intensity - 1] ?? '',
  stress: 'Stress',
  stressLevel: (level: number) => STRESS[level] ?? '',
  urgency: 'Urgency',
  pain: 'Pain',
  blood: 'Blood',
  bloodGrade: { streaks: 'Streaks', obvious: 'Obvious', alone: 'Blood alone', ungraded: 'Seen' } satisfies Record<
    BloodGrade,
    string
  >,
  detail: {
    black: 'Black stool',
    mucus: 'Mucus',
    night: 'Woke me at night',
    straining: 'Straining',
    incomplete: 'Not fully emptied',
    accident: 'Accident',
  } satisfies Record<DetailFlag, string>,
  /** Built-in chips are stored in lower case, as they read inside a sentence. */
  chip: capitalised,
};
