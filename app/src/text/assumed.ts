import { formatNumber } from './format';

/** Apart from text/shortcuts.ts, since these load with the first screen. */
export const assumed = {
  stoolQuestion: (bristol: number) => `Was it type ${bristol}?`,
  gasQuestion: (intensity: string) => `Was the gas ${intensity.toLowerCase()}?`,
  when: (day: string, time: string, waiting: number) =>
    `Quick log, ${day} ${time}${waiting > 1 ? ` · ${formatNumber(waiting - 1)} more` : ''}`,
  yes: 'Yes',
  change: 'Change',
  spokenYes: 'Yes, confirm this quick log',
  spokenChange: 'Change this quick log',
  confirmed: 'Confirmed',
  mergeFailed: 'Quick logs are waiting to be added. Check that there is free storage.',
};
