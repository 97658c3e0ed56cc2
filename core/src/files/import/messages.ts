import { plural, t } from '@lingui/core/macro';

const MAX_QUOTED = 40;
const cut = (text: string) => (text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text);

const MOST_LISTED = 12;

function quoted(texts: string[]): string {
  const listed = texts.slice(0, MOST_LISTED).map((text) => t`“${{ text: cut(text) }}”`);
  return [...listed, ...(texts.length > MOST_LISTED ? ['…'] : [])].join(', ');
}

/** What was made of a cell's words. */
export type WordReading = 'yes' | 'no' | 'note' | 'medicine';

const APP_NAMES = {
  own: 'Gut Diary',
  mySymptoms: 'mySymptoms',
  caraCare: 'Cara Care',
  bearable: 'Bearable',
  poopTracker: 'Poop Tracker',
};

export type Source = keyof typeof APP_NAMES | 'spreadsheet';

export const sourceName = (source: Source): string => (source === 'spreadsheet' ? t`Spreadsheet` : APP_NAMES[source]);

export const columnName = ({ name, number }: { name: string; number: number }): string => name || t`Column ${number}`;

/** What people pick by mistake. */
export const wrongKinds = {
  pdf: (file: string) => t`${file} is a PDF. Choose a CSV, TSV or xlsx file.`,
  picture: (file: string) => t`${file} is a picture. Choose a CSV, TSV or xlsx file.`,
  oldExcel: (file: string) =>
    t`${file} is an old Excel workbook, or one with a password. Choose a CSV, TSV or xlsx file.`,
  database: (file: string) => t`${file} is a database. Choose a CSV, TSV or xlsx file.`,
  markup: (file: string) => t`${file} is a web page or an XML file. Choose a CSV, TSV or xlsx file.`,
  json: (file: string) => t`${file} is a JSON file. Choose a CSV, TSV or xlsx file.`,
  archive: (file: string) =>
    t`${file} is an archive or a document with no table that can be read. Choose a CSV, TSV or xlsx file.`,
  binary: (file: string) => t`${file} is not text. Choose a CSV, TSV or xlsx file.`,
};

/** Why a whole file cannot be read. */
export const refusals = {
  tooLarge: (megabytes: number) =>
    t`The files hold more than ${megabytes} MB once unpacked, the most that one import takes. Export a shorter period.`,
  tooManyEntries: (count: number) =>
    t`The files hold more than ${{ thousands: count / 1000 }} thousand entries, the most that one import takes. Export a shorter period.`,
  tooManyRows: (count: number) =>
    t`The files hold more than ${{ thousands: count / 1000 }} thousand rows, the most that one import takes. Export a shorter period.`,
  tooManyCells: (count: number) =>
    t`The files hold more than ${{ millions: count / 1e6 }} million cells, the most that one import takes. Export a shorter period.`,
  rowTooLong: (file: string, line: number, count: number) =>
    t`Line ${line} of ${file} has more than ${{ thousands: count / 1000 }} thousand characters. Shorten it.`,
  vast: (file: string) => t`${file} has values in cells far outside its table. Delete them, or save the sheet as CSV.`,
  openQuotes: (file: string) => t`${file} has many quotation marks that are never closed. Save it as CSV again.`,
  backup: (file: string) => t`${file} is a Gut Diary backup. Open it under Settings, Backup.`,
  damaged: (file: string) => t`${file} is damaged or incomplete. Export or save it again.`,
  empty: (file: string) => t`${file} is empty.`,
  noRows: (file: string) => t`${file} has no rows under its column names.`,
  noDates: (file: string) => t`${file} has no column of dates with a day, month and year, such as 31/01/2026.`,
  nothingKnown: (file: string) => t`${file} has no column that is read as stools, foods, symptoms or medicines.`,
  noFoods: (file: string) =>
    t`${file} names no foods, only meals or their nutrients. Choose an export that lists each food, such as Cronometer’s “Food & Recipe Entries”.`,
  noSuchPerson: (file: string, name: string) => t`${file} has no rows of “${{ name: cut(name) }}”.`,
  noSuchColumn: (file: string, number: number) => t`${file} has no column ${number}.`,
  notTimes: (file: string, number: number) => t`Column ${number} of ${file} holds no dates or times.`,
  caraCarePoints: () =>
    t`Choose Cara Care’s three files together. tracking_data_points, which has the times, is missing.`,
};

