import { image } from '@/test/standIns/memoryPhotos';
import { createMemoryServices } from '@/test/standIns/memoryServices';

// These are what each release wrote, and what users still have. Never regenerate or edit them.
import exportV1_1 from './fixtures/export-v1.1.json';
import exportV1 from './fixtures/export-v1.json';
import storedV1_1 from './fixtures/stored-v1.1.json';
import storedV1 from './fixtures/stored-v1.json';
import { launch } from './support/app';

describe.each([
  ['1.0.0', storedV1, exportV1],
  ['1.1.0', storedV1_1, exportV1_1],
])('from %s', (_, stored, exported) => {
  const { settings, lastCatalogNumber, specimens, sessions } = exported;

  async function expectWholeLogbook(app) {
    expect(app.getState().storage).toMatchObject({ setAside: 0, newer: 0, hasWriteFailed: false });
    const { file } = await app.exportAll();
    expect(JSON.parse(file.text)).toMatchObject({
      settings,
      lastCatalogNumber,
      specimens,
      sessions,
    });
  }

  test('stored format 1 opens, with its unfinished form', async () => {
    const phone = createMemoryServices();
    for (const [key, value] of Object.entries(stored)) {
      phone.storage.values.set(key, JSON.stringify(value).padEnd(1025));
    }
    const app = await launch(phone);
    await expectWholeLogbook(app);
    expect(app.getState().draft).toMatchObject(stored['loupebook:draft'].records[0]);
  });

  test('an appSchema 1 export is restored', async () => {
    const app = await launch();
    const names = specimens.flatMap(({ photos }) => photos.map((path) => path.split('/')[1]));
    const photos = Object.fromEntries(names.map((name) => [name, image(name)]));
    await app.restore({ name: 'backup', entries: { 'v1.json': JSON.stringify(exported), photos } });
    await expectWholeLogbook(await launch(app.phone));
  });
});
