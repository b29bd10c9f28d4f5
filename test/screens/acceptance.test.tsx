import { MINERALS } from '@/constants/library';

import {
  button,
  choose,
  control,
  fill,
  front,
  heading,
  openTab,
  setSwitch,
  tap,
  text,
  type,
} from './support/controls';
import { openApp, phoneWith, stored } from './support/launch';
import {
  candidates,
  cards,
  CORUNDUM,
  identify,
  openNewSpecimen,
  RI,
  switchRiToRange,
  tapTwice,
} from './support/steps';

const mineralNamed = (name) => MINERALS.find((mineral) => mineral.name === name);
const candidateNames = () => candidates().map((row) => row.replace(/, \d+%$/, ''));

test('Acceptance 1: single-value identification', async () => {
  await openApp();
  await identify(CORUNDUM);
  expect(candidates()[0]).toBe('Corundum, 100%');
  expect(button(/^Input Summary/)).toHaveTextContent(/RI\s*1\.762.*SG\s*4\.00/);
});

test('Acceptance 2: invalid range', async () => {
  await openApp();
  await switchRiToRange();
  await fill({ [`${RI} min`]: '1.70' });
  await type(`${RI} max`, '1.60');
  expect(control('alert', 'Min must not exceed max')).toBeVisible();
  expect(button('Identify')).toBeDisabled();
});

test('Acceptance 3: comma decimals', async () => {
  await openApp('/settings');
  await choose('Comma');
  await openTab('Identify');
  await identify({ [RI]: '1,544' });
  expect(button(/^Input Summary/)).toHaveTextContent(/RI\s*1,544$/);
  expect(candidates()).toContain('Quartz, 100%');
});

test('Acceptance 4: sorting', async () => {
  await openApp();
  await identify(CORUNDUM);
  const byMatch = candidateNames();
  const alphabetical = (names) => [...names].sort((a, b) => a.localeCompare(b, 'en'));

  await tap('A–Z');
  expect(candidateNames()).toEqual(alphabetical(byMatch));

  await tap('Best RI');
  const byRi = candidateNames();
  const distances = byRi
    .map(mineralNamed)
    .map(({ riMin, riMax }) => Math.round(2000 * Math.abs((riMin + riMax) / 2 - 1.762)));
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(alphabetical(byRi)).toEqual(alphabetical(byMatch));
  expect(byRi).not.toEqual(byMatch);
});

test('Acceptance 5: reference filters', async () => {
  const wanted = MINERALS.filter((each) => each.crystalSystem === 'cubic' && each.isSynthetic);
  await openApp('/reference');
  await tap('Filters');
  await tap('Cubic');
  await choose('Synthetic');
  await tap(`Show ${wanted.length} minerals`);

  expect(text(`${wanted.length} minerals`)).toBeVisible();
  for (const row of front().getAllByRole('button', { name: /RI \d/ })) {
    expect(row).toHaveTextContent(/(Synthetic|Imitation|Assembled)RI .* Cubic$/);
  }

  await tap('Reset');
  expect(text(`${MINERALS.length} minerals`)).toBeVisible();
});

test('Acceptance 6: auto-save on', async () => {
  await openApp('/settings');
  await setSwitch('Auto-save Sessions', true);
  await openTab('Identify');
  await identify();
  expect(button('Saved')).toBeVisible();
  await tap('Back');
  await openTab('History');
  expect(text(/^1 session\b/)).toBeVisible();
  expect(button(/RI 2\.417/)).toHaveTextContent(/^Diamond100%/);
});

test('Acceptance 7: auto-save off', async () => {
  const phone = await openApp();
  await identify();
  await tap('Back');
  await openTab('History');
  expect(heading('No sessions yet')).toBeVisible();
  expect(stored(phone, 'sessions')).toEqual([]);
});

test('Acceptance 8: Needs Testing tab', async () => {
  await openNewSpecimen();
  await choose('Needs Testing');
  await fill({ Carat: '2.15' });
  await tap('Save');
  await tap('Back');

  expect(button(/^Unidentified, 2\.15 ct.*Needs Testing$/)).toBeVisible();
  await openTab(/^Needs Testing/);
  expect(cards()).toEqual(['Unidentified']);
  await openTab(/^Unknown/);
  expect(cards()).toEqual([]);
});

test('Acceptance 9: Imperial units', async () => {
  const phone = await openNewSpecimen();
  await fill({ Name: 'Inch', 'Length (mm)': '25.4' });
  await tap('Save');

  for (const [units, length] of [
    ['Imperial', '1.000 in'],
    ['Metric', '25.40 mm'],
  ]) {
    await tap('Back');
    await openTab('Settings');
    await choose(units);
    await openTab('Collection');
    await tap(/^Inch/);
    expect(text(length)).toBeVisible();
  }
  expect(stored(phone, 'specimens')).toMatchObject([{ lengthMm: 25.4 }]);
});

test('Acceptance 10: carat validation', async () => {
  const phone = await openNewSpecimen();
  await type('Carat', '0');
  await tap('Save');
  expect(control('alert', 'Carat must be greater than 0')).toBeVisible();
  expect(stored(phone, 'specimens')).toEqual([]);
});

test('Acceptance 11: Clear All History', async () => {
  const specimens = [{ name: 'First' }, { name: 'Second' }];
  const phone = await phoneWith({ specimens, sessions: ['1.544', '1.762', '2.417'] });
  await openApp('/settings', phone);
  expect(stored(phone, 'sessions')).toHaveLength(3);
  await tapTwice('Clear All History');

  await openTab('History');
  expect(heading('No sessions yet')).toBeVisible();
  await openTab('Collection');
  expect(cards().sort()).toEqual(['First', 'Second']);
  expect(stored(phone, 'sessions')).toEqual([]);
});

test('Acceptance 12: export', async () => {
  const phone = await phoneWith({ specimens: [{ name: 'Solitaire' }], sessions: ['2.417'] });
  await openApp('/settings', phone);
  await tap('Export Collection and History');

  expect(phone.exchange.shared).toMatchObject([{ name: expect.stringMatching(/\.json$/) }]);
  expect(JSON.parse(phone.exchange.shared[0].text)).toMatchObject({
    appSchema: 1,
    specimens: [{ name: 'Solitaire' }],
    sessions: [{ topMineralId: 'diamond' }],
  });
});
