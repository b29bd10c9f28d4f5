import { within } from 'expo-router/testing-library';

import { choose, field, fill, heading, send, setSwitch, tap, text, type } from './support/controls';
import { killApp, openApp, pass, stored } from './support/launch';
import { identify, RI, SG } from './support/steps';

const chip = (test, name) => within(field(test)).getByRole('button', { name });
const see = (test, name) => send(chip(test, name), 'press');
const switchToSingle = (group) =>
  send(within(field(group)).getByRole('radio', { name: 'Single' }), 'press');

test('More tests is folded, and says what is set when it is closed again', async () => {
  await openApp();
  expect(text('Polariscope')).toBeNull();
  await tap('More tests');
  expect(text(/^Turn it between crossed filters/)).toBeVisible();
  await see('Polariscope', 'Single');
  await see('Polariscope', 'Double');
  await see('Loupe', 'None seen');
  await see('Loupe', 'Bubbles');
  await see('Loupe', 'Join');
  await setSwitch('Mounted', true);
  await tap('More tests');
  expect(text('Polariscope: double · Loupe: bubbles, join · Setting: mounted')).toBeVisible();
});

test('the next test opens its input, and its answer moves the verdict', async () => {
  await openApp();
  await tap('Red');
  await identify({ [RI]: '1.762', Birefringence: '0.008', [SG]: '4.00' });
  await tap(/^Next test: Loupe/);
  await pass(1000);
  await see('Loupe', 'Curved lines');
  await tap('Identify');
  expect(field('Verdict')).toHaveTextContent(/^Firm.*Synthetic corundum, ruby$/);

  await tap(/^Corundum, ruby, 100%/);
  expect(text('Not expected')).toBeVisible();
  expect(heading('More tests')).toBeVisible();
});

test('a session keeps its observations, label, note and verdict, and History finds it', async () => {
  const phone = await openApp();
  await tap('More tests');
  await see('Long-wave UV', 'Strong');
  await fill({ Label: 'Estate lot 4', Note: 'Line at 415 nm' });
  await identify();
  await tap('Save session');

  await openApp('/history', killApp(phone));
  await type('Search sessions', 'lot 5 ruby');
  expect(heading('No sessions match this search')).toBeVisible();
  await type('Search sessions', '415');
  expect(text('Firm')).toBeVisible();
  await tap(/^Diamond/);
  expect(field('Verdict')).toHaveTextContent(/^Firm.*Diamond.*Natural or synthetic/);
  expect(text('Long-wave UV: strong')).toBeVisible();
  await tap('Edit label and note');
  await fill({ Label: 'Estate lot 5' });
  await tap('Save');
  expect(heading('Estate lot 5')).toBeVisible();
});

describe('a helper loses nothing that was typed', () => {
  test.each([
    ['Spot reading', () => switchToSingle('RI mode')],
    ['Over the limit', () => switchToSingle('RI mode')],
    ['Over the limit', () => tap('Back to 1.54')],
  ])('%s', async (helper, goBack) => {
    await openApp();
    await fill({ [RI]: '1.54' });
    await tap(helper);
    await goBack();
    expect(field(RI)).toHaveDisplayValue('1.54');
  });

  test('From weights, whose weight in air becomes the specimen’s', async () => {
    const phone = await openApp();
    await tap('From weights');
    await fill({ 'Weight in air': '0.88', 'Weight in water': '0.63' });
    await choose('Grams');
    await tap('Use this range');
    await tap('From weights');
    expect(field('Weight in air')).toHaveDisplayValue('0.88');
    await tap('Cancel');
    await switchToSingle('SG mode');
    expect(field(SG)).toHaveDisplayValue('3.52');

    await identify();
    await tap('Add to collection');
    await tap('Save');
    expect(stored(phone, 'specimens')).toMatchObject([{ carat: 4.4, weightUnit: 'g' }]);
    expect(stored(phone, 'sessions')).toMatchObject([
      { sg: { weights: { air: 0.88, water: 0.63, unit: 'g' } } },
    ]);
  });
});
