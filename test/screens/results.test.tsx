import { TextInput } from 'react-native';

import {
  button,
  choose,
  control,
  doubleTap,
  field,
  fill,
  goBackBySystem,
  heading,
  openTab,
  tap,
  text,
  type,
} from './support/controls';
import { openApp, pass, phoneWith, stored } from './support/launch';
import { candidates, CORUNDUM, DIAMOND, identify, openSpecimen, RI, SG } from './support/steps';

describe('saving', () => {
  test('Save session stores one session, reads Saved, and leaves nothing to offer', async () => {
    const phone = await openApp();
    await identify();
    await doubleTap('Save session');
    expect(button('Saved')).toBeDisabled();
    expect(stored(phone, 'sessions')).toMatchObject([{ topMineralId: 'diamond' }]);
    await tap('Back');
    expect(button('Save')).toBeNull();
  });

  test('leaving unsaved offers Save for 4 seconds', async () => {
    const phone = await openApp();
    await identify();
    await goBackBySystem();
    await pass(3999);
    expect(button('Save')).toBeVisible();
    await pass(1);
    expect(button('Save')).toBeNull();
    expect(stored(phone, 'sessions')).toEqual([]);
  });

  test('the offer saves the run that was left, whatever has been typed since', async () => {
    const phone = await openApp();
    await identify();
    await tap(/^Input Summary/);
    expect(field(RI)).toHaveDisplayValue('2.417');
    await fill({ [RI]: '1.544' });
    await tap('Save');
    expect(text('Session added to History')).toBeVisible();
    expect(stored(phone, 'sessions')).toMatchObject([{ ri: { value: 2.417 } }]);
  });

  test('auto-save makes one session for each identification', async () => {
    const phone = await openApp('/', await phoneWith({ settings: { autoSave: true } }));
    await fill(DIAMOND);
    await doubleTap('Identify');
    await tap(/^Diamond, 100%/);
    await tap('Back');
    await tap('Back');
    expect(stored(phone, 'sessions')).toHaveLength(1);
    await tap('Identify');
    expect(stored(phone, 'sessions')).toHaveLength(2);
  });
});

test('the session records the chosen candidate, also when chosen after saving', async () => {
  const phone = await openApp();
  await identify();
  expect(control('radio', 'Choose Diamond')).toBeChecked();
  await choose('Choose Synthetic diamond');
  await tap('Save session');
  expect(stored(phone, 'sessions')).toMatchObject([{ topMineralId: 'synthetic-diamond' }]);

  await tap(/^Diamond, 100%/);
  expect(text('Yours 2.417')).toBeVisible();
  await tap('Choose this candidate');
  expect(control('radio', 'Choose Diamond')).toBeChecked();
  expect(stored(phone, 'sessions')).toMatchObject([{ topMineralId: 'diamond' }]);
});

describe('widening', () => {
  test('finds matches without overwriting the measured reading', async () => {
    const phone = await openApp();
    await identify({ [RI]: '1.300' });
    expect(heading('No close matches')).toBeVisible();
    await tap('Save session');
    await tap('Widen the ranges');

    expect(button(/^Input Summary/)).toHaveTextContent(/RI\s*1\.300–1\.320/);
    expect(candidates()[0]).toMatch(/^Villiaumite/);
    expect(button(/^Villiaumite.*RI 0\.025 low/)).toBeVisible();
    expect(stored(phone, 'sessions')).toMatchObject([{ ri: { value: 1.3 }, widenings: 1 }]);
    await tap(/^Input Summary/);
    expect(field(RI)).toHaveDisplayValue('1.300');
  });

  test('is offered when only the color matches', async () => {
    await openApp();
    await tap('Purple');
    await identify({ [SG]: '0.80' });
    expect(text(/^No measured value fits/)).toBeVisible();
    expect(button('Widen the ranges')).toBeVisible();
    expect(button('Best RI')).toBeDisabled();
  });
});

