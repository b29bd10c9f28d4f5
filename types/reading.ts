import type { GemColor, OpticCharacter } from './mineral';

export type ParamKey = 'ri' | 'birefringence' | 'sg';

export type ParamMode = 'single' | 'range';

/** What made a range that the user did not type. A typed RI range is usually two shadow edges. */
export type RangeSource = 'overLimit' | 'spot' | 'weights' | 'widened';

export interface ParamInput {
  mode: ParamMode;
  value: number | null;
  min: number | null;
  max: number | null;
  source?: RangeSource;
}

export interface Readings extends Record<ParamKey, ParamInput | null> {
  color: GemColor | null;
  opticCharacter: OpticCharacter | null;
}

/** A closed interval in integer thousandths, the unit of all matching arithmetic. */
export interface Span {
  low: number;
  high: number;
}

export type EntryField = 'value' | 'min' | 'max';

/** The text in one module of the Identify form. */
export interface ParamEntry extends Record<EntryField, string> {
  mode: ParamMode;
  source?: RangeSource;
  /** A birefringence that was worked out from the RI readings, and goes when they change. */
  isFromRi?: boolean;
}

export interface IdentifyForm extends Record<ParamKey, ParamEntry> {
  color: GemColor | null;
  opticCharacter: OpticCharacter | null;
  specimenId: string | null;
}
