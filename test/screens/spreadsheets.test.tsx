import { button, heading, tap, text } from './support/controls';
import { openApp, pass, phoneWith, stored } from './support/launch';

const SHEET =
  'No,Name,Weight,Date,Lustre\nM-1,Sceptre quartz,118,03/04/2020,glassy\nM-2,Cubanite,64,2016,';

async function openSheet(file, phone = undefined) {
  const opened = await openApp('/collection', phone);
  opened.exchange.nextFile = file && { name: 'minerals.csv', ...file };
  if (phone) await tap('More actions');
  await tap('Import a spreadsheet');
  await pass(500);
  return opened;
}

test('a sheet is previewed, asked about, imported and undone', async () => {
  const phone = await openSheet({ text: SHEET });
  expect(button('Answer 2 questions to import')).toBeDisabled();
  await tap('Grams');
  await tap('3 Apr 2020');
  expect(text(/118 g/)).toBeOnTheScreen();
  expect(
    text(/1 cell with no field to fill will go to the notes, under “Lustre”/),
  ).toBeOnTheScreen();
  expect(text(/will stay as typed: Cubanite/)).toBeOnTheScreen();
  expect(stored(phone, 'specimens')).toEqual([]);

  await tap('Import 2 specimens');
  expect(heading('My Collection')).toBeOnTheScreen();
  expect(stored(phone, 'specimens')).toContainEqual(
    expect.objectContaining({ catalogNumber: 'M-1', carat: 590, acquiredOn: '2020-04-03' }),
  );

  await tap('Undo');
  expect(text('Import undone')).toBeOnTheScreen();
  expect(stored(phone, 'specimens')).toEqual([]);
});

test('columns in another language are mapped by hand', async () => {
  const phone = await openSheet({ text: 'Bezeichnung;Größe (cm)\nRauchquarz;9 x 3,5' });
  for (const [column, field] of [
    [/^Column Bezeichnung: To notes/, 'Name'],
    [/^Column Größe/, 'Size'],
  ]) {
    await tap(column);
    await tap(field);
    await tap('Done');
  }
  expect(button(/^Column Größe \(cm\): Size · cm/)).toBeOnTheScreen();
  await tap('Import 1 specimen');
  expect(stored(phone, 'specimens')).toMatchObject([
    { name: 'Rauchquarz', lengthMm: 90, widthMm: 35, notes: '' },
  ]);
});

test('a number that is already in use shows what differs, and waits for Update or Skip', async () => {
  const mine = { catalogNumber: '0007', name: 'Mine', storagePlace: 'Safe' };
  const phone = await openSheet(
    { text: 'No,Kept in\n7,Box 2' },
    await phoneWith({ specimens: [mine] }),
  );
  expect(text('Kept in: Safe → Box 2')).toBeOnTheScreen();
  expect(button('Answer 1 question to import')).toBeDisabled();
  await tap('Skip');
  expect(button('Nothing to import')).toBeDisabled();
  await tap('Keep both');
  expect(button('Import 1 specimen')).toBeEnabled();
  await tap('Update');
  await tap('Update 1 specimen');
  expect(stored(phone, 'specimens')).toMatchObject([{ ...mine, storagePlace: 'Box 2' }]);

  await pass(10_000);
  await tap('More actions');
  await tap('Undo the last import');
  expect(stored(phone, 'specimens')).toMatchObject([mine]);
});

test.each([
  ['another encoding', { bytes: Buffer.from('Name\nParaíba', 'latin1') }, /not UTF-8.*“CSV UTF-8”/],
  ['UTF-16', { bytes: Buffer.from('Name\nRuby', 'utf16le') }, /not UTF-8/],
  ['a workbook', { name: 'Stones.XLSX', text: 'PK' }, /workbook.*“CSV UTF-8”/],
  ['a huge file', { bytes: new Uint8Array(20 * 2 ** 20 + 1) }, /limit of 20 MB/],
  ['too many rows', { text: `Name\n${'a\n'.repeat(50_001)}` }, /limit of 50.000 rows/],
  ['a header alone', { text: 'Name,Weight\n' }, /no rows of specimens/],
  ['a JSON export', { text: '{"appSchema":1}' }, /restored in Settings/],
])('%s is refused, and another file can be chosen', async (_, file, reason) => {
  const phone = await openSheet(file);
  expect(text(reason)).toHaveTextContent(/Nothing was changed\.$/);
  expect(button('Choose a file')).toBeEnabled();
  expect(stored(phone, 'specimens')).toEqual([]);
});

test('a cancelled picker leaves the guide, from which a file can still be chosen', async () => {
  const phone = await openSheet(null);
  expect(text('Save your sheet as “CSV UTF-8”')).toBeOnTheScreen();
  phone.exchange.nextFile = { name: 'one.csv', text: 'Name\nRuby' };
  await tap('Choose a file');
  expect(button('Import 1 specimen')).toBeEnabled();
});

test('an export opens the share sheet, and says so when it fails', async () => {
  const phone = await openApp('/collection', await phoneWith({ specimens: [{ name: 'Mine' }] }));
  const exportSheet = async () => {
    await tap('More actions');
    await tap('Export a spreadsheet');
    await pass(500);
  };
  await exportSheet();
  expect(phone.exchange.shared).toMatchObject([
    { type: 'csv', text: expect.stringContaining('0001,Mine,') },
  ]);

  phone.exchange.shareFile = () => Promise.reject(new Error('No space left'));
  await exportSheet();
  expect(text('Export failed – check free storage')).toBeOnTheScreen();
});

test('a preview follows an undo that is made while it is open', async () => {
  const file = { name: 'minerals.csv', text: 'No,Name\n1,Quartz' };
  const phone = await openSheet(file);
  await tap('Import 1 specimen');
  phone.exchange.nextFile = file;
  await tap('More actions');
  await tap('Import a spreadsheet');
  await pass(500);
  expect(button('Nothing to import')).toBeDisabled();
  await tap('Undo');
  expect(button('Import 1 specimen')).toBeEnabled();
});
