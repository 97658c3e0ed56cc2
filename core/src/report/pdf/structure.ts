// The structure tree of a tagged PDF: ISO 32000-1, 14.7 and 14.8.
import { copyStringIntoBuffer, PDFHexString, PDFObject, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { Job } from '../../job';
import { Tag } from './tag';

const TAGS_A_STEP = 500;

/** An object in the file's own syntax. Ten years have half a million tags, which as pdf-lib's dictionaries fill the memory. */
class Written extends PDFObject {
  constructor(private readonly syntax: string) {
    super();
  }

  override sizeInBytes(): number {
    return this.syntax.length;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    return copyStringIntoBuffer(this.syntax, buffer, offset);
  }
}

/** Returns the tree's root. It empties `tags` as it goes, to make room. */
export function* addStructure(context: PDFContext, tags: Tag, pages: PDFRef[]): Job<PDFRef> {
  /** For each page, the tag of each of its marks. */
  const owners = pages.map((): PDFRef[] => []);
  let [tagCount, progress] = [0, 0];

  function* addTag(tag: Tag, parent: PDFRef): Job<PDFRef> {
    if (tagCount++ % TAGS_A_STEP === 0) yield progress;
    const ref = context.nextRef();
    const children: (PDFRef | number | string)[] = [];
    let firstPage: PDFRef | undefined;
    for (const child of tag.children.splice(0)) {
      if (child instanceof Tag) {
        children.push(yield* addTag(child, ref));
        continue;
      }
      const page = pages[child.page];
      firstPage ??= page;
      children.push(page === firstPage ? child.id : `<</Type/MCR/Pg ${page}/MCID ${child.id}>>`);
      (owners[child.page] as PDFRef[])[child.id] = ref;
      progress = Math.max(progress, child.page / pages.length);
    }
    const page = firstPage ? `/Pg ${firstPage}` : '';
    const entries = [`/S/${tag.role}`, attributesOf(tag), page, `/P ${parent}`, `/K[${children.join(' ')}]`];
    context.assign(ref, new Written(['<<', ...entries, '>>'].join('')));
    return ref;
  }

  const root = context.nextRef();
  const document = yield* addTag(tags, root);
  const Nums = owners.flatMap((refs, page) => [page, context.register(new Written(`[${refs.join(' ')}]`))]);
  context.assign(
    root,
    context.obj({ Type: 'StructTreeRoot', K: document, ParentTree: { Nums }, ParentTreeNextKey: pages.length }),
  );
  return root;
}

function attributesOf({ heads, figure }: Tag): string {
  if (heads) return `/A<</O/Table/Scope/${heads.scope}/RowSpan ${heads.rows}>>`;
  return figure ? `/A<</O/Layout/BBox[${figure.bounds.join(' ')}]>>/Alt${PDFHexString.fromText(figure.alt)}` : '';
}
