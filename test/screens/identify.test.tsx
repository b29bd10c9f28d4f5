import { Platform } from 'react-native';

import { createMemoryServices } from '@/test/standIns/memoryServices';

import {
  button,
  choose,
  control,
  field,
  fill,
  front,
  leave,
  openTab,
  tap,
  text,
  type,
} from './support/controls';
import { openApp } from './support/launch';
import { candidates, CORUNDUM, DIAMOND, RI, SG, switchRiToRange } from './support/steps';

const rangeOf = (name) => ['min', 'max'].map((end) => field(`${name} ${end}`).props.value);

describe('a one-tap fix', () => {
  test.each([
    ['the other separator', RI, '1,544', '1.544'],
    ['a missing separator', RI, '1544', '1.544'],
    ['too many decimals', SG, '3.337', '3.34'],
  ])('mends %s', async (_, name, typed, fixed) => {
    await openApp();
    await type(name, typed);
    expect(button('Identify')).toBeDisabled();
    await tap(`Use ${fixed}`);
    expect(field(name)).toHaveDisplayValue(fixed);
    expect(button('Identify')).toBeEnabled();
  });

  test('spreads a pasted range over min and max, and swaps one that is high-first', async () => {
    await openApp();
    await type(RI, '1.762 to 1.770');
    await tap('Use 1.762–1.770');
    expect(rangeOf(RI)).toEqual(['1.762', '1.770']);

    await fill({ [`${RI} min`]: '1.780' });
    await tap('Swap');
    expect(rangeOf(RI)).toEqual(['1.770', '1.780']);
    expect(control('alert')).toBeNull();
  });
});

describe('an error', () => {
  test('waits for the field to be left only while more typing could mend it', async () => {
    await openApp();
    await type(RI, '1.');
    expect(control('alert')).toBeNull();
    await leave(RI);
    expect(control('alert')).toHaveTextContent('RI must be between 1.30 and 3.00');
    await type(RI, '3.5');
    expect(control('alert')).toHaveTextContent('RI must be between 1.30 and 3.00');
  });

  test('shows for a half-filled range once both fields are left', async () => {
    await openApp();
    await switchRiToRange();
    await type(`${RI} min`, '1.70');
    expect(control('alert')).toBeNull();
    await leave(`${RI} min`);
    expect(control('alert')).toHaveTextContent('Enter both min and max');
  });
});

test('an invalid reading beside a valid one is left out in plain sight', async () => {
  await openApp();
  await fill({ ...DIAMOND, [SG]: '9' });
  expect(front().getAllByText('SG not used')[0]).toBeVisible();
  await tap('Identify');
  expect(button(/^Input Summary/)).toHaveTextContent(/RI\s*2\.417\s*SG not used/);
  expect(candidates()[0]).toBe('Diamond, 100%');
});

test('changing the separator rewrites what is typed, and the hints', async () => {
  await openApp();
  await fill(DIAMOND);
  await openTab('Settings');
  await choose('Comma');
  await openTab('Identify');
  expect(field(RI)).toHaveDisplayValue('2,417');
  expect(text(/1,40–2,70/)).toBeVisible();
});

test('one reading can be cleared, or everything for the next stone', async () => {
  await openApp();
  await fill(CORUNDUM);
  await tap('Red');
  await tap(`Clear ${SG}`);
  expect(field(SG)).toHaveDisplayValue('');
  expect(field(RI)).toHaveDisplayValue('1.762');
  await tap('Clear all');
  expect(field(RI)).toHaveDisplayValue('');
  expect(button('Red')).not.toBeSelected();
});

describe('the bench shortcuts', () => {
  test('Over the limit fills the range above the refractometer, and is named so', async () => {
    await openApp();
    await tap('Over the limit');
    expect(rangeOf(RI).map(Number)).toEqual([1.81, 3]);
    await tap('Identify');
    expect(button(/^Input Summary/)).toHaveTextContent(/RI\s*Over the limit$/);
  });

  test('Spot reading asks for a value, then allows 0.01 on each side of it', async () => {
    await openApp();
    await tap('Spot reading');
    expect(text(/^Type the one value you read/)).toBeVisible();
    await fill({ [RI]: '1.54' });
    await tap('Spot reading');
    expect(rangeOf(RI).map(Number)).toEqual([1.53, 1.55]);
    expect(button(/from RI$/)).toBeNull();
  });

  test('birefringence from two RI readings is offered and not assumed', async () => {
    await openApp();
    await switchRiToRange();
    await fill({ [`${RI} min`]: '1.762', [`${RI} max`]: '1.770' });
    expect(field('Birefringence')).toHaveDisplayValue('');
    await tap('Use 0.008 from RI');
    expect(field('Birefringence')).toHaveDisplayValue('0.008');
  });

  test('SG from weights refuses impossible ones, and fills what the scale allows', async () => {
    await openApp();
    await tap('From weights');
    await fill({ 'Weight in air': '0.50', 'Weight in water': '0.60' });
    expect(control('alert')).toHaveTextContent('Weight in water must be less than weight in air');
    expect(button('Use this range')).toBeDisabled();

    await fill({ 'Weight in water': '0.375' });
    expect(text('4.00')).toBeVisible();
    await tap('Use this range');
    expect(rangeOf(SG)).toEqual(['3.51', '4.67']);
  });
});

test('iOS gets a fuller keyboard when its decimal pad lacks the chosen separator', async () => {
  const phone = createMemoryServices();
  phone.device.regionDecimal = 'comma';
  await openApp('/', phone);
  expect(field(RI).props).toMatchObject({ keyboardType: 'decimal-pad', returnKeyType: 'done' });

  await openTab('Settings');
  expect(control('radio', 'Comma')).toBeChecked();
  await choose('Dot');
  await openTab('Identify');
  expect(field(RI)).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'decimal-pad' }),
  );
});
