import { unparse } from 'papaparse';

import { PARAM_KEYS } from '@/constants/readings';
import { STATUS_LABELS, STONE_FORM_LABELS } from '@/constants/vocabulary';
import type { Readings } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { DIMENSION_KEYS, lengthFigure, weightFigure } from '@/utils/collection/measures';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { formatInput, observationFacts, summarizeFacts } from '@/utils/readings/formatReading';
import { capitalize } from '@/utils/text/wording';

import { FIELD_LABELS, plainColumn } from './columns';
import type { Column, SheetField } from './columns';
import { guardFormula, guardText } from './textGuard';

interface ExportColumn extends Column {
  textOf: (specimen: SpecimenSeed, decimal: Decimal) => string;
  guard: (text: string) => string;
}

function column(
  field: SheetField,
  valueOf: (specimen: SpecimenSeed, decimal: Decimal) => string | null,
  { unit = null, guard = guardText }: Partial<ExportColumn> = {},
): ExportColumn {
  return {
    ...plainColumn(unit ? `${FIELD_LABELS[field]} (${unit})` : FIELD_LABELS[field], field),
    unit,
    guard: unit ? String : guard,
    textOf: (specimen, decimal) => valueOf(specimen, decimal)?.replace(/\r\n?/g, '\n').trim() ?? '',
  };
}

/** Leaves bare what a spreadsheet should take as a value. The import knows it in any spelling. */
const bareIf = (value: RegExp): Partial<ExportColumn> => ({
  guard: (text) => (value.test(text) ? guardFormula(text) : guardText(text)),
});

/** A specimen's own fields. Lengths are in millimetres as stored, since inches would round them. */
export const SPECIMEN_COLUMNS: readonly ExportColumn[] = [
  column('catalogNumber', (each) => each.catalogNumber, bareIf(/^\d{1,11}$/)),
  column('name', (each) => each.name),
  column('mineral', (each) => each.mineralName),
  column('variety', (each) => each.variety),
  column('associates', (each) => each.associates.join('; ')),
  column('color', ({ color }) => color && capitalize(color)),
  column('stoneForm', ({ stoneForm }) => stoneForm && STONE_FORM_LABELS[stoneForm]),
  column('status', ({ status }) => STATUS_LABELS[status]),
  ...(['ct', 'g'] as const).map((unit) =>
    column(
      'weight',
      ({ carat, weightUnit }, decimal) =>
        carat !== null && weightUnit === unit ? weightFigure(carat, unit, decimal) : null,
      { unit },
    ),
  ),
  ...DIMENSION_KEYS.map((key) =>
    column(
      key,
      ({ [key]: mm }, decimal) =>
        mm === null ? null : lengthFigure(mm, { units: 'metric', decimal }),
      { unit: 'mm' },
    ),
  ),
  column('storagePlace', (each) => each.storagePlace),
  column('originNotes', (each) => each.originNotes),
  column('acquiredOn', (each) => each.acquiredOn, bareIf(/^\d{4}-\d\d-\d\d$/)),
  column('source', (each) => each.source),
  column('price', (each) => each.price, bareIf(/^\d{1,9}[.,]\d\d?$/)),
  column('authenticityConfirmed', (each) => (each.authenticityConfirmed ? 'Yes' : 'No')),
  column('notes', (each) => each.notes),
];

const PARAM_HEADERS = { ri: 'Latest RI', birefringence: 'Latest birefringence', sg: 'Latest SG' };

export const READING_HEADERS = [
  ...PARAM_KEYS.map((key) => PARAM_HEADERS[key]),
  'Latest optic character',
  'Latest observations',
];

function readingCells(readings: Readings | null, decimal: Decimal): string[] {
  if (!readings) return READING_HEADERS.map(() => '');
  return [
    ...PARAM_KEYS.map((key) => (readings[key] ? formatInput(key, readings[key], decimal) : '')),
    capitalize(readings.opticCharacter ?? ''),
    summarizeFacts(observationFacts(readings)),
  ];
}

/** Excel splits at semicolons wherever the comma is the decimal separator. */
function line(cells: string[], decimal: Decimal): string {
  return `${unparse([cells], { delimiter: decimal === 'dot' ? ',' : ';', quotes: (cell: string) => /[,;\t]/.test(cell) })}\r\n`;
}

/** The start of the file. Its byte order mark is what makes Excel read it as UTF-8. */
export function headerLine(decimal: Decimal): string {
  const headers = SPECIMEN_COLUMNS.map(({ header }) => header);
  return `\uFEFF${line([...headers, ...READING_HEADERS, 'Loupebook ID'], decimal)}`;
}

export function specimenLine(
  specimen: SpecimenSeed,
  readings: Readings | null,
  decimal: Decimal,
): string {
  const cells = SPECIMEN_COLUMNS.map(({ textOf, guard }) => guard(textOf(specimen, decimal)));
  return line([...cells, ...readingCells(readings, decimal), guardText(specimen.id)], decimal);
}
