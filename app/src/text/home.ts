import type { Day } from '@gut-diary/core/time/day';
import { DAY_MS, MINUTE_MS } from '@gut-diary/core/time/moment';
import { common, counted } from './common';
import { entryText } from './entry';
import { formatDate } from './format';

export const homeText = {
  title: 'Diary',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  chooseMonth: 'Choose a month',
  monthButton: (month: string) => `${month}, choose a month`,
  year: 'year',
  firstEntry: (month: string) => `First entry: ${month}`,
  thisMonth: 'This month',
  tile: {
    type: (bristol: number) => entryText.type(bristol).toLowerCase(),
    none: 'no bowel movement',
    gas: 'gas',
    blood: 'blood',
    other: 'no stool logged',
    missed: 'nothing logged',
    today: 'today',
  },
  legend: {
    hard: '1–2 hard',
    normal: '3–4 normal',
    loose: '5–7 loose',
    stools: 'stools',
    none: 'no stool',
    gas: 'gas',
    blood: 'blood',
  },
  today: {
    stools: (count: number) => (count ? `${common.stools(count)} today` : 'No stool logged today'),
    confirmedNone: 'No bowel movement today',
    gas: (count: number) => counted(count, '# episode of gas', '# episodes of gas'),
    lastStool: (ms: number) =>
      `${ms < DAY_MS ? 'Last stool' : 'Last logged stool'} ${ms < MINUTE_MS ? 'just now' : `${common.duration(ms)} ago`}`,
    lastStoolOn: (day: Day) => `Last logged stool on ${formatDate(day)}`,
  },
  active: {
    label: 'Active foods',
    left: (ms: number) => `${common.duration(ms)} left`,
    about: (ms: number) => `It is added to what you log for another ${common.duration(ms)}.`,
    again: 'Had it again',
    stop: 'Stop',
    stopped: (label: string) => `Stopped: ${label}`,
  },
  welcome: {
    title: 'Tap Log to make your first entry',
    privacy: 'No account. Your diary stays on this device.',
    sample: 'See a sample diary',
    import: 'Import',
  },
};
