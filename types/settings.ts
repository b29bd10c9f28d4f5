export type Units = 'metric' | 'imperial';

export type Decimal = 'dot' | 'comma';

/** The settings that decide how a number is written. */
export interface Notation {
  units: Units;
  decimal: Decimal;
}

export interface Settings extends Notation {
  showHints: boolean;
  autoSave: boolean;
}
