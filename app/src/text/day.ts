import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import { DETAIL_FLAGS, type GutEvent } from '@gut-diary/core/diary/records/event';
import { entryText } from './entry';

export const dayText = {
  previous: (day: string) => `Previous day, ${day}`,
  next: (day: string) => `Next day, ${day}`,
  checkIn: 'Check in',
  checkInHint: 'Pain, bloating, or no bowel movement',
  checkedIn: 'Check-in',
  empty: { title: 'Nothing logged', body: 'Whatever you add here is saved to this day.' },
  editSpoken: (entry: string) => `Edit ${entry}`,
  deleteSpoken: (entry: string) => `Delete ${entry}`,
  deleted: 'Entry deleted',
  saved: 'Changes saved',
  withFoods: (labels: readonly string[]) => `After ${labels.join(', ')}`,
  unknownFood: 'Food',
  unknownMedicine: 'Medicine',
  food: 'Food',
  amount: 'Amount',
  untimed: 'Time not recorded',
  about: (time: string) => `~${time}`,

  eventTitle({ kind, bristol, gasIntensity }: GutEvent): string {
    switch (kind) {
      case 'bowel':
        return bristol ? `${entryText.type(bristol)}, ${entryText.typeLook(bristol)}` : 'Stool, type not recorded';
      case 'gas':
        return gasIntensity ? `${entryText.gas}, ${entryText.gasIntensity(gasIntensity).toLowerCase()}` : entryText.gas;
      case 'blood':
        return 'Blood alone, with no stool';
    }
  },

  eventFacts: (event: GutEvent) =>
    [
      event.assumed && 'Assumed, not yet confirmed',
      event.kind !== 'blood' &&
        event.blood &&
        `${entryText.blood} (${entryText.bloodGrade[event.blood].toLowerCase()})`,
      event.urgency && entryText.urgency,
      event.pain && entryText.pain,
      ...DETAIL_FLAGS.map((flag) => event[flag] && entryText.detail[flag]),
      event.stress !== null && `${entryText.stress}: ${entryText.stressLevel(event.stress).toLowerCase()}`,
    ]
      .filter(Boolean)
      .join(' · '),

  foodFacts: ({ recalled, stoppedAt }: Consumption) =>
    [recalled && 'Ticked while logging', stoppedAt && 'Stopped early'].filter(Boolean).join(' · '),
};
