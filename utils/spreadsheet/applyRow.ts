import type { Specimen } from '@/types/specimen';
import { catalogKey } from '@/utils/collection/catalogNumbers';
import { changesIdentity } from '@/utils/collection/identity';
import { BLANK_SPECIMEN } from '@/utils/collection/specimenForm';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';

import { isOwnExport, plainColumn } from './columns';
import type { Column, SheetField } from './columns';
import type { Values } from './readCell';
import { noteLine, rowReader } from './readRow';
import type { NotedCell, SheetRow } from './readRow';
import { SPECIMEN_COLUMNS } from './writeSheet';

type Key = keyof SpecimenSeed;

/** The fields that change together, under the column that holds them. */
const GROUPS: [SheetField, Key[]][] = [
  ['mineral', ['mineralId', 'mineralName', 'variety']],
  ['weight', ['carat', 'weightUnit']],
  ...SPECIMEN_COLUMNS.filter(({ field }) => field !== 'variety' && field in BLANK_SPECIMEN).map(
    ({ field }): [SheetField, Key[]] => [field, [field as Key]],
  ),
];

const readExported = rowReader(
  [...SPECIMEN_COLUMNS, plainColumn('', 'id')].map((column) => ({ ...column, decimal: 'dot' })),
);

/** The specimen as its own exported row would read. A row that reads the same has not been edited. */
function readBack(stored: Specimen): SpecimenSeed {
  const cells = SPECIMEN_COLUMNS.map(({ textOf }) => textOf(stored, 'dot'));
  return { ...BLANK_SPECIMEN, ...readExported({ number: 0, cells }).stated };
}

const readNameAlone = rowReader([plainColumn('', 'name')]);

/** Whether a specimen's mineral is just what its name says, and so goes with that name. */
function isNamedOnly({ name, mineralName }: Specimen): boolean {
  return readNameAlone({ number: 0, cells: [name] }).specimen.mineralName === mineralName;
}

/** A value without what a spreadsheet program changes unasked: 0007 to 7, $1200 to $1,200.00. */
function comparable(values: Values, key: Key): string {
  const text = String(values[key]);
  if (key === 'catalogNumber') return catalogKey(text);
  if (key !== 'price') return text;
  return text.replace(/\s|[.,](?=\d{3})|[.,]00?(?!\d)/g, '').replace(/([.,]\d)0(?!\d)/, '$1');
}

/** The notes with the row's noted cells in them, each in place of an older line under its header. */
function withNoted(notes: string, noted: readonly NotedCell[], stored: Specimen): string {
  const holds = (text: string, part: string): boolean => `\n${text}\n`.includes(`\n${part}\n`);
  const lines = noted.map(noteLine);
  return noted.reduce((text, cell, at) => {
    const line = lines[at];
    if (holds(text, line) || (cell.isForNew && !holds(stored.notes, line))) return text;
    const isOwnValue = SPECIMEN_COLUMNS.some(
      ({ header, textOf }) => header === cell.header && textOf(stored, 'dot') === cell.text,
    );
    if (isOwnValue) return text;
    const kept = text ? text.split('\n') : [];
    const older = kept.findIndex(
      (each) => each.startsWith(`${cell.header}: `) && !lines.includes(each),
    );
    kept[older < 0 ? kept.length : older] = line;
    return kept.join('\n');
  }, notes);
}

/**
 * The stored specimen with a row's changes, or the same object when there are none. What the sheet
 * lacks stays. An empty cell clears its field only in the app's own export, where it once was full.
 */
export function applyRow(stored: Specimen, row: SheetRow, columns: readonly Column[]): Specimen {
  const isOwn = isOwnExport(columns);
  const isCleared = (field: SheetField): boolean => {
    const cells = columns.flatMap((column, at) => (column.field === field ? [row.cells[at]] : []));
    return isOwn && cells.length > 0 && !cells.some(Boolean) && field !== 'status';
  };
  const stated = { ...row.stated };
  const noted = [...row.noted];
  if (stated.id !== stored.id || !stated.catalogNumber) {
    // A repeated number went to the notes when the row was first imported.
    const column = columns.findIndex(({ field }) => field === 'catalogNumber');
    if (stated.catalogNumber)
      noted.push({
        column,
        header: columns[column].header,
        text: stated.catalogNumber,
        reason: 'noField',
        isForNew: true,
      });
    stated.catalogNumber = stored.catalogNumber;
  }
  const { name, mineralId, mineralName, variety } = row.specimen;
  if (mineralName && !stated.mineralName && name !== stored.name && isNamedOnly(stored)) {
    Object.assign(stated, { mineralId, mineralName, variety });
  } else if (stated.mineralName === stored.mineralName && !isCleared('variety')) {
    stated.variety ??= stored.variety;
  }
  // Notes that were added to in the app still hold what the sheet says.
  if (!isOwn && `${stored.notes}\n`.startsWith(`${stated.notes}\n`)) delete stated.notes;

  const wanted = { ...BLANK_SPECIMEN, ...stated };
  const changes: Values = {};
  let exported: SpecimenSeed | undefined;
  for (const [field, keys] of GROUPS) {
    const differsFrom = (other: Values): boolean =>
      keys.some(
        (key) => wanted[key] !== other[key] && comparable(wanted, key) !== comparable(other, key),
      );
    if (!differsFrom(stored) || !(keys[0] in stated || isCleared(field))) continue;
    if (!differsFrom((exported ??= readBack(stored)))) continue;
    for (const key of keys) Object.assign(changes, { [key]: wanted[key] });
  }

  const notes = withNoted(changes.notes ?? stored.notes, noted, stored);
  delete changes.notes;
  if (notes === stored.notes && Object.keys(changes).length === 0) return stored;

  const after = { ...stored, ...changes, notes };
  if (!('status' in stated) && changes.mineralName && stored.status === 'unknown') {
    after.status = row.specimen.status;
  }
  if (!('authenticityConfirmed' in stated) && changesIdentity(stored, after)) {
    after.authenticityConfirmed = false;
  }
  return after;
}
