import { version } from '../../package.json';
import { expect, test } from './support/fixtures';
import { SETTINGS } from './support/logbook';
import { takeTour, TOUR_NAMES } from './support/tours';

const settings = { ...SETTINGS, units: 'imperial', decimal: 'comma' };

/** What is written, typed, hinted or spoken. */
function readWords() {
  const labelled = [...document.querySelectorAll('[aria-label]')];
  return [
    ...document.body.innerText.split('\n'),
    ...labelled.flatMap(({ ariaLabel, value, placeholder }) => [ariaLabel, value, placeholder]),
  ];
}

async function inspect(page) {
  const lines = await page.evaluate(readWords);
  // Under the comma setting a dot groups the thousands of a total.
  return lines.filter(
    (line) => line !== version && /\.(?!\d{3},\d)\d|(\b|\d)mm\b|millimet/i.test(line),
  );
}

for (const tour of TOUR_NAMES) {
  test(`comma and Imperial leave no decimal point or millimetre: ${tour}`, async ({ app }) => {
    expect(await takeTour(tour, app, inspect, { settings })).toEqual([]);
  });
}
