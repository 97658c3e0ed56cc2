// The structure tree of a tagged PDF: ISO 32000-1, 14.7 and 14.8.
import { PDFHexString, type PDFContext, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';
import type { Job } from '../../job';
import { Tag } from './tag';

const TAGS_A_STEP = 200;

/** Returns the tree's root. */
export function* addStructure(context: PDFContext, tags: Tag, pages: PDFRef[]): Job<PDFRef> {
  /** For each page, the tag of each of its marks. */
  const owners = pages.map((): PDFRef[] => []);
  let [tagCount, progress] = [0, 0];

  function* addTag(tag: Tag, parent: PDFRef): Job<PDFRef> {
    if (tagCount++ % TAGS_A_STEP === 0) yield progress;
    const ref = context.nextRef();
    const children: (PDFObject | number)[] = [];
    let firstPage: PDFRef | undefined;
    for (const child of tag.children) {
      if (child instanceof Tag) {
        children.push(yield* addTag(child, ref));
        continue;
      }
      const page = pages[child.page];
      firstPage ??= page;
      children.push(page === firstPage ? child.id : context.obj({ Type: 'MCR', Pg: page, MCID: child.id }));
      (owners[child.page] as PDFRef[])[child.id] = ref;
      progress = Math.max(progress, child.page / pages.length);
    }
    const Alt = tag.figure && PDFHexString.fromText(tag.figure.alt);
    const K = children.length === 1 ? children[0] : children;
    context.assign(ref, context.obj({ S: tag.role, A: attributesOf(tag), Alt, Pg: firstPage, P: parent, K }));
    return ref;
  }

  const root = context.nextRef();
  const document = yield* addTag(tags, root);
  const Nums: (PDFRef | number)[] = [];
  for (const [page, refs] of owners.entries()) {
    yield 1;
    Nums.push(page, context.register(context.obj(refs)));
  }
  context.assign(
    root,
    context.obj({ Type: 'StructTreeRoot', K: document, ParentTree: { Nums }, ParentTreeNextKey: pages.length }),
  );
  return root;
}

function attributesOf({ heads, figure }: Tag) {
  if (heads) return { O: 'Table', Scope: heads.scope, RowSpan: heads.rows };
  return figure && { O: 'Layout', BBox: figure.bounds };
}
