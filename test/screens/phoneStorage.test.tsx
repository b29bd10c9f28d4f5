import { screen } from 'expo-router/testing-library';

import {
  disk,
  documentPicker,
  imageFile,
  imagePicker,
  storedValues,
  system,
} from '@/test/services/doubles/phone';
import { createPhoneServices } from '@/services/phoneServices';
import { addPhotos } from '@/store/actions/photoActions';
import { startSpecimen } from '@/store/actions/specimenActions';
import { launch } from '@/test/store/support/app';

import { button, choose, heading, tap, text } from './support/controls';
import { openApp } from './support/launch';
import { tapTwice } from './support/steps';

/** The real screens on the real services, over doubles of the libraries' native halves. */

const EXPORT = 'Export Collection and History';
const EXPORT_FAILED = 'Export failed – check free storage';
const PAGE = 'loupebook:specimens:0';

const openSettings = () => openApp('/settings', createPhoneServices());
const kept = () => ({
  page: JSON.parse(storedValues.get(PAGE)),
  files: disk.contents(disk.documents),
});

function relaunch() {
  screen.unmount();
  return openSettings();
}

let before;

beforeEach(async () => {
  const app = await launch(createPhoneServices());
  await app.dispatch(startSpecimen());
  imagePicker.answer = [imageFile({ width: 800, height: 600, format: 'jpeg' })];
  await app.dispatch(addPhotos('gallery'));
  await app.submit({ name: 'Paraíba' });
  await app.rest();
  before = kept();
  await openSettings();
});

test('a cancelled share sheet claims nothing and changes no record, and its file goes at the next launch', async () => {
  await tap(EXPORT);
  expect(JSON.parse(system.shared[0].content).specimens).toEqual(before.page.records);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(text(/^(Export failed|Saved|Exported)/)).toBeNull();
  expect(button(EXPORT)).toBeEnabled();
  expect(kept()).toEqual(before);

  await relaunch();
  expect(disk.contents(disk.cache)).toEqual({});
});

test('a cancelled folder picker says that the photos are not saved, and can be opened again', async () => {
  await tap(EXPORT);
  await tap('Choose folder');
  expect(text('No folder was chosen, so the photos are not saved.')).toBeVisible();
  await tap('Restore folder');
  expect(text(/failed/)).toBeNull();

  documentPicker.answer = disk.userFolder('downloads');
  await tap('Choose folder');
  expect(heading('Save the photos too')).toBeNull();
  await tapTwice('Clear all data');
  await tap('Restore folder');
  await tap('Restore');
  expect(text('Restored 1 specimen and 1 photo.')).toBeVisible();
  expect(kept().page).toEqual(before.page);
});

describe('on a full disk', () => {
  test('either step of an export says so, leaves no part of a file, and can be tried again', async () => {
    disk.isFull = true;
    await tap(EXPORT);
    expect(text(EXPORT_FAILED)).toBeVisible();
    expect(text('No export recorded yet')).toBeVisible();
    expect([system.shared, disk.contents(disk.cache)]).toEqual([[], {}]);

    disk.isFull = false;
    await tap(EXPORT);
    disk.isFull = true;
    documentPicker.answer = disk.userFolder();
    await tap('Choose folder');
    expect(text(EXPORT_FAILED)).toBeVisible();
    expect(button('Choose folder')).toBeEnabled();
    expect(kept()).toEqual(before);
  });

  test('a change is shown as not saved until there is room for Retry', async () => {
    disk.isFull = true;
    await choose('Imperial');
    expect(text(/^Your latest changes are not saved/)).toBeVisible();
    disk.isFull = false;
    await tap('Retry');
    expect(text(/^Your latest changes are not saved/)).toBeNull();
    expect(storedValues.get('loupebook:settings')).toContain('imperial');
  });

  test('Clear all data still frees everything', async () => {
    disk.isFull = true;
    await tapTwice('Clear all data');
    expect(text('All data cleared')).toBeVisible();
    expect([storedValues.size, disk.contents(disk.documents)]).toEqual([0, {}]);
  });

  test('a storage that comes up empty costs nothing, even if its recovery cannot be stored', async () => {
    disk.isFull = true;
    storedValues.clear();
    await relaunch();
    await tap('Recover');
    expect(text(/^Your latest changes are not saved/)).toBeVisible();

    disk.isFull = false;
    await relaunch();
    await tap('Recover');
    expect(kept()).toEqual(before);
  });
});
