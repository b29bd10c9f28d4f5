import { BLANK_SPECIMEN } from '@/utils/collection/specimenForm';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { specimenProblems } from '@/utils/collection/specimenRules';
import type { CheckedKey } from '@/utils/collection/specimenRules';
import { memoize } from '@/utils/text/memoize';
import { capitalize } from '@/utils/text/wording';

import { isOwnExport } from './columns';
import type { Column, SheetField } from './columns';
import { unitNamed } from './headers';
import type { TableRow } from './parseTable';
import { readCell } from './readCell';
import type { Values } from './readCell';
import { identityReader } from './readIdentity';
import { isPlaceholder } from './readWords';
import { rowUnit } from './settleColumns';

/** A cell that goes to the notes, under its header. */
export interface NotedCell {
  column: number;
  header: string;
  text: string;
  reason: 'noField' | 'unreadable' | 'saysMore';
  /** Only a new specimen takes it. A known one has an export's readings in its sessions. */
  isForNew: boolean;
}

export interface SheetRow extends TableRow {
  /** What the cells state. `notes` holds the notes column alone. */
  stated: Values;
  noted: NotedCell[];
  /** The row as a new specimen: what it states, what follows from that, and all of its notes. */
  specimen: SpecimenSeed;
}

/** The columns to blame for a field that breaks one of the form's rules. */
const SOURCES: Partial<Record<CheckedKey, SheetField[]>> = {
  carat: ['weight'],
  lengthMm: ['size', 'lengthMm'],
  widthMm: ['size', 'widthMm'],
  depthMm: ['size', 'depthMm'],
};

const IDENTITY_FIELDS: SheetField[] = ['mineral', 'variety', 'associates'];

/** The text that goes on a label, or makes a place. "N/A" is none. */
const LABEL_FIELDS: SheetField[] = ['catalogNumber', 'originNotes', 'storagePlace'];

const DASH = /^[–—-]+$/;

const CONTAINER = /^(?:storage.?|display.?)?(room|cabinet|drawer|shelf|tray|box|case|flat|bin)/i;

export const noteLine = ({ header, text }: Pick<NotedCell, 'header' | 'text'>): string =>
  `${header}: ${text}`;

/** A "3" under "Drawer" is Drawer 3. */
function placeName(header: string, cell: string): string {
  const container = /^([a-z]|[a-z]?\d+[a-z]?)$/i.test(cell) && CONTAINER.exec(header)?.[1];
  return container ? `${capitalize(container.toLowerCase())} ${cell}` : cell;
}

/** Makes the reader of a sheet's rows. No cell is dropped: what fills no field goes to the notes. */
export function rowReader(columns: readonly Column[]): (row: TableRow) => SheetRow {
  const allFields = columns.map(({ field }) => field);
  const readers = columns.map((column) =>
    memoize((cell: string) => readCell(cell, column.field, column)),
  );
  const readIdentity = identityReader(columns);
  const isVerbatim = isOwnExport(columns);

  /** Adds a cell to what is stated. Gives the reason why it goes to the notes, if it does. */
  const take = (
    stated: Values,
    cells: string[],
    at: number,
    field: SheetField,
  ): NotedCell['reason'] | null => {
    const [cell, column] = [cells[at], columns[at]];
    if (field === 'skip' || IDENTITY_FIELDS.includes(field)) return null;
    if (field === 'extra' || field === 'reading')
      return field === column.field ? 'noField' : 'unreadable';
    if (field === 'unit')
      return (unitNamed(cell, 'weight') ?? unitNamed(cell, 'size')) ? null : 'unreadable';
    if (!isVerbatim && LABEL_FIELDS.includes(field) && isPlaceholder(cell)) return 'unreadable';
    if (field === 'originNotes' || field === 'storagePlace') {
      const part = field === 'storagePlace' ? placeName(column.header, cell) : cell;
      stated[field] = stated[field] ? `${stated[field]}, ${part}` : part;
      return null;
    }
    const unit = rowUnit(cells, allFields, field);
    const read = unit ? readCell(cell, field, { ...column, unit }) : readers[at](cell);
    if (read.kind !== 'read') return 'unreadable';
    if (Object.keys(read.values).some((key) => key in stated)) return 'noField';
    Object.assign(stated, read.values);
    return read.rest ? 'saysMore' : null;
  };

  const readAs = (row: TableRow, fields: readonly SheetField[]): SheetRow => {
    const { cells } = row;
    const stated: Values = {};
    const reasons = columns.map((_, at) =>
      cells[at] ? take(stated, cells, at, fields[at]) : null,
    );
    const identity = readIdentity(cells, stated.name);
    Object.assign(stated, identity.stated);

    for (const at of identity.left) {
      reasons[at] =
        identity.stated.mineralName && !isPlaceholder(cells[at]) ? 'saysMore' : 'unreadable';
    }

    const noted = reasons.flatMap((reason, at) =>
      !reason || (reason === 'unreadable' && DASH.test(cells[at]))
        ? []
        : {
            reason,
            column: at,
            header: columns[at].header,
            text: cells[at],
            isForNew: fields[at] === 'reading',
          },
    );
    const notes = [stated.notes, ...noted.map(noteLine)].filter(Boolean).join('\n');
    const specimen = { ...BLANK_SPECIMEN, ...identity.implied, ...stated, notes };
    return { ...row, stated, noted, specimen };
  };

  return (row) => {
    const first = readAs(row, allFields);
    const broken = Object.keys(specimenProblems(first.specimen)) as CheckedKey[];
    if (broken.length === 0) return first;

    const blamed: string[] = broken.flatMap((key): string[] => SOURCES[key] ?? [key]);
    return readAs(
      row,
      allFields.map((field) => (blamed.includes(field) ? 'extra' : field)),
    );
  };
}
