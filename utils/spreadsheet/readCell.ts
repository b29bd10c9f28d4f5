import { DIMENSION_KEYS } from '@/utils/collection/measures';
import type { LengthUnit } from '@/utils/collection/measures';
import { readDate } from '@/utils/collection/readDate';
import { readSize } from '@/utils/collection/readSize';
import { readWeight } from '@/utils/collection/readWeight';
import type { WrittenWeightUnit } from '@/utils/collection/readWeight';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { UNREADABLE } from '@/utils/collection/writtenText';
import type { Read } from '@/utils/collection/writtenText';

import { isDimension, isLength } from './columns';
import type { ColumnStyle, SheetField } from './columns';
import { readColor, readForm, readStatus, readYesOrNo } from './readWords';

export type Values = Partial<SpecimenSeed>;

const WORD_READERS = {
  color: readColor,
  stoneForm: readForm,
  status: readStatus,
  authenticityConfirmed: readYesOrNo,
};

const given = (values: Values, rest: string = ''): Read<{ values: Values }> => ({
  kind: 'read',
  values,
  rest,
});

/** Excel and its like count days from this one. */
const DAY_ZERO = Date.UTC(1899, 11, 30);

/** A date that a program wrote as a count of days, a number (`1,995`) or with zeros (`2019-02-00`). */
function asWrittenDate(cell: string): string {
  const days = /^([2-5]\d)[., ]?(\d{3})(?:[.,]\d+)?$/.exec(cell);
  if (days) {
    const date = new Date(DAY_ZERO + Number(days[1] + days[2]) * 86_400_000);
    if (date < new Date()) return date.toISOString().slice(0, 10);
  }
  return cell
    .replace(/^([12])[.,\s]?(\d{3})(?:[.,]0+)?$/, '$1$2')
    .replace(/^(\d{4}(?:-\d\d)??)(?:-00)+$/, '$1');
}

/** What one cell gives, by the form's own readers. Text fields take it as it is. */
export function readCell(
  cell: string,
  field: SheetField,
  style: ColumnStyle,
): Read<{ values: Values }> {
  const { decimal, groupsThousands, unit } = style;
  if (field === 'weight') {
    const read = readWeight(cell, {
      decimal,
      groupsThousands,
      unit: unit as WrittenWeightUnit | null,
    });
    return read.kind === 'read'
      ? given({ carat: read.carat, weightUnit: read.weightUnit }, read.rest)
      : read;
  }
  if (isLength(field)) {
    const read = readSize(cell, { decimal, groupsThousands, unit: unit as LengthUnit | null });
    if (read.kind !== 'read') return read;
    const keys = isDimension(field) ? [field] : DIMENSION_KEYS;
    if (read.mm.length > keys.length) return UNREADABLE;
    return given(Object.fromEntries(read.mm.map((mm, at) => [keys[at], mm])), read.rest);
  }
  if (field === 'acquiredOn') {
    const read = readDate(asWrittenDate(cell), style.order);
    return read.kind === 'read' ? given({ acquiredOn: read.date }, read.rest) : read;
  }
  if (field in WORD_READERS) {
    const word = WORD_READERS[field as keyof typeof WORD_READERS](cell);
    return word ? given({ [field]: word.value }, word.isWhole ? '' : cell) : UNREADABLE;
  }
  return given({ [field]: cell });
}
