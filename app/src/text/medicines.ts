import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import type { MedicineProblem, Regimen } from '@gut-diary/core/diary/edits/medicines';
import { formatDate } from './format';

export const medicineText = {
  title: 'Medicines',
  empty: {
    title: 'No medicines yet',
    body: 'Add what you take, every day or as needed. Medicines show in Statistics and in the doctor’s report, and are never ranked as foods.',
  },
  add: 'Add a medicine',
  edit: 'Edit medicine',
  regimens: { asNeeded: 'As needed', daily: 'Every day', stopped: 'Stopped' } satisfies Record<Regimen, string>,
  notes: {
    asNeeded: 'Log a dose with one tap, under Food in the diary.',
    daily: 'Counted for each day from its start date, with nothing to tap.',
    stopped: 'Kept for reports that cover those dates.',
  } satisfies Record<Regimen, string>,
  course: ({ startDay, stopDay }: Medicine) =>
    startDay && (stopDay ? `${formatDate(startDay)} to ${formatDate(stopDay)}` : `from ${formatDate(startDay)}`),
  name: 'Name',
  dose: 'Dose (optional)',
  doseExample: 'Such as 2 mg',
  taken: 'Taken',
  changeDay: 'Changed from',
  pastStays: 'The days before this stay as they were. To correct a mistake, choose the first day.',
  corrects: 'This corrects the whole course, in past reports too.',
  startDay: 'First day',
  hasStopDay: 'Has a stop date',
  stopDay: 'Last day',
  problems: {
    noName: 'Enter the medicine’s name.',
    duplicate: 'This medicine is already listed with that dose.',
    stopsBeforeStart: 'The last day is before the first.',
  } satisfies Record<MedicineProblem, string>,
  deleteCourse: 'Deleting takes it out of past reports too. If you have stopped it, give it a stop date instead.',
  saved: 'Medicine saved',
  deleted: 'Medicine deleted',
};
