import { saveRun } from '@/store/actions/runActions';
import { changeSettings } from '@/store/actions/storageActions';
import { createMemoryServices } from '@/test/standIns/memoryServices';

import { launch, start } from './support/app';

test('the decimal setting starts from the region, and a stored one wins', async () => {
  const phone = createMemoryServices();
  phone.device.regionDecimal = 'comma';
  const app = await launch(phone);
  expect(app.getState().settings.decimal).toBe('comma');

  const chosen = { units: 'imperial', decimal: 'dot', showHints: false, autoSave: true };
  await app.dispatch(changeSettings(chosen));
  expect((await launch(phone)).getState().settings).toEqual(chosen);
});

test('the app opens before History is read, and writes nothing until it is', async () => {
  const { phone, addSession } = await launch();
  await addSession();
  let finishReading;
  const slowRead = new Promise((resolve) => (finishReading = resolve));
  jest.spyOn(phone.storage, 'get').mockImplementation(async (key) => {
    if (key.includes('sessions')) await slowRead;
    return phone.storage.values.get(key) ?? null;
  });
  phone.storage.writes = [];

  const app = start(phone);
  const saved = app.dispatch(saveRun(app.identify('1.544')));
  await new Promise(setImmediate);
  expect(app.getState().storage.isOpen).toBe(true);
  expect(phone.storage.writes).toEqual([]);

  finishReading();
  expect(await saved).toBe(true);
  expect((await launch(phone)).sessions()).toHaveLength(2);
});

test('a launch rewrites nothing', async () => {
  const { phone, add, addSession } = await launch();
  await add();
  await addSession();
  phone.storage.writes = [];
  await launch(phone);
  expect(phone.storage.writes).toEqual([]);
});
