import { readDate } from '@/utils/collection/readDate';
import { phraseOf, readName } from '@/utils/reference/readName';

import { isShared } from './columns';
import type { SheetField } from './columns';
import { HEADER_RULES, headerKey } from './headers';
import { sampleCells } from './parseTable';
import type { Table } from './parseTable';
import { readForm, readStatus } from './readWords';
import { READING_HEADERS } from './writeSheet';

const SAMPLE_SIZE = 30;

const CONTAINER = /\b(room|cabinet|drawer|shelf|tray|box|case|flat|bin|safe|display|desk|jar)\b/i;

/** What most cells of a column look like, when it holds this field. */
const CELL_TESTS: Partial<Record<SheetField, (cell: string) => unknown>> = {
  mineral: (cell) => cell.length < 60 && readName(phraseOf(cell)).names.length > 0,
  name: (cell) => cell.length < 60 && !/^\d+$/.test(cell),
  stoneForm: readForm,
  status: readStatus,
  storagePlace: (cell) => CONTAINER.test(cell),
  acquiredOn: (cell) => readDate(cell, null).kind !== 'unreadable',
  source: (cell) => !/^\d/.test(cell),
};

/** The field of each column, by its header and its cells. What is not clear goes to the notes. */
export function guessFields(table: Table): SheetField[] {
  const keys = table.headers.map(headerKey);
  const fields = keys.map((): SheetField => 'extra');
  const fits = (index: number, field: SheetField): boolean => {
    // Beside a locality, a "Location" is where the specimen is kept.
    if (field === 'storagePlace' && keys.some((key) => /^(locality|origin)/.test(key))) return true;
    const cells = sampleCells(table, index, SAMPLE_SIZE);
    return cells.filter(CELL_TESTS[field] ?? Boolean).length > cells.length / 2;
  };
  const assign = (field: SheetField, suits: (index: number) => boolean): void =>
    keys.forEach((_, index) => {
      if (fields[index] === 'extra' && suits(index)) fields[index] = field;
    });
  const isFree = (field: SheetField): boolean => !fields.includes(field);

  for (const [field, rule] of HEADER_RULES.usual) {
    const joins = (key: string): boolean =>
      field === 'mineral' ? /\d$/.test(key) : isShared(field);
    assign(field, (index) => rule.test(keys[index]) && (isFree(field) || joins(keys[index])));
    // Beside a species, a "Stone" or a "Mineral" is what the owner calls it.
    if (field === 'mineral') assign('name', (index) => rule.test(keys[index]) && isFree('name'));
  }
  for (const [field, rule] of HEADER_RULES.loose) {
    const isOpen = (): boolean =>
      isFree(field) ||
      (field === 'originNotes' && !keys.some((key) => /^(locality|origin)/.test(key)));
    const isProse = (index: number): boolean =>
      field === 'name' && keys[index].endsWith('description') && !isFree('mineral');
    assign(
      field,
      (index) => isOpen() && rule.test(keys[index]) && !isProse(index) && fits(index, field),
    );
  }

  assign(
    'reading',
    (index) => !isFree('id') && READING_HEADERS.some((header) => headerKey(header) === keys[index]),
  );
  assign(
    'catalogNumber',
    (index) =>
      index === 0 &&
      isFree('catalogNumber') &&
      /(id|no|nr|number|#)$/.test(keys[0]) &&
      sampleCells(table, 0, SAMPLE_SIZE).every((cell) => /\d/.test(cell)),
  );
  assign(
    'mineral',
    (index) => isFree('mineral') && isFree('name') && isFree('variety') && fits(index, 'mineral'),
  );
  return fields;
}
