import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { Job } from '../../job';
import type { Paper } from '../options';
import { Flow } from './flow';
import type { Face, FontFiles } from './style';
import { embedTypeface } from './typeface';
import { createTypesetter } from './typesetter';

/** A page of calendars, compressed in one go, would hold up a phone's screen. */
const OPERATORS_A_STREAM = 120;

/** Awaited between slow steps. */
type Wait = () => Promise<void> | void;

/** An empty PDF: draw on `flow`, run `bind`, then `save`. */
export async function startDocument(title: string, paper: Paper, fonts: FontFiles, pause: Wait) {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator('Gut Diary');
  document.setLanguage('en-GB');

  async function embed(face: Face) {
    await pause();
    return embedTypeface(document, fonts[face]);
  }
  const faces = { regular: await embed('regular'), bold: await embed('bold'), serif: await embed('serif') };
  const flow = new Flow(createTypesetter(faces), paper);

  return {
    flow,

    /** Compresses the drawn pages into the document. */
    *bind(): Job<void> {
      const { context } = document;
      for (const [index, { operators }] of flow.pages.entries()) {
        const { node } = document.addPage([flow.size.width, flow.size.height]);
        for (const [face, { ref }] of Object.entries(faces)) node.setFontDictionary(PDFName.of(face), ref);
        for (let start = 0; start < operators.length; start += OPERATORS_A_STREAM) {
          const content = `${operators.slice(start, start + OPERATORS_A_STREAM).join('\n')}\n`;
          node.addContentStream(context.register(context.flateStream(content)));
          yield (index + start / operators.length) / flow.pages.length;
        }
      }
    },

    async save(pause: Wait): Promise<Uint8Array> {
      for (const face of Object.values(faces)) {
        await face.finish();
        await pause();
      }
      // Plain cross-references, which the oldest hospital system can read.
      return document.save({ useObjectStreams: false });
    },
  };
}
