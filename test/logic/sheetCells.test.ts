import { readSheet } from '@/utils/spreadsheet/readSheet';

const read = (...lines) =>
  readSheet(lines.join('\n'), { units: 'metric', decimal: 'dot' }).specimens;

test.each([
  ['43525', '2019-03-01'],
  ['44197.75', '2021-01-01'],
  ['43,525', '2019-03-01'],
  ['1,995', '1995'],
  ['1995.0', '1995'],
  ['2019-02-00', '2019-02'],
  ['2019-00-00', '2019'],
  ['59999', ''],
])('a program’s date %s is "%s"', (cell, acquiredOn) => {
  const notes = acquiredOn ? '' : `Acquired: ${cell}`;
  expect(read('Name;Acquired', `A;${cell}`)).toMatchObject([{ acquiredOn, notes }]);
});

test('a last row of figures is a total only if it adds up', () => {
  const endingIn = (row) => read('No,Name,Cost', '1,A,$120.50', '2,B,"$1,000"', row);
  expect(endingIn(',,"$1,120.50"')).toHaveLength(2);
  expect(endingIn(',,$40')).toHaveLength(3);
  expect(endingIn('3,,')).toHaveLength(3);
});

test('a cell that says there is nothing makes no number, locality, place or associate', () => {
  expect(
    read('No,Mineral,With,Mine,State,Country,Drawer', '?,Beryl,none,N/A,-,Pakistan,–'),
  ).toMatchObject([
    {
      catalogNumber: '0001',
      associates: [],
      originNotes: 'Pakistan',
      storagePlace: '',
      notes: 'No: ?\nWith: none\nMine: N/A',
    },
  ]);
});

test.each([
  ['Diamond', 'Natural/Lab', 'Lab', 'Synthetic diamond'],
  ['Diamond', 'Growth', 'CVD', 'Synthetic diamond'],
  ['Diamond', 'Lab grown?', 'yes', 'Synthetic diamond'],
  ['Star sapphire', 'Notes', 'Synthetic (Linde)', 'Synthetic corundum'],
  ['Corundum', 'Name', 'Lab-grown ruby', 'Synthetic corundum'],
  ['Emerald', 'Origin', 'Lab created', 'Synthetic emerald'],
  ['Alexandrite', 'Kind', 'Simulant', 'Imitation alexandrite'],
  ['CZ', 'Kind', 'Simulant', 'Cubic zirconia'],
  ['Opal', 'Treatment', 'Triplet', 'Opal triplet'],
  ['Diamond', 'Tested by', 'Lab', 'Diamond'],
  ['Quartz', 'Formation', 'Hydrothermal', 'Quartz'],
  ['Turquoise', 'Notes', 'Fake?', 'Turquoise'],
  ['Howlite', 'Name', 'Imitation turquoise', 'Howlite'],
])('%s with the %s "%s" is %s', (mineral, header, cell, mineralName) => {
  expect(read(`No,Mineral,${header}`, `1,${mineral},${cell}`)).toMatchObject([{ mineralName }]);
});
