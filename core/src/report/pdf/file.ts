// Only pdf-lib's objects and its writer are used. The app's bundles leave out the rest: see app/metro.config.js.
import { PDFContext, PDFHexString, PDFString, PDFWriter, type PDFRef } from '@cantoo/pdf-lib';
import { stage, type Job } from '../../job';
import { compress } from './compress';
import type { Page } from './page';

/** pdf-lib lets the screen draw after writing this many. */
const OBJECTS_A_STEP = 20;

export const emptyFile = (): PDFContext => PDFContext.create();

interface Contents {
  title: string;
  size: { width: number; height: number };
  fonts: Record<string, PDFRef>;
  pages: Page[];
}

/** Puts the drawn pages into the file, with what a screen reader needs: a language, a title and an outline. */
export function* bind(file: PDFContext, { title, size, fonts, pages }: Contents): Job<void> {
  const tree = file.nextRef();
  const leaves: PDFRef[] = [];
  const bookmarks: Bookmark[] = [];
  for (const [index, { operators, headings }] of pages.entries()) {
    const streams = yield* stage(index / pages.length, (index + 1) / pages.length, compress(operators));
    const Contents = streams.map((bytes) => file.register(file.stream(bytes, { Filter: 'FlateDecode' })));
    const MediaBox = [0, 0, size.width, size.height];
    const page = file.register(
      file.obj({ Type: 'Page', Parent: tree, MediaBox, Resources: { Font: fonts }, Contents }),
    );
    leaves.push(page);
    bookmarks.push(...headings.map((heading) => ({ ...heading, page })));
  }
  file.assign(tree, file.obj({ Type: 'Pages', Kids: leaves, Count: leaves.length }));
  const catalogue = file.obj({
    Type: 'Catalog',
    Pages: tree,
    Outlines: outlineOf(file, bookmarks),
    Lang: PDFString.of('en-GB'),
    ViewerPreferences: { DisplayDocTitle: true },
  });
  const info = file.obj({ Title: PDFHexString.fromText(title), Creator: PDFString.of('Gut Diary') });
  file.trailerInfo = { Root: file.register(catalogue), Info: file.register(info) };
}

/** With plain cross-references, which the oldest hospital system can read. */
export const bytesOf = (file: PDFContext): Promise<Uint8Array> =>
  PDFWriter.forContext(file, OBJECTS_A_STEP).serializeToBuffer();

type Bookmark = Page['headings'][number] & { page: PDFRef };

function outlineOf(file: PDFContext, bookmarks: Bookmark[]): PDFRef {
  const root = file.nextRef();
  const refs = bookmarks.map(() => file.nextRef());
  bookmarks.forEach(({ title, page, top }, index) => {
    const links = { Parent: root, Prev: refs[index - 1], Next: refs[index + 1] };
    const item = { Title: PDFHexString.fromText(title), Dest: [page, 'XYZ', null, top, null], ...links };
    file.assign(refs[index] as PDFRef, file.obj(item));
  });
  file.assign(root, file.obj({ Type: 'Outlines', First: refs[0], Last: refs.at(-1), Count: refs.length }));
  return root;
}
