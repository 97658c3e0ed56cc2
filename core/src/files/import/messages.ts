const MAX_QUOTED = 40;
const quoted = (text: string) => `“${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text}”`;

export const sourceNames = {
  own: 'Gut Diary',
  mySymptoms: 'mySymptoms',
  caraCare: 'Cara Care',
  bearable: 'Bearable',
  poopTracker: 'Poop Tracker',
  spreadsheet: 'Spreadsheet',
};

export type Source = keyof typeof sourceNames;

/** Why a whole file cannot be read. */
export const refusals = {
  tooLarge: (megabytes: number) =>
    `The files hold more than ${megabytes} MB once unpacked, the most that one import takes. Export a shorter period.`,
  tooManyEntries: (thousands: number) =>
    `The files hold more than ${thousands} thousand entries and foods, the most that one import takes. Export a shorter period.`,
  vast: (file: string) => `${file} has values in cells far outside its table. Delete them, or save the sheet as CSV.`,
  openQuotes: (file: string) => `${file} has many quotation marks that are never closed. Save it as CSV again.`,
  wrongKind: (file: string, kind: string) => `${file} is ${kind}. Choose a CSV, TSV or xlsx file.`,
  kinds: {
    pdf: 'a PDF',
    picture: 'a picture',
    oldExcel: 'an old Excel workbook, or one with a password',
    database: 'a database',
    markup: 'a web page or an XML file',
    json: 'a JSON file',
    archive: 'an archive or a document with no table that can be read',
    binary: 'not text',
  },
  backup: (file: string) => `${file} is a Gut Diary backup. Open it under Settings, Backup.`,
  damaged: (file: string) => `${file} is damaged or incomplete. Export or save it again.`,
  empty: (file: string) => `${file} is empty.`,
  noRows: (file: string) => `${file} has no rows under its column names.`,
  noDates: (file: string) => `${file} has no column of dates with a day, month and year, such as 31/01/2026.`,
  noTypes: (file: string) =>
    `${file} has no column of Bristol types (1 to 7), of foods or of stools a day. If it has one, name it “Bristol type”, “Foods” or “Stool count”.`,
  noSuchColumn: (file: string, number: number) => `${file} has no column ${number}.`,
  notTimes: (file: string, number: number) => `Column ${number} of ${file} holds no dates or times.`,
  caraCarePoints: 'Choose Cara Care’s three files together. tracking_data_points, which has the times, is missing.',
};

/** Why a row is left out. */
export const reasons = {
  openQuote: 'A quotation mark is opened and never closed',
  extraCells: 'It has more cells than there are columns: a comma in a text may need quotation marks',
  noDate: 'It has no date',
  noTime: 'It has no time of day',
  badDate: (text: string) => `${quoted(text)} is not a date`,
  badTime: (text: string) => `${quoted(text)} is not a time of day`,
  noType: 'The stool has no Bristol type',
  onlyRatings: 'It has no Bristol type, so only its ratings of the day are kept',
  badType: (text: string) => `${quoted(text)} is not a Bristol type from 1 to 7`,
  noCount: 'It has no number of stools',
  badCount: (text: string) => `${quoted(text)} is not a number of stools, so the row counts as one at most`,
  badValue: (column: string, text: string) => `${quoted(text)} is not a value that ${column} can have`,
  invalid: (problem: string) => `A value is out of range (${problem})`,
  noRating: (symptom: string) => `${quoted(symptom)} has no rating that can be read`,
  noPlace: (what: string) => `Gut Diary has no place for ${quoted(what)}`,
  noKind: 'It has no kind',
  noFood: 'The meal names no food',
  noMedicine: 'It names no medicine',
  stressAlone: 'Stress is kept with a stool or gas, and that day has neither',
  mealsMissing: 'Its foods are in tracking_meal_items, which was not chosen',
  orphanMeal: 'It belongs to a meal that is not in the export',
  unknownCustomFood: 'One of its foods is missing from custom_food_items',
};

/** What the user should know of how a file was read. */
export const notices = {
  intensityAsType: 'mySymptoms gives each bowel movement an “Intensity”. It is read as the Bristol type: check a few.',
  windows1252: (file: string) => `${file} is not in UTF-8, and is read as Windows-1252. Check its accented letters.`,
  deviceZone: 'The file’s times are in UTC. They are shown in this device’s time zone.',
  approximateMeals: 'Meals with no clock time are kept as approximate.',
  approximateEvents:
    'Stools and gas with no clock time are placed in the middle of their day, or part of the day, and kept as approximate.',
  carriedDates: 'Rows with a time but no date take the date of the row above.',
  scale: (column: string, low: number, high: number) => `${quoted(column)} is read as a scale from ${low} to ${high}.`,
  countPerDay: (column: string) =>
    `${quoted(column)} is read as the day’s number of stools. Those with no type of their own count as stools, but in no Bristol figure.`,
  countPerRow: (column: string) => `${quoted(column)} is read as the number of stools of that row’s type.`,
  countsAddUp: (column: string) =>
    `${quoted(column)} is read as a number of stools, and a day’s rows are added up. With no type, they are in no Bristol figure.`,
  strayDays: (rows: { file: string; line: number; day: string }[], more: number) =>
    `Check the year of ${rows.map(({ file, line, day }) => `${day} (${file}, line ${line})`).join(', ')}${more ? ` and ${more} more` : ''}, far from the other dates. Dates are kept as written.`,
  unusedColumns: (names: string[]) => `These columns are not imported: ${names.map(quoted).join(', ')}.`,
  unusedSheet: (cause: string) => `Left out: ${cause}`,
};

/** Written into imported entries. */
export const notes = {
  labelled: (label: string, text: string) => `${label}: ${text}`,
  colour: 'Colour',
};

export const unnamedColumn = (number: number): string => `Column ${number}`;
