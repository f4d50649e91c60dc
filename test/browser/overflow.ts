export const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Lists the page, the open dialogs and the tables whose content is wider than they are or than the window. */
export function listOverflowingElements(page) {
  return page.evaluate(() =>
    [...globalThis.document.querySelectorAll('html, dialog[open], :has(> table)')]
      .filter(({ scrollWidth, clientWidth }) => scrollWidth > Math.min(clientWidth, globalThis.innerWidth))
      .map(({ localName, scrollWidth }) => `${localName} is ${scrollWidth} pixels wide`),
  );
}
