import { PDFHexString, PDFName, type PDFContext, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { stage, type Job } from '../../job';
import { compress } from './compress';
import type { Flow } from './flow';
import type { Page } from './page';

/** Puts the drawn pages into the file, with their outline. */
export function* bind(file: PDFDocument, { pages, size, type }: Flow): Job<void> {
  const { context, catalog } = file;
  const bookmarks: Bookmark[] = [];
  for (const [index, { operators, headings }] of pages.entries()) {
    const streams = yield* stage(index / pages.length, (index + 1) / pages.length, compress(operators));
    const { node, ref } = file.addPage([size.width, size.height]);
    for (const [face, { embedded }] of Object.entries(type.faces))
      node.setFontDictionary(PDFName.of(face), embedded.ref);
    for (const bytes of streams)
      node.addContentStream(context.register(context.stream(bytes, { Filter: 'FlateDecode' })));
    bookmarks.push(...headings.map((heading) => ({ ...heading, page: ref })));
  }
  catalog.set(PDFName.of('Outlines'), outlineOf(context, bookmarks));
}

type Bookmark = Page['headings'][number] & { page: PDFRef };

function outlineOf(context: PDFContext, bookmarks: Bookmark[]): PDFRef {
  const root = context.nextRef();
  const refs = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, page, top }, index) => {
    const links = { Parent: root, Prev: refs[index - 1], Next: refs[index + 1] };
    const item = { Title: PDFHexString.fromText(title), Dest: [page, 'XYZ', null, top, null], ...links };
    context.assign(refs[index] as PDFRef, context.obj(item));
  });
  context.assign(root, context.obj({ Type: 'Outlines', First: refs[0], Last: refs.at(-1), Count: refs.length }));
  return root;
}
