import type { LengthUnit } from '@/utils/collection/measures';
import type { DateOrder } from '@/utils/collection/readDate';
import type { WrittenWeightUnit } from '@/utils/collection/readWeight';
import type { Ambiguity } from '@/utils/collection/writtenText';
import type { NumberStyle } from '@/utils/numbers/writtenNumber';

/** Where a column can go, in the order in which the choices are offered. */
export const FIELD_LABELS = {
  catalogNumber: 'Catalog number',
  name: 'Name',
  mineral: 'Mineral',
  variety: 'Variety',
  associates: 'Associated minerals',
  color: 'Color',
  stoneForm: 'Form',
  status: 'Status',
  weight: 'Weight',
  size: 'Size',
  lengthMm: 'Length',
  widthMm: 'Width',
  depthMm: 'Depth',
  unit: 'Unit',
  storagePlace: 'Kept in',
  originNotes: 'Origin',
  acquiredOn: 'Acquired',
  source: 'Source',
  price: 'Price',
  authenticityConfirmed: 'Authenticity confirmed',
  notes: 'Notes',
  extra: 'Notes, under its header',
  skip: 'Left out',
  // Only a sheet that the app exported has these two.
  id: 'Finds the specimen',
  reading: 'Notes, if it is new',
} as const;

export type SheetField = keyof typeof FIELD_LABELS;

/** How to read what a cell leaves open. */
export interface ColumnStyle extends NumberStyle {
  unit: WrittenWeightUnit | LengthUnit | null;
  order: DateOrder | null;
}

export interface Column extends ColumnStyle {
  header: string;
  field: SheetField;
  /** What the sheet itself does not settle, each with a cell that shows it. */
  open: Partial<Record<Ambiguity, string>>;
}

export function plainColumn(header: string, field: SheetField): Column {
  return { header, field, unit: null, decimal: null, order: null, open: {} };
}

export function isOwnExport(columns: readonly Column[]): boolean {
  return columns.some(({ field }) => field === 'id');
}

/** The fields that several columns can fill together: a mine and a country, five species. */
const SHARED_FIELDS: SheetField[] = [
  'mineral',
  'associates',
  'weight',
  'unit',
  'storagePlace',
  'originNotes',
  'notes',
  'extra',
  'skip',
  'reading',
];

export function isShared(field: SheetField): boolean {
  return SHARED_FIELDS.includes(field);
}

/** Sends a column to a field. A column that had it, and cannot share it, goes to the notes. */
export function withField(
  fields: readonly SheetField[],
  at: number,
  field: SheetField,
): SheetField[] {
  return fields.map((each, place) => {
    if (place === at) return field;
    return each === field && !isShared(field) ? 'extra' : each;
  });
}

export function isDimension(field: SheetField): field is 'lengthMm' | 'widthMm' | 'depthMm' {
  return field.endsWith('Mm');
}

export function isLength(field: SheetField): boolean {
  return field === 'size' || isDimension(field);
}
