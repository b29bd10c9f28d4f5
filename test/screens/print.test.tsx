import { MAX_PRINTED_SPECIMENS } from '@/constants/print';
import { linkSession } from '@/store/actions/sessionActions';
import { encoded, image } from '@/test/standIns/memoryPhotos';
import { launch } from '@/test/store/support/app';
import { bareSpecimen, exportFile, times } from '@/test/store/support/records';

import { button, doubleTap, send, tap, text } from './support/controls';
import { openApp, phoneWith } from './support/launch';

const SPECIMENS = [
  { name: 'Brooch', carat: '3', storagePlace: 'Drawer 1', pictures: [image('crown')] },
  { name: 'Crystal', carat: '12.5', storagePlace: 'Drawer 12' },
  { name: 'Chip', carat: '0.5', storagePlace: 'Drawer 1' },
];

/** A brooch with two sessions, and one session of another stone. */
async function testedBrooch() {
  const app = await launch();
  const { id } = await app.add({ name: 'Brooch' }, [image('crown')]);
  const first = await app.addSession('2.417');
  await new Promise((resolve) => setTimeout(resolve, 5));
  const second = await app.addSession('2.418');
  for (const session of [first, second]) await app.dispatch(linkSession(session, id));
  return { phone: app.phone, id, first, other: await app.addSession('2.419') };
}

test('a specimen prints once, with its photo and its own latest reading', async () => {
  const { phone, id } = await testedBrooch();
  await openApp(`/specimen/${id}`, phone);
  await doubleTap('Print');
  const [record, ...others] = phone.printer.documents;
  expect(others).toEqual([]);
  expect(record).toContain(btoa(encoded(image('crown'), 2048)));
  expect(record).toContain('<dd>2.418</dd>');
});

test('a session prints its own reading, its specimen, and that a later test exists', async () => {
  const { phone, first } = await testedBrooch();
  await openApp(`/session/${first.id}`, phone);
  await tap('Print');
  expect(phone.printer.documents[0]).toMatch(/No\. 0001.*Brooch.*tested again.*<dd>2\.417</s);
});

test('a session with no specimen prints, even when the typeface cannot be read', async () => {
  const { phone, other } = await testedBrooch();
  phone.printer.fonts = () => Promise.reject(new Error('No such file'));
  await openApp(`/session/${other.id}`, phone);
  await tap('Print');
  expect(phone.printer.documents[0]).toContain('<dd>2.419</dd>');
  expect(phone.printer.documents[0]).not.toMatch(/Cataloged as|tested again|@font-face/);
});

test('the inventory holds the specimens shown, and draws one whose photo is gone', async () => {
  const phone = await openApp('/collection', await phoneWith({ specimens: SPECIMENS }));
  phone.files.stored.clear();
  await tap('Kept in');
  await tap('Drawer 1');
  await tap('More actions');
  await tap('Print an inventory');
  expect(phone.printer.documents[0]).toMatch(/2 of 3.*3\.50.*Brooch/s);
  expect(phone.printer.documents[0]).not.toMatch(/Crystal|<img/);
});

test('labels are printed for the selected, which stay selected', async () => {
  const phone = await openApp('/collection', await phoneWith({ specimens: SPECIMENS }));
  await send(button(/#0002/), 'longPress');
  await tap('More for the selected');
  await tap('Print labels');
  expect(phone.printer.documents[0].match(/\w+(?=<\/h2>)/g)).toEqual(['Crystal']);
  expect(button(/#0002/)).toBeSelected();
});

test('a job past the limit is refused, with the limit', async () => {
  const app = await launch();
  await app.restore(exportFile({ specimens: times(MAX_PRINTED_SPECIMENS + 1, bareSpecimen) }));
  await openApp('/collection', app.phone);
  await tap('More actions');
  await tap('Print labels');
  expect(
    text('Print up to 1000 specimens at a time, not 1001. Search or select fewer.'),
  ).toBeVisible();
  expect(app.phone.printer.documents).toEqual([]);
});
