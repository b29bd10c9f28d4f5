import { STONE_FORM_LABELS } from '@/constants/vocabulary';
import type { Decimal, Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import type { Fact } from '@/utils/readings/formatReading';
import { formatDay } from '@/utils/text/dates';
import { capitalize, dotted } from '@/utils/text/wording';

import { associatesLine, specimenTitle } from './identity';
import { DIMENSION_KEYS, DIMENSION_LABELS, formatLength, formatWeight } from './measures';
import { formatDate } from './readDate';

/** The facts that have a value. */
function given(values: Record<string, string | null>): Fact[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));
}

function weightOf({ carat, weightUnit }: Specimen, decimal: Decimal): string | null {
  return carat === null ? null : formatWeight(carat, weightUnit, decimal);
}

/** "2.15 ct · #0007" */
export function specimenCaption(specimen: Specimen, decimal: Decimal): string {
  return dotted([weightOf(specimen, decimal), specimen.catalogNumber.replace(/^#?/, '#')]);
}

/** "Cubanite with siderite": the minerals that neither the title nor the reference row shows. */
export function specimenSubtitle(specimen: Specimen): string {
  const { mineralId, mineralName } = specimen;
  const typed = !mineralId && mineralName !== specimenTitle(specimen) && mineralName;
  return [typed, associatesLine(specimen)].filter(Boolean).join(' ');
}

export function measurementFacts(specimen: Specimen, notation: Notation): Fact[] {
  const values = {
    [specimen.weightUnit === 'ct' ? 'Carat' : 'Weight']: weightOf(specimen, notation.decimal),
  };
  for (const key of DIMENSION_KEYS) {
    const mm = specimen[key];
    values[DIMENSION_LABELS[key]] = mm === null ? null : formatLength(mm, notation);
  }
  return given(values);
}

export function catalogFacts(specimen: Specimen): Fact[] {
  const { color, stoneForm } = specimen;
  return given({
    'Catalog number': specimen.catalogNumber,
    'Formerly numbered': specimen.formerNumbers.join(', '),
    'Kept in': specimen.storagePlace,
    Color: color && capitalize(color),
    Form: stoneForm && STONE_FORM_LABELS[stoneForm],
    Added: formatDay(specimen.createdAt),
  });
}

export function acquisitionFacts({ acquiredOn, price, source }: Specimen): Fact[] {
  return given({ Acquired: formatDate(acquiredOn), Price: price, Source: source });
}
