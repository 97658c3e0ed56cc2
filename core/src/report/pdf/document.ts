import type { Paper } from '../options';
import { bind, bytesOf, emptyFile } from './file';
import { Flow } from './flow';
import type { Face, FontFiles } from './style';
import { embedTypeface, type Wait } from './typeface';
import { createTypesetter } from './typesetter';

/** An empty PDF: draw on `flow`, run `bind`, then `save`. */
export async function startDocument(title: string, paper: Paper, fonts: FontFiles, pause: Wait) {
  const file = emptyFile();
  const embed = (face: Face) => embedTypeface(file, fonts[face], pause);
  const faces = { regular: await embed('regular'), bold: await embed('bold'), serif: await embed('serif') };
  const refs = Object.fromEntries(Object.entries(faces).map(([face, { ref }]) => [face, ref]));
  const flow = new Flow(createTypesetter(faces), paper);

  return {
    flow,
    bind: () => bind(file, { title, size: flow.size, fonts: refs, pages: flow.pages }),
    async save(pause: Wait): Promise<Uint8Array> {
      for (const face of Object.values(faces)) await face.finish(pause);
      return bytesOf(file);
    },
  };
}
