import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import type { CutName } from '@/utils/drawing/gemCuts';

/** A stone's body color. `flash` is how far the hue turns in its brightest facets. */
export type Tone = readonly [hue: number, saturation: number, lightness: number, flash: number];

export type GroundName = 'paper' | 'linen' | 'mist' | 'slate' | 'velvet';

export interface Picture {
  cut: CutName;
  tone: Tone;
  ground: GroundName;
  /** In degrees, clockwise. */
  turn: number;
}

export interface Sample {
  specimens: Specimen[];
  sessions: Session[];
  /** Each picture, with the photo paths that show it. */
  pictures: { picture: Picture; paths: string[] }[];
}
