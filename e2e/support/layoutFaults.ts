import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside itself. */
function findFaults({ allowsBrokenWords }: { allowsBrokenWords: boolean }) {
  const slackPx = 2;
  const faults = new Set<string>();
  const scope = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  // A map is panned, so what it draws runs past its edges on purpose.
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], .leaflet-pane');
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const quote = (text: string | null) => `"${text?.trim().slice(0, 50)}"`;

  function isClipped(rect: DOMRect, parent: Element) {
    let canScrollTo = false;
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      const holdsIt = element === parent || element.matches('[role="button"]');
      if (
        (holdsIt || overflowX !== 'visible') &&
        (rect.left < box.left - slackPx || rect.right > box.right + slackPx)
      )
        return true;
      canScrollTo ||= scrolls(overflowY);
      // A line's box is a little taller than its letters.
      const spill = Math.max(box.top - rect.top, rect.bottom - box.bottom);
      if (!canScrollTo && (holdsIt || overflowY !== 'visible') && spill > rect.height / 5) return true;
    }
    return false;
  }

  function checkText(node: Text, parent: Element) {
    const range = document.createRange();
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}$]+(?:[.,]\d+)*/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      if (rects.some((rect) => isClipped(rect, parent))) faults.add(`clipped text ${quote(node.data)}`);
      // A word too long for any card has to break. A shorter one was squeezed by its neighbours.
      const fitsALine = rects.reduce((sum, rect) => sum + rect.width, 0) < innerWidth - 110;
      if (rects.length > 1 && fitsALine && !allowsBrokenWords && !/@|:\/\//.test(node.data))
        faults.add(`broken word ${quote(word)}`);
    }
  }

  function checkControl(control: Element) {
    control.scrollIntoView({ block: 'center' });
    const { left, width, top, bottom } = control.getBoundingClientRect();
    const hit = document.elementFromPoint(
      left + width / 2,
      (Math.max(top, 0) + Math.min(bottom, innerHeight)) / 2,
    );
    if (!control.contains(hit))
      faults.add(`unreachable control ${quote(control.ariaLabel ?? control.textContent)}`);
  }

  function checkPlaceholder(input: HTMLInputElement) {
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.font = getComputedStyle(input).font;
    if (pen.measureText(input.placeholder).width > input.clientWidth + slackPx)
      faults.add(`clipped placeholder ${quote(input.placeholder)}`);
  }

  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const parent = texts.currentNode.parentElement;
    if (parent && isShown(parent) && !parent.matches('textarea'))
      checkText(texts.currentNode as Text, parent);
  }

  [...scope.querySelectorAll('input')].filter(isShown).forEach(checkPlaceholder);

  const elements = [document.documentElement, ...scope.querySelectorAll('*')].filter(isShown);
  for (const element of elements) {
    const canScroll = element === document.documentElement || scrolls(getComputedStyle(element).overflowX);
    if (canScroll && element.scrollWidth > element.clientWidth + slackPx)
      faults.add(`sideways scrolling in ${quote(element.textContent)}`);
  }

  const controls =
    'input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';
  elements
    .filter((element) => element.matches(controls) && element.ariaDisabled !== 'true')
    .forEach(checkControl);
  for (const element of elements) element.scrollTop = 0;
  return [...faults];
}

/** Clipped text, broken words, sideways scrolling and controls that a finger cannot reach, on what is showing. */
export const layoutFaults = (page: Page, { allowsBrokenWords = false } = {}) =>
  page.evaluate(findFaults, { allowsBrokenWords });
