import { button, choose, field, fill, heading, openTab, tap, text } from './support/controls';
import { openApp, phoneWith, stored } from './support/launch';
import { DIAMOND, identify, openSpecimen, RI, SG } from './support/steps';

const CORUNDUM = { [RI]: '1.762', Birefringence: '0.008', [SG]: '4.00' };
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

test('a known quartz, re-tested on thin evidence, keeps its mineral, variety and status', async () => {
  const known = {
    mineralId: 'quartz',
    mineralName: 'Quartz',
    variety: 'Ametrine',
    status: 'identified',
  };
  const specimen = await retest({ name: 'Brooch', ...known }, { [RI]: '1.544' });
  expect(specimen()).toMatchObject(known);
});

test('a mineral that an open verdict rules out stays, and its page says that it does not fit', async () => {
  const specimen = await retest(CONFIRMED, { [RI]: '1.544' });
  expect(specimen()).toMatchObject(CONFIRMED);
  expect(text('Corundum does not fit the latest RI.')).toBeVisible();
});

test('replacing a mineral asks first, confirmed or not', async () => {
  const specimen = await retest({ ...CONFIRMED, authenticityConfirmed: false }, DIAMOND);
  expect(heading('Change its mineral?')).toBeVisible();
  await tap('Cancel');
  expect(specimen()).toMatchObject({ mineralId: 'corundum' });
});

test.each([
  ['as it stands', null, { mineralId: null, status: 'needs_testing' }],
  ['once accepted', 'Accept Corundum', { mineralId: 'corundum', status: 'identified' }],
])('an open verdict enters the collection %s', async (_, accept, expected) => {
  const phone = await openApp();
  await identify({ [RI]: '1.762' });
  expect(text('Saves with no mineral · Needs Testing')).toBeVisible();
  if (accept) await tap(accept);
  await tap('Add to collection');
  await tap('Save');
  expect(stored(phone, 'specimens')).toMatchObject([expected]);
});

test('evidence adds up: a garnet that is weighed later is still a garnet', async () => {
  const phone = await openSpecimen({ name: 'Brooch' });
  await tap('Identify this specimen');
  for (const chip of ['Isotropic', 'Red']) await tap(chip);
  await identify({ [RI]: '1.760' });
  await tap('Use this identification');

  await tap('Identify this specimen');
  expect(text('From earlier: RI, optic character and color.')).toBeVisible();
  expect(field(RI)).toHaveDisplayValue('1.760');
  await identify({ [SG]: '3.95' });
  await tap('Use this identification');
  expect(stored(phone, 'specimens')).toMatchObject([
    { mineralName: expect.stringMatching(/garnet/) },
  ]);
});

test('earlier values go with their specimen or with Clear, and typed ones stay', async () => {
  await openApp(
    '/',
    await phoneWith({
      specimens: [
        { name: 'Brooch', color: 'red' },
        { name: 'Pebble', color: 'blue' },
      ],
    }),
  );
  await fill(DIAMOND);
  await tap('Link specimen');
  await tap(/Brooch/);
  expect(button('Red')).toBeSelected();
  await tap(/Brooch/);
  await tap(/Pebble/);
  expect(button('Blue')).toBeSelected();
  await tap('Clear');
  expect(button('Blue')).not.toBeSelected();
  expect(field(RI)).toHaveDisplayValue('2.417');
});

test('Identify this specimen keeps its own typed readings, and sets another stone’s aside', async () => {
  await openApp('/', await phoneWith({ specimens: [{ name: 'Brooch' }] }));
  await fill({ [RI]: '1.544' });
  const identifyBrooch = async () => {
    await openTab('Collection');
    await tap(/#0001/);
    await tap('Identify this specimen');
  };
  await identifyBrooch();
  expect(field(RI)).toHaveDisplayValue('');
  await fill(DIAMOND);
  await identifyBrooch();
  expect(field(RI)).toHaveDisplayValue('2.417');

  await tap('Put back');
  expect(field(RI)).toHaveDisplayValue('1.544');
  await tap('Put back');
  expect(field(RI)).toHaveDisplayValue('2.417');
});

test('readings that are set aside outlast the next ones to be', async () => {
  await openApp('/', await phoneWith({ specimens: [{ name: 'Brooch' }, { name: 'Pebble' }] }));
  for (const [typed, next] of [
    ['1.544', /#0001/],
    ['2.417', /#0002/],
  ]) {
    await fill({ [RI]: typed });
    await openTab('Collection');
    await tap(next);
    await tap('Identify this specimen');
  }
  await tap('Discard');
  await tap('Put back');
  expect(field(RI)).toHaveDisplayValue('1.544');
});

test('a re-run keeps the choice, and resuming it sets typed readings aside', async () => {
  await openApp();
  await identify();
  await choose('Choose Synthetic diamond');
  await tap('Save session');
  await tap('Back');
  await fill({ [RI]: '1.544' });
  await openTab('History');
  expect(text('Your choice')).toBeVisible();
  await tap(/^Synthetic diamond/);
  await tap('Re-run');
  expect(text('Saves as Synthetic diamond · Identified')).toBeVisible();

  await tap(/^Input Summary/);
  expect(field(RI)).toHaveDisplayValue('2.417');
  await tap('Put back');
  expect(field(RI)).toHaveDisplayValue('1.544');
});

test('an accepted birefringence follows a corrected RI edge', async () => {
  await openApp();
  await fill({ [RI]: '1.762-1.780' });
  await tap('Use 1.762–1.780');
  await tap('Use 0.018 from RI');
  await fill({ [`${RI} max`]: '1.7' });
  await fill({ [`${RI} max`]: '1.770' });
  expect(field('Birefringence')).toHaveDisplayValue('0.008');
});
