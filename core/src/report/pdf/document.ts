import fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import { runJob, stage, type Pause } from '../../job';
import type { Paper } from '../options';
import { bind } from './bind';
import { Flow } from './flow';
import type { Face, FontFiles } from './style';
import { embedTypeface } from './typeface';
import { createTypesetter } from './typesetter';

/** pdf-lib lets the screen draw after writing this many. */
const OBJECTS_A_STEP = 200;

/** An empty PDF: draw on `flow`, then call `finishDocument`. */
export async function startDocument(title: string, paper: Paper, fonts: FontFiles, pause: Pause) {
  // fontkit may just have loaded, which is a long step.
  await pause(0);
  // With pdf-lib's own metadata, the bytes would depend on the clock.
  const file = await PDFDocument.create({ updateMetadata: false });
  file.setTitle(title, { showInWindowTitleBar: true });
  file.setCreator('Gut Diary');
  file.setLanguage('en-GB');
  file.registerFontkit(fontkit);

  async function embed(face: Face) {
    await pause(0.5);
    return embedTypeface(file, fonts[face]);
  }
  const faces = { regular: await embed('regular'), bold: await embed('bold'), serif: await embed('serif') };
  return { file, flow: new Flow(createTypesetter(faces), paper) };
}

export async function finishDocument(file: PDFDocument, flow: Flow, pause: Pause): Promise<Uint8Array> {
  await runJob(stage(0, 0.9, bind(file, flow)), pause);
  // `save` would cut down all three fonts in one step.
  for (const { embedded } of Object.values(flow.type.faces)) {
    await pause(0.9);
    await embedded.embed();
  }
  await pause(0.9);
  // Object streams would halve the size, but pdf-lib lists a year's tags for them in one step of seconds.
  const bytes = await file.save({ useObjectStreams: false, objectsPerTick: OBJECTS_A_STEP });
  await pause(1);
  return bytes;
}
