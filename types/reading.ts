import { z } from 'zod/v3';

import { record } from './fields';
import { EXTRA_TEST_KEYS, OBSERVATIONS, valuesOf } from './observations';
import type { ObservationKey, Observations } from './observations';
import { weightUnitSchema } from './settings';

const figure = z.number().finite().nullable();

const weightsSchema = record({
  air: z.number().finite(),
  water: z.number().finite(),
  precision: z.number().finite(),
  unit: weightUnitSchema,
});

const paramInputSchema = record({
  mode: z.enum(['single', 'range']),
  value: figure,
  min: figure,
  max: figure,
  /** What made a range that the user did not type. A typed RI range is usually two shadow edges. */
  source: z.enum(['overLimit', 'spot', 'weights', 'widened']).optional(),
  /** An RI on a hundredth that was typed to three decimals, and so is no spot reading. */
  isExact: z.boolean().optional(),
  /** The two weighings behind an SG. */
  weights: weightsSchema.optional(),
}).refine(({ mode, value, min, max }) =>
  mode === 'single' ? value !== null : min !== null && max !== null && min <= max,
);

const observationsSchema: z.ZodType<Observations> = record({
  ...Object.fromEntries(
    EXTRA_TEST_KEYS.map((key) => {
      const value = z.enum(valuesOf(key));
      return [key, (OBSERVATIONS[key].isList ? z.array(value) : value).optional()];
    }),
  ),
  isMounted: z.boolean().optional(),
});

export const readingsSchema = record({
  ri: paramInputSchema.nullable(),
  birefringence: paramInputSchema.nullable(),
  sg: paramInputSchema.nullable(),
  color: z.enum(valuesOf('color')).nullable(),
  opticCharacter: z.enum(valuesOf('opticCharacter')).nullable(),
  observations: observationsSchema.optional(),
});

export type Weights = z.infer<typeof weightsSchema>;

export type ParamInput = z.infer<typeof paramInputSchema>;

export type Readings = z.infer<typeof readingsSchema>;

export type ParamKey = 'ri' | 'birefringence' | 'sg';

/** Any input of the Identify form that is evidence about the stone. */
export type InputKey = ParamKey | ObservationKey;

export type ParamMode = ParamInput['mode'];

export type RangeSource = NonNullable<ParamInput['source']>;

/** A closed interval in integer thousandths, the unit of all matching arithmetic. */
export interface Span {
  low: number;
  high: number;
}

export type EntryField = 'value' | 'min' | 'max';

/** The text in one module of the Identify form. */
export interface ParamEntry
  extends Record<EntryField, string>, Pick<ParamInput, 'mode' | 'source' | 'weights'> {
  /** A birefringence that was worked out from the RI readings, and follows them. */
  isFromRi?: boolean;
  /** What was typed before a helper filled the module. */
  replaced?: ParamEntry;
}

/** The text in the dialog that works out SG from two weighings. */
export interface WeighingEntry extends Pick<Weights, 'precision' | 'unit'> {
  air: string;
  water: string;
}

/** All that the form holds about a stone. */
export type FormKey = InputKey | 'isMounted' | 'label' | 'note';

export interface IdentifyForm extends Record<ParamKey, ParamEntry>, Omit<Readings, ParamKey> {
  weighing: WeighingEntry;
  label: string;
  note: string;
  specimenId: string | null;
  /** What came from the linked specimen's earlier sessions, and has not been changed since. */
  earlier: FormKey[];
}
