import { button, field, heading, send, tap } from './support/controls';
import { openApp, phoneWith, stored } from './support/launch';
import { candidates, RI } from './support/steps';

const DIAMOND_ROW = /RI 2\.417/;

const openHistory = async (records) =>
  openApp('/history', await phoneWith({ sessions: ['2.417'], ...records }));

test('a screen reader can delete a session, and Undo brings it back', async () => {
  const phone = await openHistory({ sessions: ['1.544', '2.417'] });
  const row = button(DIAMOND_ROW);
  expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete session' }]);
  await send(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(button(DIAMOND_ROW)).toBeNull();
  expect(stored(phone, 'sessions')).toMatchObject([{ ri: { value: 1.544 } }]);

  await tap('Undo');
  expect(button(DIAMOND_ROW)).toBeVisible();
  expect(stored(phone, 'sessions')).toHaveLength(2);
});

test('a session can be deleted from its page', async () => {
  const phone = await openHistory();
  await tap(DIAMOND_ROW);
  await tap('Delete session');
  await tap('Delete');
  expect(heading('No sessions yet')).toBeVisible();
  expect(stored(phone, 'sessions')).toEqual([]);
});

test('a session can be linked to a specimen, and outlives it', async () => {
  const phone = await openHistory({ specimens: [{ name: 'Solitaire' }] });
  await tap(DIAMOND_ROW);
  await tap('Link to specimen');
  await tap(/Solitaire/);
  const [{ id }] = stored(phone, 'specimens');
  expect(stored(phone, 'sessions')).toMatchObject([{ specimenId: id }]);

  await tap(/Solitaire/);
  await tap('Delete specimen');
  await tap('Delete');
  expect(button(DIAMOND_ROW)).not.toHaveTextContent(/Solitaire/);
  expect(stored(phone, 'sessions')).toMatchObject([{ specimenId: null }]);
});

describe('a session whose top match has left the library', () => {
  async function openOldSession() {
    const phone = await phoneWith({ sessions: ['2.417'] });
    const { values } = phone.storage;
    values.forEach((value, key) =>
      values.set(key, value.replaceAll('diamond', 'adamas').replaceAll('Diamond', 'Adamas')),
    );
    await openApp('/history', phone);
    await tap(/Adamas/);
    return phone;
  }

  test('still reads as it was saved', async () => {
    await openOldSession();
    expect(candidates()[0]).toBe('Adamas, 100%');
    await tap(/^Adamas, 100%, RI 2\.41.* SG 3\.5/);
    expect(heading('Mineral not found')).toBeVisible();
  });

  test('is re-run against the current library without being overwritten', async () => {
    const phone = await openOldSession();
    const [original] = stored(phone, 'sessions');
    await tap('Re-run');
    expect(candidates()[0]).toBe('Diamond, 100%');
    await tap('Save session');
    expect(stored(phone, 'sessions')).toHaveLength(2);
    expect(stored(phone, 'sessions')).toContainEqual(original);

    await tap(/^Input Summary/);
    expect(field(RI)).toHaveDisplayValue('2.417');
  });
});
