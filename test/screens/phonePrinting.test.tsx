import { Platform } from 'react-native';

import { disk, imageFile, imagePicker, printDialog } from '@/test/services/doubles/phone';

import { button, fill, tap, text } from './support/controls';
import { openApp, pass } from './support/launch';

const FAILED = 'Printing failed – try again';

/** The page of a new specimen, on the real services. */
async function openBrooch({ hasPhoto = false } = {}) {
  await openApp(
    '/collection',
    jest.requireActual('@/services/phoneServices').createPhoneServices(),
  );
  await tap('Add specimen');
  await fill({ Name: 'Brooch' });
  if (hasPhoto) {
    imagePicker.answer = [imageFile({ width: 4000, height: 3000 })];
    await tap('Gallery');
  }
  await tap('Save');
}

async function closeDialog(outcome) {
  printDialog.close(outcome);
  await pass(1000);
}

const photoIn = ({ html }) => JSON.parse(atob(html.match(/image\/jpeg;base64,([^"]+)/)[1]));

test('a record and an inventory reach the system dialog with their photos inside', async () => {
  await openBrooch({ hasPhoto: true });
  await tap('Print');
  await closeDialog('printed');
  await tap('Back');
  await tap('More actions');
  await tap('Print an inventory');
  await closeDialog('printed');

  expect(printDialog.jobs.map(photoIn)).toMatchObject([{ width: 2048 }, { width: 144 }]);
  expect(disk.contents(`${disk.cache}/ImageManipulator`)).toEqual({});
  expect(text(FAILED)).toBeNull();
});

test('a cancel shows nothing, a failure is told, and Print works again after each', async () => {
  await openBrooch();
  await tap('Print');
  await closeDialog('cancelled');
  expect(text(FAILED)).toBeNull();

  await tap('Print');
  await closeDialog('failed');
  // Android reports a failed job in a notification of its own.
  expect(text(FAILED) !== null).toBe(Platform.OS === 'ios');
  await pass(10_000);

  printDialog.failsToRender = true;
  await tap('Print');
  expect(text(FAILED)).toBeVisible();
  expect(button('Print')).toBeEnabled();
  expect(printDialog.jobs).toHaveLength(2);
});
