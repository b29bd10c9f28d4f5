import { expect, test } from './support/fixtures';
import { takeTour, TOUR_NAMES } from './support/tours';

const LONG_TEXT = `${'W'.repeat(60)} ${'padparadscha '.repeat(10)}`.trim();
const changes = {
  name: LONG_TEXT,
  variety: 'W'.repeat(60),
  catalogNumber: 'W'.repeat(40),
  storagePlace: LONG_TEXT,
  originNotes: LONG_TEXT,
  notes: LONG_TEXT.repeat(3),
};

/** Screens clip their content, so this measures the words and controls, not only the page. */
function findOverflow() {
  const findings = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls'] : [];
  const isShown = (element) =>
    element.checkVisibility() && !element.parentElement.closest('[aria-hidden="true"]');
  const check = (name, box, frame) => {
    if (box.left < Math.max(0, frame.left) - 1 || box.right > Math.min(innerWidth, frame.right) + 1)
      findings.push(
        `"${name.slice(0, 30)}" spans ${Math.round(box.left)}–${Math.round(box.right)}`,
      );
  };
  const parts = document.querySelectorAll('[dir=auto], button, [role=radio], [role=tab]');
  for (const part of [...parts].filter(isShown)) {
    // The pager keeps its other photos off to the side.
    if (part.closest('[aria-label^="Open photo"]')) continue;
    const name = part.ariaLabel ?? part.textContent;
    const box = part.getBoundingClientRect();
    check(name, box, part.parentElement.closest('button, body').getBoundingClientRect());
    const spills = getComputedStyle(part).overflowX === 'visible';
    if (spills && part.scrollWidth > part.clientWidth + 1) findings.push(`"${name}" spills`);
  }
  return findings;
}

test.use({ viewport: { width: 320, height: 568 } });

for (const tour of TOUR_NAMES) {
  test(`nothing overflows sideways at 320×568 with very long text: ${tour}`, async ({ app }) => {
    const inspect = (page) => page.evaluate(findOverflow);
    expect(await takeTour(tour, app, inspect, { changes })).toEqual([]);
  });
}
