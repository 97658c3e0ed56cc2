import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openFiles } from '../../../src/files/import/files/open';
import { file, noPause, read } from './support';
import { sheetOf, workbook } from './workbook';

const cellsOf = async (bytes) => (await openFiles([file(bytes)], noPause))[0].rows.map(({ cells }) => cells);

test('texts are read as Excel and other programs write them', async () => {
  const strings = `<x:sst xmlns:x="main"><x:si><x:t>Tea &amp;amp; &#128169;&#x1F4A9;&#233;</x:t></x:si><x:si><x:t/></x:si>
    <x:si><x:r><x:t xml:space="preserve">two </x:t></x:r><x:r><x:t>runs_x000A_here</x:t></x:r><x:rPh><x:t>ふ</x:t></x:rPh></x:si></x:sst>`;
  const row = `<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c><c t="s"><v>2</v></c><c t="b"><v>1</v></c>
    <c t="e"><v>#N/A</v></c><c t="str"><f>A1</f><v>result</v></c><c r="H1"><f>2*2</f><v>4.0</v></c></row>`;
  expect(await cellsOf(sheetOf(row, { 'xl/sharedStrings.xml': strings }))).toEqual([
    ['Tea &amp; 💩💩é', '', 'two runs\nhere', 'true', '', 'result', '', '4'],
  ]);
});

test.each([
  ['dd/mm/yyyy\\ hh:mm', '2026-03-02 12:00:00'],
  ['[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy;@', '2026-03-02 12:00:00'],
  ['yyyy-mm-dd h:mm:ss.000 AM/PM', '2026-03-02 12:00:00'],
  ['General', '46083.5'],
  ['&quot;Stool type &quot;General', '46083.5'],
  ['[Red]0.0 \\d\\a\\y\\s', '46083.5'],
])('a number formatted as %s is %s', async (format, text) => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/></cellXfs></styleSheet>`;
  const row = '<row><c s="1"><v>46083.5</v></c><c><v>4</v></c></row>';
  expect(await cellsOf(sheetOf(row, { 'xl/styles.xml': styles }))).toEqual([[text, '4']]);
});

test('a workbook that counts from 1904, or spells its dates out, gives the same dates', async () => {
  const book = '<workbook><workbookPr date1904="1"/><sheets><sheet name="Log" r:id="r1"/></sheets></workbook>';
  const row = '<row><c s="1"><v>44621.5</v></c><c s="1"><v>0.5</v></c><c t="d"><v>2026-03-02T12:00:00</v></c></row>';
  expect(await cellsOf(sheetOf(row, { 'xl/workbook.xml': book }))).toEqual([
    ['2026-03-02 12:00:00', '12:00:00', '2026-03-02 12:00:00'],
  ]);
});

test('a remark beside the table does not cost its row', async () => {
  const rows = [['Time', 'Type'], ...[1, 2].map((day) => [new Date(`2026-03-0${day}T08:00Z`), 4])];
  rows[2].push('', 'see Dr');
  expect((await read(file(workbook({ Log: rows })))).stools).toHaveLength(2);
});

test('a long workbook is read in many steps, and no character is cut between two', async () => {
  const rows = Array.from({ length: 3000 }, (_, row) => [`${row}`, `${'é'.repeat(row % 7)}${'💩€'.repeat(20)}`]);
  const progress = new Set();
  const [table] = await openFiles([file(workbook({ Log: rows }))], (share) => void progress.add(share));
  expect(table.rows.map(({ cells }) => cells)).toEqual(rows);
  expect(progress.size).toBeGreaterThan(10);
});

test('a workbook opens that links to shared texts it lacks, or has texts and styles it does not link to', async () => {
  const row = '<row><c s="1"><v>46083.5</v></c><c t="s"><v>0</v></c></row>';
  const links =
    '<Relationships><Relationship Id="r1" Type="/worksheet" Target="worksheets/sheet1.xml"/></Relationships>';
  const parts = { 'xl/_rels/workbook.xml.rels': links, 'xl/sharedStrings.xml': '<sst><si><t>tea</t></si></sst>' };
  expect(await cellsOf(sheetOf(row, parts))).toEqual([['2026-03-02 12:00:00', 'tea']]);

  const lacking = (bytes) => zipSync(unzipSync(bytes, { filter: ({ name }) => name !== 'xl/sharedStrings.xml' }));
  expect(await cellsOf(lacking(workbook({ Log: [['tea', 4]] })))).toEqual([['tea', '4']]);
  await expect(cellsOf(lacking(sheetOf(row)))).rejects.toThrow('damaged');
});

test('a date with a zone and a truth value in words are kept', async () => {
  const row = '<row><c t="d"><v>2026-03-02T08:00:00+01:00</v></c><c t="b"><v>true</v></c></row>';
  expect(await cellsOf(sheetOf(row))).toEqual([['2026-03-02T08:00:00+01:00', 'true']]);
});

test('a tag is read whole wherever a piece of the file ends, even with ">" in an attribute', async () => {
  const format = '<numFmt formatCode="[>=1]d/m/yyyy;[>0]h:mm" numFmtId="164"/>';
  const row = '<row><c s="0"><v>46083.5</v></c></row>';
  for (let cut = 1; cut < format.length; cut++) {
    const styles = `${'<styleSheet>'.padEnd(2 ** 13 - cut)}${format}<cellXfs><xf numFmtId="164"/></cellXfs></styleSheet>`;
    expect(await cellsOf(sheetOf(row, { 'xl/styles.xml': styles }))).toEqual([['2026-03-02 12:00:00']]);
  }
});
