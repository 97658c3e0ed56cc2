// What the sheets of an xlsx file share: their names, their texts, their date formats and their calendar.
import type { Job } from '../../../job';
import { readXml, unescapeXml, type Attributes } from './xml';

export interface Workbook {
  sheets: { name: string; xml: Uint8Array }[];
  strings: string[];
  /** By the number of a cell's style. */
  isDateStyle: boolean[];
  /** The number that stands for 1 January 1970. */
  serialOf1970: number;
}

/** The numbers of the built-in formats of dates and times, the East Asian and Thai ones included. */
const DATE_FORMATS = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8]|7[1-9]|8[01])$/;

/** What a format shows as it stands, its colours and locales, and fractions of a second. */
const NO_PLACEHOLDER = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|s[.,]0+/gi;

function showsDate(format: string): boolean {
  const placeholders = format.replace(NO_PLACEHOLDER, '');
  return placeholders.split(';').some((section) => /[dmyhs]/i.test(section) && !/[0#?]/.test(section));
}

/** Excel writes characters that XML cannot hold as `_x000D_`. */
export const unescapeCell = (text: string): string =>
  text.includes('_x') ? text.replace(/_x([\da-f]{4})_/gi, (_, hex) => String.fromCharCode(Number(`0x${hex}`))) : text;

/** Joins the runs of a formatted text, without the hints on how to pronounce it. */
export function textRuns() {
  const runs: string[] = [];
  return {
    close(name: string, text: string): void {
      if (name === 't') runs.push(text);
      else if (name === 'rPh') runs.pop();
    },
    take: (): string => unescapeCell(runs.splice(0).join('')),
  };
}

function* readStrings(xml: Uint8Array): Job<string[]> {
  const [strings, runs] = [[] as string[], textRuns()];
  yield* readXml(xml, { close: (name, text) => (name === 'si' ? strings.push(runs.take()) : runs.close(name, text)) });
  return strings;
}

function* readStyles(xml: Uint8Array): Job<boolean[]> {
  const isDateStyle: boolean[] = [];
  const ownFormats = new Map<string, boolean>();
  let isInCellStyles = false;
  yield* readXml(xml, {
    open(name, attributes) {
      const { numFmtId = '0', formatCode = '' } = attributes();
      if (name === 'numFmt') ownFormats.set(numFmtId, showsDate(unescapeXml(formatCode)));
      if (name === 'xf' && isInCellStyles) isDateStyle.push(ownFormats.get(numFmtId) ?? DATE_FORMATS.test(numFmtId));
      isInCellStyles ||= name === 'cellXfs';
    },
  });
  return isDateStyle;
}

/** Takes the unpacked files by their paths, and throws where one that it needs is missing. */
export function* readWorkbook(parts: Map<string, Uint8Array>): Job<Workbook> {
  const find = (target: string) => parts.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`);
  function part(target: string): Uint8Array {
    const bytes = find(target);
    if (!bytes) throw new RangeError('A part of the workbook is missing');
    return bytes;
  }
  const book: Workbook = { sheets: [], strings: [], isDateStyle: [], serialOf1970: 25_569 };
  const links: Attributes[] = [];
  yield* readXml(part('_rels/workbook.xml.rels'), { open: (_, attributes) => links.push(attributes()) });
  const linkTo = (kind: string, id?: string) =>
    links.find(({ Type, Id }) => Type?.endsWith(`/${kind}`) && Id === (id ?? Id))?.Target;

  yield* readXml(part('workbook.xml'), {
    open(element, attributes) {
      const { name = '', date1904, ...others } = attributes();
      if (date1904 === '1' || date1904 === 'true') book.serialOf1970 = 24_107;
      const [, id] = Object.entries(others).find(([key]) => key.endsWith(':id')) ?? [];
      const target = element === 'sheet' && id && linkTo('worksheet', id);
      if (target) book.sheets.push({ name: unescapeCell(unescapeXml(name)), xml: part(target) });
    },
  });
  // Either may be written without a link. Lost texts show when a cell asks for one, but lost styles would not.
  const strings = find(linkTo('sharedStrings') ?? 'sharedStrings.xml');
  const stylesLink = linkTo('styles');
  const styles = stylesLink ? part(stylesLink) : find('styles.xml');
  if (strings) book.strings = yield* readStrings(strings);
  if (styles) book.isDateStyle = yield* readStyles(styles);
  return book;
}
