import { ScrollView, View } from 'react-native';

import { image } from '@/test/standIns/memoryPhotos';

import {
  button,
  choose,
  control,
  doubleTap,
  field,
  fill,
  goBackBySystem,
  heading,
  leave,
  tap,
  text,
  type,
} from './support/controls';
import { killApp, openApp, phoneWith, stored } from './support/launch';
import { addPhotos, cards, openNewSpecimen, openSpecimen } from './support/steps';

/** What each of the saved specimen's photos shows, cover first. */
const savedSubjects = (phone) =>
  stored(phone, 'specimens')[0].photos.map(
    (path) => phone.files.stored.get(path).match(/^image:(\w+)/)[1],
  );

describe('photos', () => {
  test('can be added, removed and made the cover, and then open full screen', async () => {
    const phone = await openNewSpecimen();
    await addPhotos(phone, ['crown', 'blur'].map(image));
    await addPhotos(phone, [image('pavilion')], 'Camera');
    await tap('Remove photo 2');
    await tap('Make photo 2 the cover');
    await tap('Save');
    expect(savedSubjects(phone)).toEqual(['pavilion', 'crown']);
    expect([...phone.files.stored.values()].join()).not.toContain('blur');

    await tap('Open photo 2 of 2');
    expect(text('2 / 2')).toBeVisible();
    await tap('Close');
    expect(button('Edit')).toBeVisible();
  });

  test('stay optional when access is denied, with a way to the settings', async () => {
    const phone = await openNewSpecimen();
    await addPhotos(phone, 'denied', 'Camera');
    expect(text(/^Camera access is denied/)).toBeVisible();
    await tap('Open settings');
    expect(phone.systemSettingsOpened).toBe(1);
    await tap('Save');
    expect(savedSubjects(phone)).toEqual([]);
  });

  test('are kept when another file is no image', async () => {
    const phone = await openNewSpecimen();
    await addPhotos(phone, [image('crown'), '%PDF', image('girdle')]);
    expect(text('1 file could not be read as an image.')).toBeVisible();
    expect(heading('Photos (2 of 6)')).toBeVisible();
  });

  test('stop at six, keeping the first', async () => {
    const phone = await openNewSpecimen();
    await addPhotos(phone, [...'abcdefg'].map(image));
    expect(text(/only the first that fit were added/)).toBeVisible();
    expect(button('Camera')).toBeDisabled();
    expect(button('Gallery')).toBeDisabled();
    await tap('Save');
    expect(savedSubjects(phone)).toEqual([...'abcdef']);
  });
});

test('picking Ruby gives a red corundum, and the mineral can be cleared again', async () => {
  const phone = await openNewSpecimen();
  await tap(/Identified mineral/);
  await type('Search name or variety', 'ruby');
  await tap('Ruby');
  await tap('Save');
  expect(stored(phone, 'specimens')).toMatchObject([
    { mineralId: 'corundum', variety: 'Ruby', color: 'red', status: 'identified' },
  ]);

  await tap('Edit');
  await tap('Clear mineral');
  await choose('Unknown');
  await tap('Save');
  expect(heading('Unidentified')).toBeVisible();
});

describe('in Imperial', () => {
  const IMPERIAL = { units: 'imperial' };

  test('a lab report’s dimensions fill all three fields and are stored exactly', async () => {
    const phone = await openNewSpecimen(await phoneWith({ settings: IMPERIAL }));
    await fill({ 'Width (in)': '12.04 × 8.88 × 7.53 mm' });
    expect(field('Length (in)')).toHaveDisplayValue('0.474');
    await tap('Save');
    expect(stored(phone, 'specimens')).toMatchObject([
      { lengthMm: 12.04, widthMm: 8.88, depthMm: 7.53 },
    ]);
  });

  test('editing the name leaves the stored millimetres unchanged', async () => {
    const lengthMm = { text: '7.00', exactMm: null };
    const phone = await openSpecimen({ name: 'Pebble', lengthMm }, IMPERIAL);
    await tap('Edit');
    expect(field('Length (in)')).toHaveDisplayValue('0.276');
    await leave('Length (in)');
    await fill({ Name: 'River pebble' });
    await tap('Save');
    expect(stored(phone, 'specimens')).toMatchObject([{ name: 'River pebble', lengthMm: 7 }]);
  });
});

test('carats echo in grams, and an ambiguous figure gets no fix', async () => {
  await openNewSpecimen();
  await type('Carat', '2,5');
  await tap('Use 2.5');
  expect(text(/^= 0\.50* g$/)).toBeVisible();
  await fill({ Carat: '1,250' });
  expect(control('alert')).toHaveTextContent(/ambiguous/);
  expect(button(/^Use /)).toBeNull();
});

test('a blocked Save scrolls to the field at fault', async () => {
  await openNewSpecimen();
  await fill({ Carat: '0' });
  // The field, the window onto the page, and the page, which is scrolled 1,200 points down.
  for (const [top, height] of [
    [-300, 80],
    [0, 700],
    [-1200, 2000],
  ]) {
    View.prototype.measureInWindow.mockImplementationOnce((found) => found(0, top, 300, height));
  }
  ScrollView.prototype.getNativeScrollRef.mockReturnValueOnce(View.prototype);
  await tap('Save');
  expect(ScrollView.prototype.scrollTo.mock.lastCall).toMatchObject([
    { y: expect.closeTo(900, -2) },
  ]);
});

test('a double tap on Save saves once', async () => {
  const phone = await openNewSpecimen();
  await fill({ Name: 'Pebble', 'Catalog number': '' });
  await doubleTap('Save');
  expect(stored(phone, 'specimens')).toMatchObject([{ name: 'Pebble', catalogNumber: '0001' }]);
  await tap('Back');
  expect(cards()).toEqual(['Pebble']);
});

describe('leaving', () => {
  test('asks nothing when nothing has changed', async () => {
    await openNewSpecimen();
    await goBackBySystem();
    expect(heading('My Collection')).toBeVisible();
  });

  test.each([
    ['the chevron', () => tap('Back')],
    ['the system’s way back', goBackBySystem],
  ])('by %s asks first, and discarding leaves no files', async (_, goBack) => {
    const phone = await openNewSpecimen();
    await fill({ Name: 'Pebble' });
    await addPhotos(phone, [image('crown')]);
    await goBack();
    await tap('Keep editing');
    expect(field('Name')).toHaveDisplayValue('Pebble');

    await goBack();
    await tap('Discard');
    expect(heading('No specimens yet – add your first')).toBeVisible();
    expect([...phone.files.stored.keys()]).toEqual([]);
  });
});

test('a kill while the camera is open loses neither the draft nor the new photo', async () => {
  const before = await openNewSpecimen();
  await addPhotos(before, [image('crown')]);
  await type('Name', 'Pebble');
  before.picker.pick = () => new Promise(() => {});
  await tap('Camera');

  const phone = killApp(before);
  phone.picker.pending = [image('pavilion')];
  await openApp('/', phone);
  expect(text(/^These changes were left unsaved/)).toBeVisible();
  await tap('Save');
  expect(heading('Pebble')).toBeVisible();
  expect(savedSubjects(phone)).toEqual(['crown', 'pavilion']);
});
