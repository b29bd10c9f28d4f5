import type { Decimal, Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import type { Fact } from '@/utils/readings/formatReading';
import { formatDay } from '@/utils/text/dates';
import { capitalize, dotted } from '@/utils/text/wording';

import { DIMENSION_KEYS, DIMENSION_LABELS, formatLength, formatWeight } from './measures';

const NOT_GIVEN = '–';

/** "2.15 ct · #0007" */
export function specimenCaption(
  { carat, weightUnit, catalogNumber }: Specimen,
  decimal: Decimal,
): string {
  return dotted([carat !== null && formatWeight(carat, weightUnit, decimal), `#${catalogNumber}`]);
}

export function measurementFacts(specimen: Specimen, notation: Notation): Fact[] {
  const { carat } = specimen;
  return [
    {
      label: 'Carat',
      value: carat === null ? NOT_GIVEN : formatWeight(carat, 'ct', notation.decimal),
    },
    ...DIMENSION_KEYS.map((key) => {
      const mm = specimen[key];
      return {
        label: DIMENSION_LABELS[key],
        value: mm === null ? NOT_GIVEN : formatLength(mm, notation),
      };
    }),
  ];
}

export function catalogFacts({ catalogNumber, color, createdAt, storagePlace }: Specimen): Fact[] {
  return [
    { label: 'Catalog number', value: catalogNumber },
    { label: 'Kept in', value: storagePlace || NOT_GIVEN },
    { label: 'Color', value: color ? capitalize(color) : NOT_GIVEN },
    { label: 'Added', value: formatDay(createdAt) },
  ];
}
