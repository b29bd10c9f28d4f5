import type { GemColor } from './mineral';
import type { Session } from './session';
import type { Notation } from './settings';

export type SpecimenStatus = 'unknown' | 'needs_testing' | 'identified';

export type DimensionKey = 'lengthMm' | 'widthMm' | 'depthMm';

/** What a stone is. The name is kept beside the id so that it outlives a library change. */
export interface StoneIdentity {
  mineralId: string | null;
  mineralName: string | null;
  variety: string | null;
  color: GemColor | null;
}

/** The fields that the form and the record hold in the same shape. */
export interface SpecimenFacts extends StoneIdentity {
  id: string;
  catalogNumber: string;
  name: string;
  status: SpecimenStatus;
  storagePlace: string;
  originNotes: string;
  authenticityConfirmed: boolean;
  notes: string;
  /** Paths relative to the document directory, cover first. */
  photos: string[];
}

export interface Specimen extends SpecimenFacts, Record<DimensionKey, number | null> {
  carat: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface DimensionDraft {
  text: string;
  /** The stored or pasted millimetres behind the text, until the user types over it. */
  exactMm: number | null;
}

export interface SpecimenForm extends SpecimenFacts, Record<DimensionKey, DimensionDraft> {
  carat: string;
}

export type CollectionTab = 'all' | 'unknown' | 'needs_testing';

export type CollectionOrder = 'newest' | 'name' | 'carat' | 'number';

/** An open Specimen Edit form. It is stored while it has changes, so it survives a kill. */
export interface SpecimenDraft {
  form: SpecimenForm;
  /** The form as it opened. */
  initial: SpecimenForm;
  /** The notation that the form's numbers are written in. */
  notation: Notation;
  /** The session that saving links, for a form opened from Results. */
  session: Session | null;
}
