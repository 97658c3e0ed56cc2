import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { recordsSource } from '../../src/report/gather';
import { SECTIONS } from '../../src/report/options';
import { printReport } from '../../src/report/printReport';
import { reportMaker } from '../../src/report/reportMaker';
import { readPdf } from '../support/pdf';

const font = (path) =>
  new Uint8Array(readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}`)));

export const fonts = {
  regular: font('noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: font('noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
  serif: font('source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf'),
};

export const MARCH = { from: '2026-03-01', to: '2026-03-30' };
export const OPTIONS = { range: MARCH, sections: SECTIONS, paper: 'a4', today: '2026-06-01' };

/** As in a browser, which can send its worker only plain data. */
const makeReport = reportMaker((report, ...rest) => printReport(structuredClone(report), ...rest));

export const make = (records, options = {}) => makeReport(recordsSource(records), { ...OPTIONS, ...options }, fonts);

export async function print(records, options = {}) {
  const made = await make(records, options);
  if (!made.ok) throw new Error(made.message);
  return { made, ...(await readPdf(made.bytes)) };
}
