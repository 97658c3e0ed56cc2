import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import type { Tally } from '@gut-diary/core/diary/tally';
import { dayOf, type DayRange } from '@gut-diary/core/time/day';
import { common, counted } from './common';
import { formatDate, formatTime, formatNumber } from './format';

export const spanText = ({ from, to }: DayRange): string =>
  from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;

const DOUBLES_NAMED = 5;

export const inSampleText = {
  title: 'This is the sample diary',
  body: 'Only your own diary can be imported into or exported.',
  leave: 'Go to my diary',
};

export const importText = {
  title: 'Import',
  start: {
    heading: 'Bring your history',
    body: 'Choose an export from another app, or a spreadsheet of your own. You see what it holds before anything is added, and the file never leaves this device.',
    choose: 'Choose files',
    restore: { title: 'Moving from another device?', detail: 'Restore a Gut Diary backup' },
    accepted: 'What can be read',
    sources: [
      ['Your own spreadsheet', 'CSV, TSV or xlsx, with dates, and Bristol types or stools a day'],
      ['mySymptoms, Bearable, Poop Tracker', 'The app’s CSV export'],
      ['Cara Care', 'Its three files, chosen together'],
      ['Gut Diary', 'A file from Export CSV'],
    ],
    limit: (megabytes: number) =>
      `Up to ${megabytes} MB at a time. Entries that you already have are never added twice.`,
  },
  refused: 'Nothing was imported',
  unreadable: 'The file could not be opened. If it is in a cloud folder, download it first.',
  failed: 'Your diary is as it was. Check that there is free storage, then try again.',
  reading: 'Reading',
  adding: 'Adding to your diary',
  question: {
    timeColumn: 'Which column says when it happened?',
    bristolColumn: 'Which column holds the Bristol type?',
    dateOrder: (example: string) => `Which day is ${example}?`,
    none: 'None of these',
    noColumn: 'No column',
    orders: { dmy: 'Day first', mdy: 'Month first' },
    settled: { timeColumn: 'Time', bristolColumn: 'Bristol type', dateOrder: 'Dates' },
    howRead: 'How it is read',
  },
  preview: {
    toAdd: (count: number) => (count ? `${common.entries(count)} to add` : 'Nothing new to add'),
    kinds: {
      bowel: 'Bowel movements',
      gas: 'Gas',
      blood: 'Blood alone',
      meals: 'Meals and drinks',
      doses: 'Medicine doses',
      checkIns: 'Day check-ins',
      other: 'Also: your foods, medicines and settings',
    } satisfies Record<Exclude<keyof Tally, 'total' | 'span'>, string>,
    present: 'Already in your diary',
    repeats: 'Repeated in these files',
    restore: (count: number) => `Bring back ${counted(count, '# deleted entry', '# deleted entries')}`,
    restoreDetail: 'In this file, and deleted from your diary earlier',
    noEntries: 'No new entries',
    addDoubles: (count: number) => `Add ${counted(count, '# likely double', '# likely doubles')} too`,
    doubles(records: readonly TimedRecord[]) {
      const times = records.slice(0, DOUBLES_NAMED).map((record) => {
        const date = formatDate(dayOf(record, 0));
        return 'untimed' in record && record.untimed ? date : `${date}, ${formatTime(record)}`;
      });
      const more = records.length - times.length;
      return `Your diary already has the same kind of entry at that time: ${times.join('; ')}${more ? ` and ${formatNumber(more)} more` : ''}.`;
    },
    confirm: (count: number) => (count ? `Import ${common.entries(count)}` : 'Import'),
    another: 'Choose other files',
  },
  skipped: {
    title: (count: number) => `Skipped: ${counted(count, '# row', '# rows')}`,
    lines: (lines: number[], more: number) =>
      `${lines.length > 1 ? 'Lines' : 'Line'} ${lines.join(', ')}${more ? ` and ${formatNumber(more)} more` : ''}`,
  },
  foods: {
    title: 'Foods',
    note: 'Tap a food to change its chips, or to keep it as a chip of its own. Your words are kept either way.',
    times: (count: number) => counted(count, 'once', '# times'),
    none: 'No chip',
    unknown: 'Not recognised',
    ownChip: 'Its own chip',
    countsAs: 'Counts as',
    keep: 'Keep as its own chip',
    keepDetail: 'Insights then rates this food by itself',
  },
  showMore: (count: number) => `Show ${formatNumber(count)} more`,
  done: {
    heading: (count: number) => (count ? `${common.entries(count)} added` : 'Imported'),
    see: 'See the calendar',
    undo: 'Undo this import',
  },
  history: {
    title: 'Earlier imports',
    undo: (files: string) => `Undo the import of ${files}`,
    question: 'Undo this import?',
    effect: (count: number) =>
      `This removes the ${common.entries(count)} that it added. Any that you have edited since stay, as do all your other entries.`,
    confirm: 'Undo import',
    undone: 'Import undone',
  },
};

export const exportText = {
  title: 'Export CSV',
  heading: 'Your whole diary, in one file',
  body: 'Every stool, gas episode, food, check-in, medicine and food test, one to a row. It opens in any spreadsheet, and Import reads it back with nothing lost. It is always free.',
  covers: 'Covers',
  caution: 'The file is not encrypted. Anyone who has it can read your diary.',
  empty: { title: 'Nothing to export yet', body: 'Once you have logged something, you can save it as a file here.' },
  button: 'Save CSV file',
  writing: 'Writing the file',
  failed: 'The file could not be written. Check that there is free storage, then try again.',
  file: (day: string) => `gut-diary-${day}.csv`,
};
