import { image } from '@/test/standIns/memoryPhotos';

import { button, choose, field, fill, heading, tap, text, type } from './support/controls';
import { pass, phoneWith, stored } from './support/launch';
import { addPhotos, openNewSpecimen, openSpecimen } from './support/steps';

async function pickMineral(opener, query, row) {
  await tap(opener);
  await type('Search name or variety', query);
  await tap(row);
}

test('a mineral that the library lacks is catalogued with its associates and acquisition', async () => {
  const phone = await openNewSpecimen();
  await pickMineral(/Identified mineral/, 'cubanite', /as typed/);
  await tap('More details');
  await tap('Crystal or rough');
  await pickMineral('Add a mineral', 'siderite', 'Siderite');
  await fill({ Acquired: '03/04/2020', Source: 'Show', Price: '€ 1.150' });
  expect(button('Use 4 Mar 2020')).toBeVisible();
  await tap('Use 3 Apr 2020');
  await tap('Save');

  expect(stored(phone, 'specimens')).toMatchObject([
    {
      mineralId: null,
      mineralName: 'Cubanite',
      status: 'identified',
      associates: ['Siderite'],
      stoneForm: 'crystal',
      acquiredOn: '2020-04-03',
      source: 'Show',
      price: '€ 1.150',
    },
  ]);
  expect(heading('Cubanite')).toBeVisible();
  expect(text('with siderite')).toBeVisible();
  expect(text('3 Apr 2020')).toBeVisible();
  expect(heading('Measurements')).toBeNull();
});

test('a typed weight is meant in the unit chosen next, a stored one is converted', async () => {
  const phone = await openNewSpecimen();
  await fill({ Carat: '22' });
  await choose('g');
  await tap('Save');
  expect(stored(phone, 'specimens')).toMatchObject([{ carat: 110, weightUnit: 'g' }]);
  await tap('Edit');
  await choose('ct');
  expect(field('Carat')).toHaveDisplayValue('110.00');
});

test('the next specimen starts in the last unit, takes a pasted one, and is offered a place', async () => {
  const last = { carat: '96', weightUnit: 'g', storagePlace: 'Drawer 3' };
  await openNewSpecimen(await phoneWith({ specimens: [last] }));
  await type('Grams', '9.74ct');
  expect(field('Carat')).toHaveDisplayValue('9.74');
  await tap('Drawer 3');
  expect(field('Kept in')).toHaveDisplayValue('Drawer 3');
});

test('a color replaces only a variety that a color gave, and otherwise offers to', async () => {
  await openSpecimen({ mineralId: 'beryl', mineralName: 'Beryl' });
  await tap('Edit');
  await tap('Pink');
  expect(text('Beryl, morganite')).toBeVisible();
  await tap('Green');
  expect(text('Beryl')).toBeVisible();
  await tap('Call it Emerald');
  await tap('Pink');
  expect(text('Beryl, emerald')).toBeVisible();
  expect(button('Call it Morganite')).toBeVisible();
});

test('changing or clearing a confirmed mineral asks, and withdraws the confirmation', async () => {
  const ruby = { mineralId: 'corundum', mineralName: 'Corundum', variety: 'Ruby' };
  const phone = await openSpecimen({ ...ruby, authenticityConfirmed: true });
  await tap('Edit');
  await tap('Clear mineral');
  await tap('Cancel');
  expect(text('Corundum, ruby')).toBeVisible();

  await pickMineral(/Identified mineral/, 'siderite', 'Siderite');
  await tap('Change it');
  await tap('Save');
  expect(stored(phone, 'specimens')).toMatchObject([
    { mineralId: 'siderite', variety: null, authenticityConfirmed: false },
  ]);
});

test('leaving while a photo is being prepared asks, and the next form does not get it', async () => {
  const phone = await openSpecimen({ name: 'Pebble' });
  const { toJpeg } = phone.encoder;
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  phone.encoder.toJpeg = (...given) => finished.then(() => toJpeg(...given));
  await tap('Edit');
  await addPhotos(phone, [image('crown')]);
  await tap('Back');
  await tap('Discard');
  await tap('Edit');
  finish();
  await pass();
  expect(heading('Photos')).toBeVisible();
  expect([...phone.files.stored.values()].join()).not.toContain('crown');
});

test('a mineral that is picked by another name keeps it, unless the user has named the stone', async () => {
  await openNewSpecimen();
  await pickMineral(/Identified mineral/, 'elbaite', /^Tourmaline/);
  expect(field('Name')).toHaveDisplayValue('Elbaite');
  await tap('Clear mineral');
  expect(field('Name')).toHaveDisplayValue('');
  await fill({ Name: 'Blue cap' });
  await pickMineral(/Identified mineral/, 'elbaite', /^Tourmaline/);
  expect(field('Name')).toHaveDisplayValue('Blue cap');
});