/** Why a row is left out. */
export const reasons = {
  openQuote: () => t`A quotation mark is opened and never closed`,
  extraCells: () => t`It has more cells than there are columns: a comma in a text may need quotation marks`,
  noDate: () => t`It has no date`,
  noTime: () => t`It has no time of day`,
  badDate: (text: string) => t`“${{ text: cut(text) }}” is not a date`,
  badTime: (text: string) => t`“${{ text: cut(text) }}” is not a time of day`,
  noType: () => t`The stool has no Bristol type`,
  onlyRatings: () => t`It has no Bristol type, so only its symptoms are kept`,
  badType: (text: string) => t`“${{ text: cut(text) }}” is not a Bristol type from 1 to 7`,
  noCount: () => t`It has no number of stools`,
  badCount: (text: string) => t`“${{ text: cut(text) }}” is not a number of stools, so the row counts as one at most`,
  badValue: (column: string, text: string) => t`“${{ text: cut(text) }}” is not a value that ${column} can have`,
  outOfRange: (field: string) =>
    ['at', 'offset', 'day'].includes(field)
      ? t`Its date or time is out of range`
      : t`A value is out of range (${field})`,
  noRating: (symptom: string) => t`“${{ symptom: cut(symptom) }}” has no rating that can be read`,
  noPlace: (what: string) => t`Gut Diary has no place for “${{ what: cut(what) }}”`,
  nothing: () => t`It holds nothing that can be read`,
  noPerson: () => t`It does not say whose it is`,
  deleted: () => t`It is marked as deleted`,
  noKind: () => t`It has no kind`,
  noFood: () => t`The meal names no food`,
  noMedicine: () => t`It names no medicine`,
  stressAlone: () => t`Stress is kept with a stool or gas, and that day has neither`,
  mealsMissing: () => t`Its foods are in tracking_meal_items, which was not chosen`,
  orphanMeal: () => t`It belongs to a meal that is not in the export`,
  unknownCustomFood: () => t`One of its foods is missing from custom_food_items`,
};

/** What the user should know of how a file was read. */
export const notices = {
  intensityAsType: () =>
    t`mySymptoms gives each bowel movement an “Intensity”. It is read as the Bristol type: check a few.`,
  windows1252: (file: string) => t`${file} is not in UTF-8, and is read as Windows-1252. Check its accented letters.`,
  deviceZone: () => t`The file’s times are in UTC. They are shown in this device’s time zone.`,
  approximateMeals: () => t`Meals with no clock time are kept as approximate.`,
  approximateEvents: () =>
    t`Stools and gas with no clock time are placed in the middle of their day, or part of the day, and kept as approximate.`,
  carriedDates: () => t`Rows with a time but no date take the date of the row above.`,
  scale: (column: string, low: number, high: number) =>
    t`“${{ column: cut(column) }}” is read as a scale from ${low} to ${high}.`,
  countPerDay: (column: string) =>
    t`“${{ column: cut(column) }}” is read as the day’s number of stools. Those with no type of their own count as stools, but in no Bristol figure.`,
  countPerRow: (column: string) => t`“${{ column: cut(column) }}” is read as the number of stools of that row’s type.`,
  countsAddUp: (column: string) =>
    t`“${{ column: cut(column) }}” is read as a number of stools, and a day’s rows are added up. With no type, they are in no Bristol figure.`,
  strayDays(rows: { file: string; line: number; day: string }[], more: number) {
    const dates = rows.map(({ file, line, day }) => t`${day} (${file}, line ${line})`).join(', ');
    return plural(more, {
      0: `Check the year of ${dates}, far from the other dates. Dates are kept as written.`,
      other: `Check the year of ${dates} and # more, far from the other dates. Dates are kept as written.`,
    });
  },
  unusedColumns: (names: string[]) => t`These columns are not imported: ${{ columns: quoted(names) }}.`,
  amounts: () => t`Amounts and nutrients are not imported.`,
  stoolPerColumn: (names: string[]) => t`Each of these columns is read as a stool: ${{ columns: quoted(names) }}.`,
  noTypes: () => t`Stools with no type count as stools, but in no Bristol figure.`,
  wordsRead(name: string, reading: WordReading, cells: string[]) {
    const [column, words] = [cut(name), quoted(cells)];
    return {
      yes: t`Under “${column}”, read as yes: ${words}.`,
      no: t`Under “${column}”, read as none: ${words}.`,
      note: t`Under “${column}”, kept only as a note: ${words}.`,
      medicine: t`Under “${column}”, read as a dose: ${words}.`,
    }[reading];
  },
  unusedSheet: (cause: string) => t`Left out: ${cause}`,
};

/** Written into imported entries, and so never translated: a day's note would gain the line again in each language. */
export const notes = {
  labelled: (label: string, text: string) => (label ? `${label}: ${text}` : text),
  colour: 'Colour',
};
