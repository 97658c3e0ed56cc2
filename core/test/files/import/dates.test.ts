import { format } from 'date-fns';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dateOrderOf, parseDate } from '../../../src/files/import/cells/date';
import { finish } from '../../../src/job';
import { readWhen } from '../../../src/files/import/cells/when';
import { clockText } from '../../../src/time/moment';

const RUNS = { seed: 8, numRuns: 1500 };

afterEach(() => vi.unstubAllEnvs());

const minutes = fc.integer({ min: Date.UTC(1990, 0, 1) / 60_000, max: Date.UTC(2049, 0, 1) / 60_000 });
const dates = minutes.map((minute) => new Date(minute * 60_000));

const DATE_SPELLINGS = [
  ...['yyyy-MM-dd', 'yyyy/M/d', 'd MMM yyyy', 'do MMMM yyyy', 'dd-MMM-yy', 'EEEE, MMMM d, yyyy', 'MMM do yyyy'].flatMap(
    (spelling) => [
      [spelling, 'dmy'],
      [spelling, 'mdy'],
    ],
  ),
  ...['dd/MM/yyyy', 'd/M/yy', 'd.M.yyyy', 'EEE dd-MM-yyyy'].map((spelling) => [spelling, 'dmy']),
  ...['MM/dd/yyyy', 'M/d/yy'].map((spelling) => [spelling, 'mdy']),
];
const CLOCK_SPELLINGS = [
  'HH:mm',
  'H:mm:ss',
  'HH:mm:ss.SSS',
  'h:mm a',
  'hh:mm:ss aaa',
  'h:mmaaaa',
  "H'h'mm",
  'h:mm\u202fa',
];

test('a time reads back as it was written, in one cell or two, in any zone', () => {
  const zones = fc.constantFrom('UTC', 'Europe/London', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kolkata');
  fc.assert(
    fc.property(
      zones,
      fc.array(fc.tuple(dates, fc.constantFrom(...DATE_SPELLINGS), fc.constantFrom(...CLOCK_SPELLINGS)), {
        minLength: 30,
      }),
      (zone, cases) => {
        vi.stubEnv('TZ', zone);
        for (const [date, [spelling, order], clockSpelling] of cases) {
          const [day, clock] = [format(date, spelling), format(date, clockSpelling)];
          const written = format(date, "yyyy-MM-dd'T'HH:mm");
          expect(clockText(readWhen(day, order, clock))).toBe(written);
          expect(clockText(readWhen(`${day} ${clock}`.toUpperCase(), order))).toBe(written);
        }
      },
    ),
    { ...RUNS, numRuns: 50 },
  );
});

test('a time with an offset is that instant', () => {
  vi.stubEnv('TZ', 'America/St_Johns');
  fc.assert(
    fc.property(dates, fc.constantFrom("yyyy-MM-dd'T'HH:mm:ssxxx", 'yyyy-MM-dd HH:mm:ss xx'), (date, spelling) => {
      expect(readWhen(format(date, spelling), 'dmy')).toMatchObject({
        at: date.getTime(),
        offset: -date.getTimezoneOffset(),
      });
    }),
    RUNS,
  );
});

test('a time in the hour that a clock change skips or repeats is accepted as written', () => {
  vi.stubEnv('TZ', 'Europe/London');
  for (const text of ['2026-03-29T01:30', '2026-10-25T01:06']) expect(clockText(readWhen(text, 'dmy'))).toBe(text);
});

test('the order that a column is said to prove never misreads one of its dates', () => {
  fc.assert(
    fc.property(
      fc.array(dates, { minLength: 1, maxLength: 4 }),
      fc.constantFrom('d/M/yyyy', 'M/d/yyyy'),
      (days, spelling) => {
        const cells = days.map((day) => format(day, spelling));
        const order = finish(dateOrderOf(cells, String));
        if (typeof order !== 'string') expect(days.every((day) => day.getDate() <= 12)).toBe(true);
        else
          expect(cells.map((cell) => parseDate(cell, order).midnight)).toEqual(
            days.map((day) => Date.parse(format(day, 'yyyy-MM-dd'))),
          );
      },
    ),
    RUNS,
  );
});

test.each([
  '2026-02-29',
  '31/04/2026',
  '2026-13-01',
  '3 March',
  '3 Mar 08:30',
  '2026-03-02 8',
  '2026-03-02 13:00 PM',
  '2026-03-02 08:61',
  '4',
])('%s is not taken for a date', (text) => expect(parseDate(text, 'dmy')).toBeNull());
