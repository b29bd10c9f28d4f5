import type { Specimen } from './specimen';

export interface SpecimenUpdate {
  before: Specimen;
  after: Specimen;
}

/** What becomes of the rows that differ from the specimens with their numbers. */
export type KnownChoice = 'update' | 'skip' | 'add';

/** All that an import does to the collection, and so all that is needed to undo it. */
export interface ImportChange {
  added: Specimen[];
  updated: SpecimenUpdate[];
}
