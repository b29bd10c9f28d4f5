export type GemColor =
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'purple'
  | 'pink'
  | 'brown'
  | 'black'
  | 'white'
  | 'gray'
  | 'colorless';

export type OpticCharacter = 'isotropic' | 'uniaxial' | 'biaxial';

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
export type ManMadeKind = 'synthetic' | 'imitation';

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
  isSynthetic: boolean;
  syntheticOf: string | null;
  commonness: Commonness;
  isAggregate: boolean;
  isGlass: boolean;
  notes: string;
}

export interface ReferenceFilters {
  colors: GemColor[];
  riMin: number | null;
  riMax: number | null;
  crystalSystem: CrystalSystem | null;
  origin: 'natural' | 'synthetic' | 'both';
}
