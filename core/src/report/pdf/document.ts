import fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import { runJob, type Pause } from '../../job';
import type { Paper } from '../options';
import { bind } from './bind';
import { Flow } from './flow';
import type { Face, FontFiles } from './style';
import { embedTypeface } from './typeface';
import { createTypesetter } from './typesetter';

/** pdf-lib lets the screen draw after writing this many. */
const OBJECTS_A_STEP = 2000;

/** An empty PDF: draw on `flow`, then call `finishDocument`. */
export async function startDocument(title: string, paper: Paper, fonts: FontFiles) {
  // With pdf-lib's own metadata, the bytes would depend on the clock.
  const file = await PDFDocument.create({ updateMetadata: false });
  file.setTitle(title, { showInWindowTitleBar: true });
  file.setCreator('Gut Diary');
  file.setLanguage('en-GB');
  file.registerFontkit(fontkit);

  const embed = (face: Face) => embedTypeface(file, fonts[face]);
  const faces = { regular: await embed('regular'), bold: await embed('bold'), serif: await embed('serif') };
  return { file, flow: new Flow(createTypesetter(faces), paper) };
}

export async function finishDocument(file: PDFDocument, flow: Flow, pause: Pause): Promise<Uint8Array> {
  await runJob(bind(file, flow), pause);
  // Object streams would halve the size, but pdf-lib lists a year's tags for them in one step of seconds.
  return file.save({ useObjectStreams: false, objectsPerTick: OBJECTS_A_STEP });
}
