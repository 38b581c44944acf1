import type { Page } from '@playwright/test';

import { SAFE_AREAS } from './smallPhone';

/** Runs in the page, so it can use nothing from outside itself. */
async function findFaults(safe: typeof SAFE_AREAS): Promise<string[]> {
  const SLACK = 1;
  const LEAST_GAP = 3;
  /** Anything longer is an address or a file name, which may wrap anywhere. */
  const LONGEST_WORD = 16;

  // A sheet that is still fading in would count as hidden.
  await Promise.allSettled(document.getAnimations().map(async (each) => each.finish()));

  const faults = new Set<string>();
  const report = (text: string, fault: string) => faults.add(`“${text.slice(0, 40)}” ${fault}`);
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const around = (node: Element | null): Element[] =>
    node ? [node, ...around(node.parentElement)] : [];
  const scrolls = (node: Element) => /auto|scroll/.test(getComputedStyle(node).overflowY);
  // A small hidden part is only hidden from screen readers. A large one is a page out of view.
  const isAway = (node: Element) =>
    node.ariaHidden === 'true' && node.clientWidth > innerWidth * 0.8;
  const isShown = (node: Element) =>
    node.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !around(node).some(isAway);

  /** The box of each line, trimmed to about the height of its letters. */
  function linesOf(text: Text, from = 0, to = text.length): DOMRect[] {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.6));
  }

  const wraps = (lines: DOMRect[]) => lines.some(({ top }) => top !== lines[0]?.top);

  function checkPlace(text: string, owner: Element, word: DOMRect) {
    let { top, bottom } = word;
    for (const node of around(owner)) {
      const { overflowX, backgroundColor, borderTopWidth, borderRadius } = getComputedStyle(node);
      const isPainted = backgroundColor !== 'rgba(0, 0, 0, 0)' || borderTopWidth !== '0px';
      if (/auto|scroll/.test(overflowX)) return;
      if (overflowX === 'visible' && !isPainted) continue;
      const box = node.getBoundingClientRect();
      if (scrolls(node)) {
        // As low and as high as scrolling can bring it.
        top += node.scrollTop;
        bottom -= node.scrollHeight - node.clientHeight - node.scrollTop;
      }
      if (borderRadius === '50%') {
        const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
        const reach = Math.hypot(
          Math.max(x - word.left, word.right - x),
          Math.max(y - top, bottom - y, 0),
        );
        return reach > node.clientWidth / 2 + SLACK && report(text, 'is cut by the round edge');
      }
      const over = [
        box.left - word.left,
        word.right - box.right,
        box.top - top,
        bottom - box.bottom,
      ];
      if (Math.max(...over) > SLACK) return report(text, 'does not fit its box');
    }
    if (top < safe.top) report(text, 'is under the status bar');
    if (bottom > innerHeight - safe.bottom) report(text, 'is under the home bar');
  }

  const words: { text: string; block: Element; layer?: Element; box: DOMRect }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const block = node.parentElement?.closest('[dir=auto]:not(textarea)');
    if (!block || !isShown(block) || getComputedStyle(block).fontFamily === 'ionicons') continue;
    const text = block.textContent;
    const layer = around(block).find(scrolls);
    if (block.closest('[role=cell]') && wraps(linesOf(node))) report(text, 'wraps in its cell');
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
      const lines = linesOf(node, index, index + word.length);
      if (wraps(lines) && word.length <= LONGEST_WORD) report(text, `breaks inside “${word}”`);
      for (const box of lines) {
        checkPlace(text, block, box);
        words.push({ text, block, layer, box });
      }
    }
  }

  words.forEach((a, index) => {
    for (const b of words.slice(index + 1)) {
      const across = Math.max(a.box.left - b.box.right, b.box.left - a.box.right);
      const down = Math.max(a.box.top - b.box.bottom, b.box.top - a.box.bottom);
      if (a.block !== b.block && a.layer === b.layer && across < LEAST_GAP && down < 0)
        report(a.text, `runs into “${b.text.slice(0, 40)}”`);
    }
  });

  const pen = document.createElement('canvas').getContext('2d')!;
  for (const input of root.querySelectorAll<HTMLInputElement | HTMLSelectElement>(
    'input:not([type=checkbox]),select',
  )) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const text = 'selectedOptions' in input ? (input.selectedOptions[0]?.text ?? '') : input.value;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    pen.font = `${fontSize} ${fontFamily}`;
    if (isShown(input) && text.length <= LONGEST_WORD && pen.measureText(text).width > room + SLACK)
      report(text, 'does not fit its field');
  }
  return [...faults];
}

/** Text of the page, or of its open sheet, that is clipped, split, overlapped or under a system bar. */
export const textFaults = (page: Page) => page.evaluate(findFaults, SAFE_AREAS);
