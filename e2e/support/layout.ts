import { expect } from '@playwright/test';

/** Resolves once the page has not changed for three frames, or has gone on changing for sixty. */
export const settle = (page) =>
  page.evaluate(async () => {
    let quiet = 0;
    const observer = new MutationObserver(() => (quiet = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frames = 0; quiet < 3 && frames < 60; frames++, quiet++) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });

/** Whether a control is what is drawn at both its top and its foot: in the window, and under nothing. */
export const isInView = (control) =>
  control.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(left + width / 2, y)));
  });

/** What is wrong with the layout of the sheet in front, or else of the screen: one line for each fault. */
export const layoutFaults = (page) => page.evaluate(findFaults);

/** Asked again for a while, since a sheet takes some frames to find its new height. */
export async function expectSoundLayout(page, where, intended = '') {
  await settle(page);
  await expect
    .configure({ soft: true })
    .poll(async () => (await layoutFaults(page)).filter((fault) => fault !== intended), {
      message: where,
      intervals: [100],
      timeout: 10_000,
    })
    .toEqual([]);
}

// One function, since Playwright sends it to the page as text.
function findFaults() {
  const TOUCH = 44;
  /** A word that is wider, such as an address, cannot be expected to fit on a card. */
  const LONGEST_WORD = 240;
  const CONTROLS = 'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.getElementById('root');
  const faults = new Set();
  const fault = (element, what) => faults.add(`"${(element.ariaLabel ?? element.textContent).slice(0, 60)}" ${what}`);

  const boxOf = (element) => element.getBoundingClientRect();
  const isDrawn = (element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const all = (selector) => [...front.querySelectorAll(selector)].filter(isDrawn);
  const scrolls = (element) => getComputedStyle(element).overflowY === 'auto';
  const above = (element) => (element === front ? [] : [element, ...above(element.parentElement)]);
  const scrollerOf = (element) => above(element.parentElement).find(scrolls);
  const sticksOut = (a, b) => a.left < b.left - 1 || a.right > b.right + 1;
  const hangsOut = (a, b) => a.top < b.top - 1 || a.bottom > b.bottom + 1;
  const shared = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]);

  /** The boxes of a text's words. A font's own box is taller than its letters, so they are cut down to its size. */
  function wordsOf(text) {
    const half = parseFloat(getComputedStyle(text).fontSize) * 0.4;
    const range = new Range();
    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    const boxes = [];
    for (let node; (node = nodes.nextNode());)
      for (const { 0: word, index } of node.data.matchAll(/[^\s/–—-]+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const parts = [...range.getClientRects()];
        const width = parts.reduce((sum, part) => sum + part.width, 0);
        if (parts.at(-1)?.top > parts[0]?.top && width <= LONGEST_WORD) fault(text, `breaks the word "${word}"`);
        for (const { left, right, top, bottom } of parts)
          boxes.push({ left, right, top: (top + bottom) / 2 - half, bottom: (top + bottom) / 2 + half });
      }
    return boxes;
  }

  /** Text must stay inside the window, whatever clips it, and the control or filled box that it belongs to. */
  function checkInside(text, words) {
    if (words.some((word) => sticksOut(word, { left: 0, right: innerWidth }))) fault(text, 'leaves the window');
    for (const holder of above(text)) {
      const { overflowX, backgroundColor } = getComputedStyle(holder);
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)' && !holder.matches(CONTROLS)) continue;
      const box = boxOf(holder);
      if (words.some((word) => sticksOut(word, box) || (!scrolls(holder) && hangsOut(word, box))))
        fault(text, overflowX === 'visible' ? 'spills out of its box' : 'is cut off');
      if (scrolls(holder)) return;
    }
  }

  function shownWords(text) {
    const words = wordsOf(text);
    checkInside(text, words);
    return getComputedStyle(text).overflowX === 'visible'
      ? words
      : words.filter((word) => !hangsOut(word, boxOf(text)));
  }

  /** Whether a point of an element can be scrolled to where a finger lands on that element. */
  function canTouch(element, x, y) {
    const scroller = scrollerOf(element);
    const before = scroller?.scrollTop ?? 0;
    // To the top, since a sheet's footer lies over the foot of what scrolls.
    if (scroller) scroller.scrollTop += y - boxOf(scroller).top - TOUCH;
    const touched = document.elementFromPoint(x, y - ((scroller?.scrollTop ?? 0) - before));
    if (scroller) scroller.scrollTop = before;
    return element.contains(touched);
  }

  const canBeHit = (element) => !element.closest('[aria-hidden=true], [aria-disabled=true]');
  const drawn = all('[dir=auto]:not(input, textarea), svg')
    .filter((element) => !element.closest('[data-sonner-toaster], [aria-hidden=true] [role=button]'))
    .map((element) => ({ element, isText: !element.matches('svg'), scroller: scrollerOf(element) }))
    .map((item) => ({ ...item, boxes: item.isText ? shownWords(item.element) : [boxOf(item.element)] }));

  if (!all('[role=heading]').length) faults.add('No heading is drawn, so there may be nothing here to check');

  for (const { element, boxes, scroller } of drawn.filter(({ isText, boxes }) => isText && boxes.length)) {
    const overlaps = (a, b) => shared(a, b, 'top', 'bottom') > 1 && shared(a, b, 'left', 'right') > 1;
    const around = { ...boxOf(element).toJSON(), left: 0, right: innerWidth };
    for (const other of drawn)
      if (other.element !== element && other.scroller === scroller)
        if (other.boxes.some((a) => overlaps(a, around) && boxes.some((b) => overlaps(a, b))))
          fault(element, `overlaps ${other.isText ? `"${other.element.textContent.slice(0, 60)}"` : 'a picture'}`);
    const { left, right, top, bottom } = boxes.at(-1);
    if (canBeHit(element) && !element.closest(CONTROLS) && !canTouch(element, (left + right) / 2, (top + bottom) / 2))
      fault(element, 'cannot be scrolled into view');
  }

  for (const control of all(CONTROLS).filter(canBeHit)) {
    const box = boxOf(control);
    const [x, y, reach] = [box.x + box.width / 2, box.y + box.height / 2, TOUCH / 2 - 1];
    if (sticksOut(box, { left: 0, right: innerWidth })) fault(control, 'leaves the window');
    else if (!canTouch(control, x, y)) fault(control, 'is out of reach');
    // By touch and not by its box, since the area that takes a tap may be larger than what is drawn.
    else if (Math.min(box.width, box.height) < TOUCH - 0.5)
      if (![-reach, reach].every((by) => canTouch(control, x + by, y) && canTouch(control, x, y + by)))
        fault(control, `is under ${TOUCH} points`);
  }
  return [...faults];
}
