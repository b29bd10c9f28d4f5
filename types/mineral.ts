import type { ExtraTestKey, ObservedValue } from './observations';

export type GemColor = ObservedValue<'color'>;

export type OpticCharacter = ObservedValue<'opticCharacter'>;

export type CrystalSystem =
  | 'cubic'
  | 'tetragonal'
  | 'hexagonal'
  | 'trigonal'
  | 'orthorhombic'
  | 'monoclinic'
  | 'triclinic'
  | 'amorphous';

export type Commonness = 'common' | 'occasional' | 'rare' | 'exotic';

/** How a man-made material is marked. Nothing is ever marked natural: readings cannot prove it. */
export type ManMadeKind = 'synthetic' | 'imitation' | 'assembled';

/** The tests whose results the library lists. The optic sign has a field of its own. */
export type ListedTestKey = Exclude<ExtraTestKey, 'opticSign'>;

/** What a material shows in a test, most usual first: in one color, or in `any` other. */
export type TestResults = {
  [K in ListedTestKey]?: Partial<Record<GemColor | 'any', (ObservedValue<K> | 'none')[]>>;
};

/** One row of the bundled library. docs/library.md describes each field. */
export interface Mineral {
  id: string;
  name: string;
  variety: string | null;
  riMin: number;
  riMax: number;
  birefringenceMin: number;
  birefringenceMax: number;
  sgMin: number;
  sgMax: number;
  opticCharacter: OpticCharacter;
  opticSign: 'positive' | 'negative' | 'either' | null;
  crystalSystem: CrystalSystem;
  hardness: number;
  colors: GemColor[];
  typicalColors: GemColor[];
  colorVarieties: Partial<Record<GemColor, string>>;
  possibleVarieties?: Partial<Record<GemColor, string>>;
  otherNames?: string[];
  isSynthetic: boolean;
  syntheticOf: string | null;
  commonness: Commonness;
  isStaple?: true;
  isAggregate: boolean;
  isGlass: boolean;
  isAssembled?: true;
  isRiUnmeasurable?: true;
  shows?: TestResults;
  notes: string;
}

export interface ReferenceFilters {
  colors: GemColor[];
  riMin: number | null;
  riMax: number | null;
  crystalSystem: CrystalSystem | null;
  origin: 'natural' | 'synthetic' | 'both';
}
