import type { Pictures } from './pictures';
import { clustersOf, piecesOf, totalWidth, type Piece } from './pieces';
import type { Face, TextStyle } from './style';
import { paragraphsOf, type Typeface } from './typeface';

export type Typesetter = ReturnType<typeof createTypesetter>;

export function createTypesetter(faces: Record<Face, Typeface>, pictures?: Pictures) {
  function set(line: string, face: Face): Piece[] {
    const run = faces[face].shape(line);
    return run.hasMissing && pictures ? piecesOf(line, faces[face], face !== 'regular', pictures) : [run];
  }

  const widthOf = (text: string, { face, size }: TextStyle) => totalWidth(set(text, face)) * size;

  /** Breaks at spaces, and inside a word only when it is longer than a line. */
  function wrap(text: string, style: TextStyle, width: number): string[] {
    const lines: string[] = [];
    const space = widthOf(' ', style);
    for (const paragraph of paragraphsOf(text)) {
      let [line, used] = ['', 0];
      const add = (piece: string, pieceWidth: number, afterSpace: boolean) => {
        const gap = line && afterSpace ? space : 0;
        if (line && used + gap + pieceWidth > width) {
          lines.push(line);
          [line, used] = [piece, pieceWidth];
        } else {
          line += gap ? ` ${piece}` : piece;
          used += gap + pieceWidth;
        }
      };
      for (const word of paragraph.split(' ')) {
        const wordWidth = widthOf(word, style);
        if (wordWidth <= width) add(word, wordWidth, true);
        else clustersOf(word).forEach((character, index) => add(character, widthOf(character, style), index === 0));
      }
      if (line) lines.push(line);
    }
    return lines;
  }

  /** One line, ending in an ellipsis if it had to be cut. For labels whose full text is printed elsewhere. */
  function fit(text: string, style: TextStyle, width: number): string {
    const characters = clustersOf(paragraphsOf(text).join(' '));
    if (widthOf(characters.join(''), style) <= width) return characters.join('');
    while (characters.length && widthOf(`${characters.join('')}…`, style) > width) characters.pop();
    return `${characters.join('').trimEnd()}…`;
  }

  return { faces, pictures, set, widthOf, wrap, fit };
}
