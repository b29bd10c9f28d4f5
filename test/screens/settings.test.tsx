import { image } from '@/test/standIns/memoryPhotos';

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

  test('claims neither success nor failure when the folder picker is cancelled', async () => {
    const phone = await openSettings();
    phone.exchange.cancelExportFolder = true;
    await tap(EXPORT);
    await tap('Choose folder');
    expect(text(/^(Export failed|Saved)/)).toBeNull();
    expect(button(EXPORT)).toBeEnabled();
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

  test('names the cause when the file is another app’s', async () => {
    const phone = await openApp('/settings');
    phone.exchange.nextFile = { name: 'recipes.json', text: '{"recipes":[]}' };
    await tap('Restore file');
    expect(text('This file is not a Loupebook export. Nothing was changed.')).toBeVisible();
  });
});
