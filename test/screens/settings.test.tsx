import { image } from '@/test/standIns/memoryPhotos';
import { launch } from '@/test/store/support/app';
import { bareSpecimen, exportFile, times } from '@/test/store/support/records';

import {
  button,
  choose,
  control,
  doubleTap,
  heading,
  openTab,
  setSwitch,
  tap,
  text,
} from './support/controls';
import { killApp, openApp, pass, phoneWith, stored } from './support/launch';
import { tapTwice } from './support/steps';

const EXPORT = 'Export Collection and History';
const RECORDS = {
  specimens: [{ name: 'Brooch', pictures: [image('crown')] }],
  sessions: ['2.417'],
};

const openSettings = async () => openApp('/settings', await phoneWith(RECORDS));

test('preferences are still set after a relaunch', async () => {
  const phone = await openApp('/settings');
  await choose('Imperial');
  await setSwitch('Show Input Hints', false);

  await openApp('/', killApp(phone));
  expect(text(/1\.40–2\.70/)).toBeNull();
  await openTab('Settings');
  expect(control('radio', 'Imperial')).toBeChecked();
});

test.each(['Clear All History', 'Clear all data'])(
  '%s ignores a double tap, and disarms by itself',
  async (name) => {
    const phone = await openSettings();
    await doubleTap(name);
    await pass(1000);
    expect(button(`Tap again: ${name}`)).toBeEnabled();
    await pass(10_000);
    await tap(name);
    expect(stored(phone, 'sessions')).toHaveLength(1);
  },
);

describe('export', () => {
  test('says so when the file cannot be written, and can be tried again', async () => {
    const phone = await openSettings();
    phone.exchange.failWrites = true;
    await tap(EXPORT);
    expect(text('Export failed – check free storage')).toBeVisible();

    phone.exchange.failWrites = false;
    await tap(EXPORT);
    await tap('Skip photos');
    expect(text(/^Export failed/)).toBeNull();
    expect(phone.exchange.shared).toHaveLength(1);
  });

  test('says when the last one was made, and keeps asking for the photos until they are saved', async () => {
    const first = await openSettings();
    expect(text('No export recorded yet')).toBeVisible();
    await tap(EXPORT);

    await openApp('/settings', killApp(first));
    expect(text(/^Last export \d+ .* records only/)).toBeVisible();
    await tap('Choose folder');
    expect(text(/^Last export .* with photos$/)).toBeVisible();
    expect(heading('Save the photos too')).toBeNull();
  });
});

describe('the line in Collection about a month without an export', () => {
  const LINE = 'No export recorded for a month';

  async function openAfter(days, phone) {
    await openApp('/', phone);
    jest.setSystemTime(Date.now() + days * 86_400_000);
    await openTab('Collection');
  }

  test('waits for that month, and once dismissed for another', async () => {
    const phone = await phoneWith(RECORDS);
    await openAfter(29, phone);
    expect(text(LINE)).toBeNull();

    const later = killApp(phone);
    await openAfter(31, later);
    await tap('Dismiss the export reminder');
    await openAfter(60, killApp(later));
    expect(text(LINE)).toBeNull();
  });

  test('leads to the export, which ends it', async () => {
    await openAfter(31, await phoneWith(RECORDS));
    expect(text(LINE)).toBeVisible();
    await tap('Back up');
    await tap(EXPORT);
    await openTab('Collection');
    expect(text(LINE)).toBeNull();
  });
});

describe('after the storage comes up empty', () => {
  async function emptiedPhone() {
    const app = await launch(await phoneWith(RECORDS));
    await app.rest();
    app.phone.storage.values.clear();
    return app.phone;
  }

  test('the first screen says so, and one tap recovers the specimens', async () => {
    const phone = await openApp('/', await emptiedPhone());
    expect(text(/storage has lost 1 specimen/)).toBeVisible();
    await tap('Recover');
    expect(text('Restored 1 specimen and 1 photo.')).toBeVisible();
    expect(text(/storage has lost/)).toBeNull();
    expect(stored(phone, 'specimens')).toMatchObject([{ name: 'Brooch' }]);
  });

  test('Settings still offers them once the notice is dismissed', async () => {
    const phone = await openApp('/settings', await emptiedPhone());
    await tap('Dismiss');
    expect(text(/storage has lost/)).toBeNull();
    await tap('Recover 1 lost specimen');
    await tap('Restore');
    expect(stored(phone, 'specimens')).toMatchObject([{ name: 'Brooch' }]);
  });

  test('and there is no safety copy, it tells of the photos that remain', async () => {
    const phone = await emptiedPhone();
    phone.files.texts.clear();
    await openApp('/', phone);
    expect(text(/1 photo remained/)).toBeVisible();
    await tap('Go to Settings');
    expect(button('Restore file')).toBeVisible();
  });
});

describe('restore', () => {
  test('asks first, then brings back what Clear all data took', async () => {
    const phone = await openSettings();
    const specimens = stored(phone, 'specimens');
    const [photo] = specimens[0].photos;
    const bytes = phone.files.stored.get(photo);
    await tap(EXPORT);
    await tap('Choose folder');
    expect(text(/^Saved the records and 1 photo/)).toBeVisible();
    await tapTwice('Clear all data');

    phone.exchange.nextFolder = phone.exchange.folders[0];
    await tap('Restore folder');
    expect(text(/holds 1 specimen and 1 session/)).toBeVisible();
    expect(stored(phone, 'specimens')).toEqual([]);
    expect([...phone.files.stored.keys()]).toEqual([]);

    await tap('Restore');
    expect(text(/^Restored 1 specimen, 1 session and 1 photo/)).toBeVisible();
    expect(stored(phone, 'specimens')).toEqual(specimens);
    expect(phone.files.stored.get(photo)).toBe(bytes);

    phone.exchange.nextFile = phone.exchange.shared[0];
    await tap('Restore file');
    expect(heading('Nothing to restore')).toBeVisible();
  });

  test.each([
    ['Only add', 'Brooch', 'Restored 1 specimen.'],
    ['Add and update', 'Pendant', 'Restored 1 specimen. Updated 1 specimen.'],
  ])('with newer edits, %s leaves the %s', async (choice, name, outcome) => {
    const phone = await openSettings();
    const [own] = stored(phone, 'specimens');
    const edited = { ...own, name: 'Pendant', updatedAt: '2999-01-01T00:00:00.000Z' };
    phone.exchange.nextFile = exportFile({ specimens: [edited, bareSpecimen(1)] });
    await tap('Restore file');
    expect(text(/newer edits of 1 specimen/)).toBeVisible();
    await tap(choice);
    expect(text(outcome)).toBeVisible();
    expect(stored(phone, 'specimens')).toMatchObject([{ name }, { name: 'Stone 1' }]);

    await tapTwice('Clear all data');
    expect(text(outcome)).toBeNull();
  });

  test('can show every record that it leaves out', async () => {
    const phone = await openApp('/settings');
    phone.exchange.nextFile = exportFile({
      specimens: times(8, (i) => bareSpecimen(i, { carat: '2' })),
    });
    await tap('Restore file');
    await tap('Show 3 more');
    expect(text('Specimen 8, “Stone 7”: Carat must be a number.')).toBeVisible();
  });

  test('names the cause when the file is another app’s', async () => {
    const phone = await openApp('/settings');
    phone.exchange.nextFile = { name: 'recipes.json', text: '{"recipes":[]}' };
    await tap('Restore file');
    expect(text('This file is not a Loupebook export. Nothing was changed.')).toBeVisible();
  });
});
