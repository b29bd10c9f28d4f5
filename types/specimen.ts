import { z } from 'zod/v3';

import { moment, record, shortName } from './fields';
import { valuesOf } from './observations';
import { sessionSchema } from './session';
import { notationSchema, weightUnitSchema } from './settings';

/** A plain file name directly inside the photos folder. */
export const PHOTO_PATH = /^photos\/\w[\w.-]{0,99}$/;

const size = z.number().positive().finite().nullable();

/** A field with a default can be added without a new format version. */
export const specimenSchema = record({
  id: shortName,
  catalogNumber: z.string().default(''),
  /** Numbers that a restore had to replace. They may still stand on the stone's label. */
  formerNumbers: z.array(z.string()).default([]),
  name: z.string(),
  mineralId: shortName.nullable(),
  /** It outlives a library change, and stands alone for a mineral that the library lacks. */
  mineralName: shortName.nullable().default(null),
  variety: shortName.nullable().default(null),
  /** The names of the other minerals on the piece. */
  associates: z.array(shortName).default([]),
  color: z.enum(valuesOf('color')).nullable().default(null),
  stoneForm: z.enum(['faceted', 'cabochon', 'carving', 'crystal']).nullable().default(null),
  status: z.enum(['unknown', 'needs_testing', 'identified']),
  carat: size,
  /** The unit in which the weight is shown and typed. */
  weightUnit: weightUnitSchema.default('ct'),
  lengthMm: size,
  widthMm: size,
  depthMm: size,
  storagePlace: z.string().default(''),
  originNotes: z.string(),
  /** `2019`, `2019-02` or `2019-02-03`; in the form, as it is typed. */
  acquiredOn: z.string().default(''),
  source: z.string().default(''),
  /** As written, in any currency. */
  price: z.string().default(''),
  authenticityConfirmed: z.boolean(),
  notes: z.string(),
  /** Paths relative to the document directory, cover first. */
  photos: z.array(z.string().regex(PHOTO_PATH)),
  createdAt: moment,
  updatedAt: moment,
});

const dimensionSchema = record({
  text: z.string(),
  /** The stored or pasted millimetres behind the text. They hold while it says the same figure. */
  exactMm: z.number().nullable(),
});

/** The specimen with its figures as they are typed. */
const formSchema = specimenSchema.omit({ createdAt: true, updatedAt: true }).extend({
  /** In `weightUnit`, unless the text names its own. */
  carat: z.string(),
  lengthMm: dimensionSchema,
  widthMm: dimensionSchema,
  depthMm: dimensionSchema,
});

/** An open Specimen Edit form. It is stored while it has changes, so it survives a kill. */
export const draftSchema = record({
  form: formSchema,
  /** The form as it opened. */
  initial: formSchema,
  /** The notation that the form's numbers are written in. */
  notation: notationSchema,
  /** The session that saving links, for a form opened from Results. */
  session: sessionSchema.nullable(),
});

export type Specimen = z.infer<typeof specimenSchema>;

export type SpecimenForm = z.infer<typeof formSchema>;

export type SpecimenDraft = z.infer<typeof draftSchema>;

export type DimensionDraft = z.infer<typeof dimensionSchema>;

export type SpecimenStatus = Specimen['status'];

export type StoneForm = NonNullable<Specimen['stoneForm']>;

export type DimensionKey = 'lengthMm' | 'widthMm' | 'depthMm';

/** What a stone is. */
export type StoneIdentity = Pick<Specimen, 'mineralId' | 'mineralName' | 'variety' | 'color'>;

/** The fields that the form and the record hold in the same shape. */
export type SpecimenFacts = Omit<SpecimenForm, 'carat' | DimensionKey>;

export type CollectionTab = 'all' | 'unknown' | 'needs_testing';

export type CollectionOrder = 'newest' | 'name' | 'carat' | 'number';

/** What the Collection screen shows, and in which order. */
export interface CollectionView {
  tab: CollectionTab;
  query: string;
  /** The name of the one place to show. It is empty for the specimens that have none. */
  place: string | null;
  order: CollectionOrder;
  isReversed: boolean;
}
