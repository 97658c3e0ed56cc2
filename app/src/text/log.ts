import { isOnlyCounted, type GutEvent } from '@gut-diary/core/diary/records/event';
import { NOTE_LIMIT } from '@gut-diary/core/diary/edits/logEvent';
import { counted } from './common';
import { entryText } from './entry';
import { formatNumber } from './format';

export const logText = {
  buttons: { log: 'Log', gas: 'Gas', food: 'Food' },
  title: { bowel: 'Bowel movement', gas: 'Gas' },
  editTitle: { bowel: 'Edit bowel movement', gas: 'Edit gas' },
  type: 'Bristol type',
  typeHint: 'Choose a type, from 1 (hardest) to 7 (liquid)',
  typeName: (bristol: number) => `${entryText.type(bristol)}, ${entryText.typeLook(bristol)}`,
  noType: 'Choose a type to save this.',
  assumed: (event: GutEvent) =>
    isOnlyCounted(event)
      ? 'This was imported without a type. Choose one if you know it.'
      : 'A shortcut assumed this. Save confirms it.',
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
  saved: (event: GutEvent) =>
    `Saved: ${isOnlyCounted(event) ? 'stool' : event.bristol ? entryText.type(event.bristol).toLowerCase() : 'gas'}`,
  deleted: 'Entry deleted',
};