describe('advice', () => {
  test('names the test that splits a tie, and leads to its input', async () => {
    await openApp();
    await identify({ [SG]: '4.00' });
    await tap(new RegExp(`Next test: ${RI}`));
    await pass(1000);
    expect(field(SG)).toHaveDisplayValue('4.00');
    const focused = TextInput.prototype.focus.mock.contexts;
    expect(focused.map(({ props }) => props['aria-label'])).toEqual([RI]);
  });

  test('says when only natural against synthetic is left', async () => {
    await openApp();
    await identify({ ...DIAMOND, [SG]: '3.52' });
    expect(text('Natural or synthetic.')).toBeVisible();
    expect(text(/^Glass is not ruled out/)).toBeNull();
  });

  test('an open verdict names its rivals, and shows no Match % of its own', async () => {
    await openApp();
    for (const name of ['Over the limit', 'Isotropic', 'Colorless', 'Identify']) await tap(name);
    expect(field('Verdict')).toHaveTextContent(/^Open.*Diamond, Cubic zirconia or /);
    expect(field('Verdict')).not.toHaveTextContent(/%/);
    expect(control('radio', 'Choose Diamond')).not.toBeChecked();
  });

  test('says why the likeliest is not the first row, and marks its row', async () => {
    await openApp();
    await tap('Purple');
    await identify({ [RI]: '1.548', Birefringence: '0.009', [SG]: '2.69' });
    expect(button(/^Quartz is row \d+ \(SG 0\.01 high\)/)).toBeVisible();
    expect(button(/^Quartz, amethyst, .*Likeliest$/)).toBeVisible();
  });

  test('a reading that nothing fits is asked for again, or can be left as it is', async () => {
    await openApp();
    await tap('Purple');
    await identify({ [RI]: '1.544', Birefringence: '0.009', [SG]: '3.65' });
    expect(field('Verdict')).toHaveTextContent(/Nothing fits all the readings/);
    expect(button(/^Take the SG again/)).toBeVisible();
    await tap('Skip');
    expect(text('The stone may not be in the library.')).toBeVisible();
  });
});

describe('into the collection', () => {
  function expectBlankIdentify() {
    expect(field(RI)).toHaveDisplayValue('');
    expect(button('Unlink specimen')).toBeNull();
  }

  test('Add to collection fills in the candidate, and saving links the session', async () => {
    const phone = await openApp();
    await tap('Red');
    await identify(CORUNDUM);
    await tap('Add to collection');
    expect(button(/Identified mineral/)).toHaveTextContent(/ruby/);
    await tap('Save');

    const [specimen] = stored(phone, 'specimens');
    expect(specimen).toMatchObject({
      mineralId: 'corundum',
      color: 'red',
      status: 'needs_testing',
    });
    expect(stored(phone, 'sessions')).toMatchObject([{ specimenId: specimen.id }]);
    expect(heading('Latest readings')).toBeVisible();
    expect(text('Not added to History')).toBeNull();

    await tap('Back');
    expectBlankIdentify();
    expect(button('Red')).not.toBeSelected();
  });

  test('Use this identification names the specimen, and leaves authenticity alone', async () => {
    const phone = await openSpecimen({ name: 'Solitaire' });
    await tap('Identify this specimen');
    await identify();
    await doubleTap('Use this identification');

    expect(heading('Solitaire')).toBeVisible();
    expect(text('Authenticity not confirmed')).toBeVisible();
    const [specimen] = stored(phone, 'specimens');
    expect(specimen).toMatchObject({ mineralId: 'diamond', status: 'identified' });
    expect(stored(phone, 'sessions')).toMatchObject([{ specimenId: specimen.id }]);

    await tap('Back');
    expect(heading('My Collection')).toBeVisible();
    await openTab('Identify');
    expectBlankIdentify();
  });

  test('correcting the linked specimen keeps what was typed', async () => {
    await openApp('/', await phoneWith({ specimens: [{ name: 'Brooch' }, { name: 'Pebble' }] }));
    await fill(DIAMOND);
    await tap('Link specimen');
    await type('Search specimens', 'broo');
    expect(button(/Pebble/)).toBeNull();
    await tap(/Brooch/);
    expect(field(RI)).toHaveDisplayValue('2.417');

    await tap(/Brooch/);
    await tap(/Pebble/);
    expect(field(RI)).toHaveDisplayValue('2.417');
    expect(text('For Pebble')).toBeVisible();
  });
});
