import { button, choose, field, fill, heading, tap, text } from './support/controls';
import { openApp, stored } from './support/launch';
import { DIAMOND, identify, openSpecimen, RI, SG } from './support/steps';

const CORUNDUM = { [RI]: '1.762', [SG]: '4.00' };
const CONFIRMED = {
  name: 'Brooch',
  mineralId: 'corundum',
  mineralName: 'Corundum',
  authenticityConfirmed: true,
};

async function retest(specimen, readings) {
  const phone = await openSpecimen(specimen);
  await tap('Identify this specimen');
  await identify(readings);
  expect(text(/^For Brooch · #/)).toBeVisible();
  await tap('Use this identification');
  return () => stored(phone, 'specimens')[0];
}

test('a known synthetic does not turn natural', async () => {
  const synthetic = {
    name: 'Brooch',
    mineralId: 'synthetic-corundum',
    mineralName: 'Synthetic corundum',
  };
  const specimen = await retest(synthetic, CORUNDUM);
  expect(specimen()).toMatchObject({ mineralId: 'synthetic-corundum', status: 'identified' });
});

test('a confirmation outlasts readings that agree with it', async () => {
  const specimen = await retest(CONFIRMED, CORUNDUM);
  expect(specimen()).toMatchObject({ status: 'identified', authenticityConfirmed: true });
});

test('another mineral asks first, and withdraws the confirmation', async () => {
  const specimen = await retest(CONFIRMED, DIAMOND);
  expect(heading('Change a confirmed specimen?')).toBeVisible();
  expect(specimen()).toMatchObject(CONFIRMED);
  await tap('Change it');
  expect(specimen()).toMatchObject({ mineralId: 'diamond', authenticityConfirmed: false });
});

test('a tie that the user settles enters the collection as identified', async () => {
  const phone = await openApp();
  await identify(CORUNDUM);
  await choose('Choose Corundum');
  await tap('Add to collection');
  await tap('Save');
  expect(stored(phone, 'specimens')).toMatchObject([{ status: 'identified' }]);
});

test('correcting RI takes back the birefringence that came from it', async () => {
  await openApp();
  await fill({ [RI]: '1.762-1.780' });
  await tap('Use 1.762–1.780');
  await tap('Use 0.018 from RI');
  await fill({ [`${RI} max`]: '1.770' });
  expect(field('Birefringence')).toHaveDisplayValue('');
  expect(button('Use 0.008 from RI')).toBeVisible();
});
