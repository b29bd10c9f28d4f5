import { button, fill, heading, leave, tap, text, type } from './support/controls';
import { openApp } from './support/launch';

const SEARCH = 'Search name or variety';

test('a guess stands under "Did you mean", and a mineral that the library lacks says so', async () => {
  await openApp('/reference');
  await type(SEARCH, 'qaurtz');
  expect(heading('Did you mean')).toBeOnTheScreen();
  await type(SEARCH, 'quartz');
  expect(heading('Did you mean')).toBeNull();
  await type(SEARCH, 'cubanite');
  expect(text('“cubanite” is not in the library.')).toBeOnTheScreen();
});

test('an invalid RI pair cannot be applied until it is mended', async () => {
  await openApp('/reference');
  await tap('Filters');
  await fill({ 'RI Min': '1.70', 'RI Max': '1.60' });
  await leave('RI Max');
  expect(button(/^Show \d+ minerals/)).toBeDisabled();
  await tap('Swap');
  expect(button(/^Show \d+ minerals/)).toBeEnabled();
});
