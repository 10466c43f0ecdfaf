/**
 * Runs in the page, so it refers to nothing outside itself. Returns a line for each control of the app that is
 * smaller than `minTargetSize`, and for each text that is clipped or overlaps another.
 */
export function listLayoutFaults(minTargetSize) {
  const TOLERANCE = 1.5;
  const CONTROLS =
    'button, input, textarea, a[href], [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('.preview-ui, .system-picker, [inert]') &&
    // Decorative text is hidden from screen readers too, but only a covered screen has hidden controls.
    !element.closest('[aria-hidden=true]')?.querySelector(CONTROLS);
  const listAncestors = (element) => (element ? [element, ...listAncestors(element.parentElement)] : []);
  const canScroll = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function findTargetFault(control) {
    const { width, height } = control.getBoundingClientRect();
    const row = control.parentElement;
    const minWidth = row.children.length === 7 ? Math.min(minTargetSize, row.clientWidth / 7) : minTargetSize;
    if (width >= minWidth - TOLERANCE && height >= minTargetSize - TOLERANCE) return [];
    return `Small target ${Math.round(width)}x${Math.round(height)}: ${control.ariaLabel ?? control.textContent}`;
  }

  function listTexts() {
    const texts = [];
    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { textContent, parentElement } = walker.currentNode;
      if (textContent.trim() === '' || !isShown(parentElement)) continue;
      const range = document.createRange();
      range.setStart(walker.currentNode, textContent.search(/\S/));
      range.setEnd(walker.currentNode, textContent.trimEnd().length);
      const ancestors = listAncestors(parentElement);
      const scroller = ancestors.find((element) => canScroll(getComputedStyle(element).overflowY));
      // A line's box is taller than its letters, and a wrapped line ends in a space that may hang outside.
      const lines = [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
        left,
        right: right - (range.getClientRects().length > 1 ? height / 4 : 0),
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
      texts.push({ text: textContent, ancestors, scroller, lines });
    }
    return texts;
  }

  function isClipped({ ancestors, lines }, overflowProperty, start, end) {
    for (const element of ancestors) {
      const overflow = getComputedStyle(element)[overflowProperty];
      if (canScroll(overflow)) return false;
      if (overflow === 'visible' && !element.matches(CONTROLS)) continue;
      const box = element.getBoundingClientRect();
      if (lines.some((line) => line[start] < box[start] - TOLERANCE || line[end] > box[end] + TOLERANCE)) return true;
    }
    return false;
  }

  const intersects = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;
  // Content scrolls under headers and floating buttons, so only texts that move together can collide.
  const overlaps = (first, second) =>
    first.scroller === second.scroller &&
    first.lines.some((line) => second.lines.some((other) => intersects(line, other)));

  const texts = listTexts();
  return [
    ...[...document.querySelectorAll(CONTROLS)].filter(isShown).flatMap(findTargetFault),
    ...texts
      .filter((text) => isClipped(text, 'overflowX', 'left', 'right') || isClipped(text, 'overflowY', 'top', 'bottom'))
      .map(({ text }) => `Clipped text: ${text}`),
    ...texts.flatMap((first, index) =>
      texts
        .slice(index + 1)
        .filter((second) => overlaps(first, second))
        .map((second) => `Overlapping text: ${first.text} / ${second.text}`),
    ),
  ];
}
