import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { NOTE_LIMIT } from '@gut-diary/core/diary/edits/logEvent';
import { counted } from './common';
import { entryText } from './entry';
import { formatNumber } from './format';

export const logText = {
  buttons: { log: 'Log', gas: 'Gas', food: 'Food' },
  title: { bowel: 'Bowel movement', gas: 'Gas', blood: 'Blood alone' },
  editTitle: { bowel: 'Edit bowel movement', gas: 'Edit gas', blood: 'Edit blood alone' },
  type: 'Bristol type',
  typeHint: 'Choose a type, from 1 (hardest) to 7 (liquid)',
  typeName: (bristol: number) => `${entryText.type(bristol)}, ${entryText.typeLook(bristol)}`,
  noType: 'Choose a type to save this.',
  bloodAlone: 'Blood alone, with no stool. Choose a type if there was one.',
  assumed: 'A shortcut assumed this. Save confirms it.',
  untyped: 'This was imported without a type. Choose one if you know it.',
  untimed: 'Its time was not recorded. Set one if you know it.',
  intensity: 'Intensity',
  intensityName: (intensity: number) => `Intensity ${intensity}, ${entryText.gasIntensity(intensity).toLowerCase()}`,
  stressName: (level: number) => `Stress ${level}, ${entryText.stressLevel(level).toLowerCase()}`,
  foods: 'Recent food and drink',
  moreFoods: (count: number) => counted(count, '# more food', '# more foods'),
  eatenWhen: (food: string) => `When did you have ${food}?`,
  askWhen: 'When?',
  hoursBefore: (hours: number) => `${formatNumber(hours)} h before`,
  symptoms: 'Symptoms',
  more: 'More',
  details: 'Details',
  note: 'Note',
  notePlaceholder: 'Optional',
  longNote: (length: number) =>
    `A note can have ${formatNumber(NOTE_LIMIT)} characters. This one has ${formatNumber(length)}.`,
  saved: ({ kind, bristol }: GutEvent) =>
    `Saved: ${bristol ? entryText.type(bristol).toLowerCase() : { bowel: 'stool', gas: 'gas', blood: 'blood alone' }[kind]}`,
  deleted: 'Entry deleted',
};
