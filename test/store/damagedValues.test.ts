import { retryStorage, shareSetAside } from '@/store/actions/storageActions';
import { createMemoryServices } from '@/test/standIns/memoryServices';

import { launch } from './support/app';

const PAGE = 'loupebook:specimens:0';
const CUT_OFF = '{"version":1,"records":[{"name":"Grandmother’s ri';

function phoneHolding(key, text) {
  const phone = createMemoryServices();
  phone.storage.values.set(key, text);
  return phone;
}

describe.each(['settings', 'catalog', 'draft', 'specimens:0', 'sessions:0'])('%s', (key) => {
  test.each([CUT_OFF, '', 'null', '[]', '{"version":1}', '{"version":1,"records":[null]}'])(
    'holding “%s” is set aside, and the app opens',
    async (text) => {
      const app = await launch(phoneHolding(`loupebook:${key}`, text));
      expect(app.getState().storage).toMatchObject({
        isOpen: true,
        isDamageNew: true,
        setAside: 1,
        hasWriteFailed: false,
      });
      expect(app.phone.storage.values.get('loupebook:set-aside:0')).toBe(text);
    },
  );
});

test('the damaged key is not rewritten until its text is safe', async () => {
  const phone = phoneHolding(PAGE, CUT_OFF);
  phone.storage.failWrites = (key) => key.includes('set-aside');
  const app = await launch(phone);
  await app.add({ name: 'Spinel' });
  expect(phone.storage.values.get(PAGE)).toBe(CUT_OFF);

  phone.storage.failWrites = false;
  await app.dispatch(retryStorage());
  expect(phone.storage.values.get('loupebook:set-aside:0')).toBe(CUT_OFF);
  expect(phone.storage.values.get(PAGE)).toContain('Spinel');
});

test('one bad record does not cost its neighbours', async () => {
  const { phone, add } = await launch();
  const sound = await add({ carat: '1' });
  await add({ carat: '2' });
  const { values } = phone.storage;
  values.set(PAGE, values.get(PAGE).replace('"carat":2', '"carat":"two"'));

  expect((await launch(phone)).specimens()).toEqual([sound]);
  expect(values.get('loupebook:set-aside:0')).toContain('"carat":"two"');
});

test('every damaged text is kept across launches, announced once, and can be shared', async () => {
  const { phone } = await launch(phoneHolding(PAGE, CUT_OFF));
  phone.storage.values.set(PAGE, 'again');
  await launch(phone);

  const app = await launch(phone);
  expect(app.getState().storage).toMatchObject({ setAside: 2, isDamageNew: false });
  await app.dispatch(shareSetAside());
  expect(JSON.parse(phone.exchange.shared[0].text)).toEqual({ damagedValues: [CUT_OFF, 'again'] });
});
