import fontkit from '@cantoo/fontkit';
import { PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { between, runJob, type Pause } from '../../job';
import type { Paper } from '../options';
import { bind } from './bind';
import { Flow } from './flow';
import { Pictures, type Picture } from './pictures';
import type { Face, FontFiles } from './style';
import type { SystemType } from './systemType';
import { embedTypeface } from './typeface';
import { createTypesetter } from './typesetter';

/** pdf-lib lets the screen draw after writing this many. */
const OBJECTS_A_STEP = 2000;

interface About {
  title: string;
  locale: string;
  paper: Paper;
}

/** An empty PDF: draw on `flow`, then call `finishDocument`. */
export async function startDocument({ title, locale, paper }: About, fonts: FontFiles, system?: SystemType) {
  // With pdf-lib's own metadata, the bytes would depend on the clock.
  const file = await PDFDocument.create({ updateMetadata: false });
  file.setTitle(title, { showInWindowTitleBar: true });
  file.setCreator('Gut Diary');
  file.setLanguage(locale);
  file.registerFontkit(fontkit);

  const embed = (face: Face) => embedTypeface(file, fonts[face]);
  const faces = { regular: await embed('regular'), bold: await embed('bold'), serif: await embed('serif') };
  return { file, flow: new Flow(createTypesetter(faces, system && new Pictures(system)), paper) };
}

async function embedPictures(file: PDFDocument, { all, system }: Pictures, pause: Pause) {
  const images = new Map<Picture, PDFRef>();
  for (const picture of all.values()) {
    await pause(images.size / all.size);
    const image = await file.embedJpg(await system.draw(picture.text, picture.color, picture.frame));
    images.set(picture, image.ref);
  }
  return images;
}

export async function finishDocument(file: PDFDocument, flow: Flow, pause: Pause): Promise<Uint8Array> {
  const { pictures } = flow.type;
  const images = pictures ? await embedPictures(file, pictures, between(0, 0.3, pause)) : new Map();
  await runJob(bind(file, flow, images), between(images.size ? 0.3 : 0, 1, pause));
  // Object streams would halve the size, but pdf-lib lists a year's tags for them in one step of seconds.
  return file.save({ useObjectStreams: false, objectsPerTick: OBJECTS_A_STEP });
}
