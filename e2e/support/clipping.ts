import type { Page } from '@playwright/test';

/** Runs `look` with text enlarged as a phone's setting does it: words grow, and boxes, icons and gaps do not. */
export async function withLargeText<Seen>(page: Page, look: () => Promise<Seen>): Promise<Seen> {
  const before = await page.evaluateHandle(() => {
    const worded = [...document.body.querySelectorAll<HTMLElement>('*')].filter(
      (element) =>
        (element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text)) &&
        !element.closest('[aria-hidden=true], svg'),
    );
    const sizes = worded.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, style: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      // The app limits the titles of its two bars.
      const times = element.closest('[role=tab], h1, h1 + *') ? 1.3 : 2;
      element.style.fontSize = `calc(${fontSize} * ${times})`;
      element.style.lineHeight = `calc(${lineHeight} * ${times})`;
    }
    return sizes;
  });
  const seen = await look();
  await before.evaluate((sizes) => sizes.forEach(({ element, style }) => (element.style.cssText = style)));
  return seen;
}

/** Words that are cut off or squeezed apart, and whatever scrolls sideways but a row of chips. */
export function findClipping(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SHORT_WORD = /^\p{P}?[\p{L}\p{N}]{1,10}\p{P}?$/u;
    const LEAST_SCROLLING_HEIGHT = 150;
    // Besides what is hidden: pictures, and the pane in which a document is zoomed.
    const NOT_DRAWN_AS_TEXT = '[aria-hidden=true], svg, [role=img], [role=img] + p, [role=region]';
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const shown = [...front.querySelectorAll('*')].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest(NOT_DRAWN_AS_TEXT),
    );
    const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';

    function isCut(element: Element, words: DOMRect): boolean {
      let [across, down] = [true, true];
      for (let box: Element | null = element; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const { left, right, top, bottom } = box.getBoundingClientRect();
        across &&= !scrolls(overflowX);
        down &&= !scrolls(overflowY);
        if (across && overflowX !== 'visible' && (words.left < left - 1 || words.right > right + 1)) return true;
        if (down && overflowY !== 'visible' && (words.top < top - 4 || words.bottom > bottom + 4)) return true;
      }
      return false;
    }

    function faultsOfWords(element: Element, node: Text): string[] {
      const range = new Range();
      return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (isCut(element, range.getBoundingClientRect())) return `cut off: ${node.data}`;
        return SHORT_WORD.test(word) && range.getClientRects().length > 1 ? `broken: ${word}` : [];
      });
    }

    const faults = shown.flatMap((element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      const { scrollWidth, clientWidth, scrollHeight, clientHeight, textContent } = element;
      const isPane = !element.matches('[role=radiogroup], input, textarea');
      const start = textContent.slice(0, 40);
      return [
        isPane && scrolls(overflowX) && scrollWidth > clientWidth + 1 ? `scrolls sideways: ${start}` : [],
        isPane && scrolls(overflowY) && scrollHeight > clientHeight + 1 && clientHeight < LEAST_SCROLLING_HEIGHT
          ? `too little room to scroll: ${start}`
          : [],
        [...element.childNodes].flatMap((node) => (node instanceof Text && isPane ? faultsOfWords(element, node) : [])),
      ].flat();
    });
    return [...new Set(faults)];
  });
}
