import { PDFHexString, PDFName, type PDFContext, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';
import { stage, type Job } from '../../job';
import type { Flow } from './flow';
import { SEE_THROUGH, type Page } from './page';
import type { Picture } from './pictures';
import { addStructure } from './structure';

/** Puts the drawn pages into the file, with the outline and the tags that a screen reader needs. */
export function* bind(file: PDFDocument, flow: Flow, images: Map<Picture, PDFRef>): Job<void> {
  const { context, catalog } = file;
  const pages = yield* stage(0, 0.85, addPages(file, flow, images));
  const bookmarks = pages.flatMap((page, index) =>
    (flow.pages[index] as Page).headings.map((heading) => ({ ...heading, page })),
  );
  catalog.set(PDFName.of('Outlines'), outlineOf(context, bookmarks));
  catalog.set(PDFName.of('StructTreeRoot'), yield* stage(0.85, 1, addStructure(context, flow.tags, pages)));
  catalog.set(PDFName.of('MarkInfo'), context.obj({ Marked: true }));
}

function* addPages(file: PDFDocument, { pages, size, type }: Flow, images: Map<Picture, PDFRef>): Job<PDFRef[]> {
  const { context } = file;
  const refs: PDFRef[] = [];
  for (const [index, page] of pages.entries()) {
    yield index / pages.length;
    const { node, ref } = file.addPage([size.width, size.height]);
    for (const [face, { embedded }] of Object.entries(type.faces))
      node.setFontDictionary(PDFName.of(face), embedded.ref);
    for (const picture of page.pictures) node.setXObject(PDFName.of(picture.name), images.get(picture) as PDFRef);
    if (page.pictures.size) node.setExtGState(PDFName.of(SEE_THROUGH), context.obj({ BM: 'Multiply' }));
    const content = context.stream(zlibSync(strToU8(page.takeContent())), { Filter: 'FlateDecode' });
    node.addContentStream(context.register(content));
    node.set(PDFName.of('StructParents'), context.obj(index));
    refs.push(ref);
  }
  return refs;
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
