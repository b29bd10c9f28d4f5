import { formatDate, readDate } from '@/utils/collection/readDate';
import type { Ambiguity } from '@/utils/collection/writtenText';

import { isDimension, isLength } from './columns';
import type { Column, ColumnStyle } from './columns';

export interface Question {
  /** The columns that the answer is for. */
  places: number[];
  about: Ambiguity;
  text: string;
  options: { label: string; answer: Partial<ColumnStyle>; isChosen: boolean }[];
}

const WEIGHT_UNITS = { ct: 'Carats', g: 'Grams', kg: 'Kilograms', oz: 'Ounces', lb: 'Pounds' };
const LENGTH_UNITS = { mm: 'Millimeters', cm: 'Centimeters', in: 'Inches' };

export const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' } as const;

const ASKERS: Record<
  Ambiguity,
  (column: Column, cell: string) => Pick<Question, 'text' | 'options'>
> = {
  unit: ({ field, unit }, cell) => ({
    text: cell ? `What is the unit of “${cell}”?` : 'Unit, where a cell names none',
    options: Object.entries(field === 'weight' ? WEIGHT_UNITS : LENGTH_UNITS).map(
      ([each, label]) => ({
        label,
        answer: { unit: each as ColumnStyle['unit'] },
        isChosen: unit === each,
      }),
    ),
  }),

  order: ({ order }, cell) => ({
    text: cell ? `Which date is “${cell}”?` : 'Order of day and month',
    options: (['dayFirst', 'monthFirst'] as const).map((each) => {
      const read = readDate(cell, each);
      return {
        label: read.kind === 'read' ? formatDate(read.date) : ORDER_LABELS[each],
        answer: { order: each },
        isChosen: order === each,
      };
    }),
  }),

  separator({ decimal, groupsThousands }, cell) {
    const marks = /,\d{3}/.test(cell) ? (['comma', 'dot'] as const) : (['dot', 'comma'] as const);
    return {
      text: `What does the ${marks[0]} in “${cell}” mark?`,
      options: marks.map((each, at) => ({
        label: ['Decimals', 'Thousands'][at],
        answer: { decimal: each, groupsThousands: true },
        isChosen: groupsThousands === true && decimal === each,
      })),
    };
  },
};

function ask(columns: readonly Column[], at: number, about: Ambiguity): Question {
  const column = columns[at];
  // Length, width and depth are asked about together.
  const isAlike = ({ field, open }: Column): boolean => isDimension(field) && about in open;
  const places = isAlike(column)
    ? columns.flatMap((each, place) => (isAlike(each) ? place : []))
    : [at];
  return { places, about, ...ASKERS[about](column, column.open[about] ?? '') };
}

/** What the sheet leaves open, whether or not it has been answered since. */
export function openQuestions(columns: readonly Column[]): Question[] {
  return columns.flatMap(({ open }, at) =>
    (Object.keys(open) as Ambiguity[])
      .map((about) => ask(columns, at, about))
      .filter(({ places }) => places[0] === at),
  );
}

export function isAnswered({ options }: Question): boolean {
  return options.some(({ isChosen }) => isChosen);
}

/** All that can be chosen about how one column is read. */
export function columnQuestions(columns: readonly Column[], at: number): Question[] {
  const { field, open } = columns[at];
  const applies: Record<Ambiguity, boolean> = {
    unit: field === 'weight' || isLength(field),
    separator: 'separator' in open,
    order: field === 'acquiredOn',
  };
  return (Object.keys(applies) as Ambiguity[])
    .filter((about) => applies[about])
    .map((about) => ask(columns, at, about));
}
