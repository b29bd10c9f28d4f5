import type { Specimen } from './specimen';

export interface SpecimenUpdate {
  before: Specimen;
  after: Specimen;
}

/** All that an import does to the collection, and so all that is needed to undo it. */
export interface ImportChange {
  added: Specimen[];
  updated: SpecimenUpdate[];
}
