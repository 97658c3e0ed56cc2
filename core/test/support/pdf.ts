import { getDocumentProxy } from 'unpdf';

/** Reads a PDF with pdf.js, which shares no code with the writer. Each page's `text` is in drawing order, on one line. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const pieces = (await page.getTextContent()).items
      .filter(({ str }) => str.trim())
      .map(({ str, transform, width, height }) => ({ text: str, x: transform[4], y: transform[5], width, height }));
    const [, , width, height] = page.view;
    pages.push({
      width,
      height,
      pieces,
      text: pieces
        .map(({ text }) => text)
        .join(' ')
        .replace(/\s+/g, ' '),
    });
  }
  return { pages, text: pages.map(({ text }) => text).join('\n') };
}
