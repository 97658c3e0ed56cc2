import { plural } from '@gut-diary/core/text/plural';
import { formatDuration, formatNumber } from './format';

/** "1 day", "1,200 days": the form that fits, with the number as the locale writes it. */
export const counted = (count: number, one: string, other: string): string =>
  plural(count, { one, other }, formatNumber(count));

export const common = {
  appName: 'Gut Diary',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  undo: 'Undo',
  canUndo: (done: string) => `${done}. Undo is near the foot of the screen.`,
  earlierUndos: (count: number) => counted(count, '# more can be undone', '# more can be undone'),
  today: 'Today',
  yesterday: 'Yesterday',
  loading: 'Loading',
  tryAgain: 'Try again',
  discard: { question: 'Close without saving what you typed?', keep: 'Keep editing', confirm: 'Discard' },
  readFailed: { title: 'Your diary could not be read', body: 'Nothing has been changed or deleted.' },
  noChart: 'The chart could not be drawn. The figures below are complete.',
  saveFailed: 'Not saved. Check that there is free storage, then try again.',
  savedInSample: 'Changed in the sample only',
  increase: (what: string) => `Increase ${what}`,
  decrease: (what: string) => `Decrease ${what}`,
  days: (count: number) => counted(count, '# day', '# days'),
  hours: (count: number) => counted(count, '# hour', '# hours'),
  entries: (count: number) => counted(count, '# entry', '# entries'),
  stools: (count: number) => counted(count, '# stool', '# stools'),
  duration: formatDuration,
};
