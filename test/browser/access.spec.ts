import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { takeTour, TOUR_NAMES } from './support/tours';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(tags) {
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id} at ${html}: ${failureSummary}`),
  );
}

function findSmallTargets() {
  const controls = 'button, input, textarea, [role=button], [role=radio], [role=tab]';
  const rowOf = (element) => (element.textContent ? element : rowOf(element.parentElement));
  return [...document.querySelectorAll(controls)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const target = control.role === 'switch' ? rowOf(control) : control;
      const { offsetWidth: width, offsetHeight: height } = target;
      const name = control.ariaLabel ?? control.textContent;
      return Math.min(width, height) < 44 ? [`"${name}" is ${width}×${height}`] : [];
    });
}

async function inspect(page) {
  return [
    ...(await page.evaluate(findViolations, WCAG_AA)),
    ...(await page.evaluate(findSmallTargets)),
  ];
}

for (const tour of TOUR_NAMES) {
  test(`no WCAG AA violation and no target under 44 px: ${tour}`, async ({ app, page }) => {
    await page.addInitScript(axe.source);
    const findings = await takeTour(tour, app, inspect);
    expect(findings).toEqual([]);
  });
}
