import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { TYPE } from '../pdf/style';

export type Key = [label: string, draw: (page: Page, box: Box) => void];

const MARK = { width: 10, height: 7 };
const [BESIDE, BETWEEN, LINE] = [3, 9, 11];

/** What a chart's marks mean, in lines under its heading. */
export function drawKeys(flow: Flow, keys: (Key | false)[]): void {
  let x = flow.left;
  for (const [label, draw] of keys.filter((key) => key !== false)) {
    const width = MARK.width + BESIDE + flow.type.widthOf(label, TYPE.small);
    if (x + width > flow.right) [x, flow.y] = [flow.left, flow.y + LINE];
    draw(flow.page, { x, y: flow.y, ...MARK });
    flow.page.text(label, x + MARK.width + BESIDE, flow.y + 6.2, TYPE.small);
    x += width + BETWEEN;
  }
  flow.y += LINE;
}
