import { z } from 'zod/v3';

import { TEXT_LIMITS } from '@/constants/limits';
import { GEM_COLORS, OPTIC_CHARACTERS } from '@/constants/vocabulary';
import { isPhotoPath } from '@/utils/collection/photoPaths';

/** The shapes that stored values and export files have in common. */

/** An id, or a name that comes from the library. */
export const label = z.string().min(1).max(80);

/** Made once: zod's own `datetime` builds this pattern anew for every value. */
const ISO_MOMENT = z.datetimeRegex({ offset: true, local: true });

/** Any ISO moment, kept in the one form that sorts as text. */
export const moment = z
  .string()
  .regex(ISO_MOMENT, 'Invalid datetime')
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

const color = z.enum(GEM_COLORS).nullable();
const size = z.number().positive().finite().nullable();
const figure = z.number().finite().nullable();

export const notationShape = z.object({
  units: z.enum(['metric', 'imperial']),
  decimal: z.enum(['dot', 'comma']),
});

export const settingsShape = notationShape.extend({
  showHints: z.boolean(),
  autoSave: z.boolean(),
});

export const factsShape = z.object({
  id: label,
  catalogNumber: z.string(),
  name: z.string(),
  mineralId: label.nullable(),
  mineralName: label.nullable(),
  variety: label.nullable(),
  color,
  status: z.enum(['unknown', 'needs_testing', 'identified']),
  storagePlace: z.string(),
  originNotes: z.string(),
  authenticityConfirmed: z.boolean(),
  notes: z.string(),
  photos: z.array(z.string().refine(isPhotoPath)),
});

export const specimenShape = factsShape.extend({
  catalogNumber: z.string().max(TEXT_LIMITS.catalogNumber),
  name: z.string().max(TEXT_LIMITS.name),
  storagePlace: z.string().max(TEXT_LIMITS.storagePlace),
  originNotes: z.string().max(TEXT_LIMITS.originNotes),
  notes: z.string().max(TEXT_LIMITS.notes),
  carat: size,
  lengthMm: size,
  widthMm: size,
  depthMm: size,
  createdAt: moment,
  updatedAt: moment,
});

const paramInput = z
  .object({
    mode: z.enum(['single', 'range']),
    value: figure,
    min: figure,
    max: figure,
    source: z.enum(['overLimit', 'spot', 'weights', 'widened']).optional(),
  })
  .refine(({ mode, value, min, max }) =>
    mode === 'single' ? value !== null : min !== null && max !== null && min <= max,
  )
  .nullable();

export const sessionHeadShape = z.object({
  id: label,
  createdAt: moment,
  updatedAt: moment,
  ri: paramInput,
  birefringence: paramInput,
  sg: paramInput,
  color,
  opticCharacter: z.enum(OPTIC_CHARACTERS).nullable(),
  specimenId: label.nullable(),
  widenings: z.number().int().nonnegative(),
  topMineralId: label.nullable(),
  libraryVersion: z.string().max(80),
});
