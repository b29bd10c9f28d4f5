import { z } from 'zod/v3';

import { record } from './fields';

/** The settings that decide how a number is written. */
export const notationSchema = record({
  units: z.enum(['metric', 'imperial']),
  decimal: z.enum(['dot', 'comma']),
});

export const settingsSchema = notationSchema.extend({
  showHints: z.boolean().default(true),
  autoSave: z.boolean().default(false),
});

export const weightUnitSchema = z.enum(['ct', 'g']);

export type Notation = z.infer<typeof notationSchema>;

export type Settings = z.infer<typeof settingsSchema>;

export type Units = Notation['units'];

export type Decimal = Notation['decimal'];

export type WeightUnit = z.infer<typeof weightUnitSchema>;
