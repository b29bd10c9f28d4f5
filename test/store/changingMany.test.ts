import * as fc from 'fast-check';

import { changeSpecimens } from '@/store/actions/specimenActions';
import { specimensSaved } from '@/store/events';
import { SEEDED, specimen } from '@/test/logic/builders';

import { launch } from './support/app';

const THEN = '2020-01-01T00:00:00.000Z';

const DRAWER = Array.from({ length: 45 }, (_, index) =>
  specimen({
    id: `s${index + 10}`,
    catalogNumber: `M-${index}`,
    storagePlace: 'Drawer 3',
    createdAt: THEN,
    updatedAt: THEN,
  }),
);

const TO_THE_SAFE = new Map(DRAWER.map(({ id }) => [id, { storagePlace: 'Safe' }]));

async function launchWithDrawer() {
  const app = await launch();
  app.dispatch(specimensSaved(DRAWER));
  await app.rest();
  return app;
}

test('a move reports its progress as it is stored', async () => {
  const app = await launchWithDrawer();
  const shares = [];
  await app.dispatch(changeSpecimens(TO_THE_SAFE, ({ done, total }) => shares.push(done / total)));
  expect(shares.length).toBeGreaterThan(2);
  expect(shares.at(-1)).toBe(1);
});

test('a move cut off after any write leaves each specimen whole, in the old place or the new', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(6), async (allowed) => {
      const app = await launchWithDrawer();
      let writes = 0;
      app.phone.storage.failWrites = () => writes++ >= allowed;
      const isStored = await app.dispatch(changeSpecimens(TO_THE_SAFE));
      await app.idle();
      app.phone.storage.failWrites = false;

      const after = (await launch(app.phone)).specimens();
      const storagePlace = expect.stringMatching(/^(Safe|Drawer 3)$/);
      expect(after).toEqual(
        DRAWER.map((each) => ({ ...each, storagePlace, updatedAt: expect.any(String) })),
      );
      expect(after.every((each) => each.storagePlace === 'Safe')).toBe(isStored);
    }),
    { ...SEEDED, numRuns: 12 },
  ));

test('a collector’s fields are stored, exported and restored', async () => {
  const fields = {
    mineralName: 'Cubanite',
    associates: ['Siderite'],
    stoneForm: 'crystal',
    status: 'identified',
    weightUnit: 'g',
    acquiredOn: '2016',
    source: 'Show',
    price: '€ 40',
  };
  const app = await launch();
  await app.add({ ...fields, carat: '11.4' });
  const { file } = await (await launch(app.phone)).exportAll();
  const other = await launch();
  await other.restore(file);
  expect(other.specimens()).toMatchObject([{ ...fields, carat: 57 }]);
});
