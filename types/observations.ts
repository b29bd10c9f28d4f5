/** What a stone must have for a test: light through it, sharp shadow edges, two of them, or a color. */
export type TestNeed = 'light' | 'edges' | 'twoRays' | 'hue';

interface Observation {
  name: string;
  /** How to make the test, in a line. */
  howTo: string;
  /** What can be seen, each with the words on its chip. */
  values: Record<string, string>;
  /** Several values can be seen at once, or none of them. */
  isList?: true;
  /** The values run in order, and each is easily taken for its neighbour. */
  isScale?: true;
  /** It can show that a stone is lab-grown. */
  showsOrigin?: true;
  needs?: readonly TestNeed[];
  /** The chance of each value in a material that has no data for the test. */
  usualChances?: readonly number[];
}

const GLOW = {
  values: { inert: 'Inert', weak: 'Weak', strong: 'Strong' },
  isScale: true,
  showsOrigin: true,
  usualChances: [0.55, 0.3, 0.15],
} as const;

/**
 * Every input that is seen rather than measured. The chips, summaries, schema, reasons and next
 * test all read this table. Where two tests would settle as much, the earlier one is suggested.
 */
const TABLE = {
  opticCharacter: {
    name: 'Optic character',
    howTo:
      'Turn the stone on the refractometer. One edge is isotropic; of two, one moves if uniaxial and both if biaxial.',
    values: { isotropic: 'Isotropic', uniaxial: 'Uniaxial', biaxial: 'Biaxial' },
    needs: ['edges'],
  },
  color: {
    name: 'Color',
    howTo: 'The body color in daylight.',
    values: {
      red: 'Red',
      orange: 'Orange',
      yellow: 'Yellow',
      green: 'Green',
      blue: 'Blue',
      purple: 'Purple',
      pink: 'Pink',
      brown: 'Brown',
      black: 'Black',
      white: 'White',
      gray: 'Gray',
      colorless: 'Colorless',
    },
  },
  transparency: {
    name: 'Transparency',
    howTo: 'Hold a torch behind the stone.',
    values: { transparent: 'Transparent', translucent: 'Translucent', opaque: 'Opaque' },
    isScale: true,
  },
  phenomenon: {
    name: 'Phenomenon',
    howTo: 'Rock the stone under one small light, then compare daylight with a warm lamp.',
    values: {
      star: 'Star',
      cats_eye: 'Cat’s eye',
      color_change: 'Color change',
      play_of_color: 'Play of color',
      sheen: 'Sheen',
      glitter: 'Glitter',
    },
    usualChances: [0.02, 0.04, 0.02, 0.02, 0.02, 0.02],
  },
  polariscope: {
    name: 'Polariscope',
    howTo:
      'Turn it between crossed filters, in three positions. Single stays dark, anomalous shows moving patches, double blinks, and an aggregate stays light.',
    values: { single: 'Single', anomalous: 'Anomalous', double: 'Double', aggregate: 'Aggregate' },
    isScale: true,
    needs: ['light'],
  },
  opticSign: {
    name: 'Optic sign',
    howTo: 'Turn the stone on the refractometer. It is positive when the higher edge moves more.',
    values: { positive: 'Positive', negative: 'Negative' },
    needs: ['edges', 'twoRays'],
  },
  pleochroism: {
    name: 'Pleochroism',
    howTo: 'Compare the dichroscope’s two windows, from three directions.',
    values: { none: 'None', weak: 'Weak', strong: 'Strong' },
    isScale: true,
    needs: ['light', 'hue'],
  },
  loupe: {
    name: 'Loupe',
    howTo: 'At 10×, look into the stone, at its back facets and along the girdle.',
    values: {
      bubbles: 'Bubbles',
      curved_lines: 'Curved lines',
      doubling: 'Doubling',
      join: 'Join',
    },
    isList: true,
    showsOrigin: true,
  },
  longWave: {
    name: 'Long-wave UV',
    howTo: 'In the dark, on a black ground, at 365 nm.',
    ...GLOW,
  },
  shortWave: {
    name: 'Short-wave UV',
    howTo: 'At 254 nm, with eyes and skin shielded. Count a bright chalky glow as strong.',
    ...GLOW,
  },
} as const satisfies Record<string, Observation>;

export type ObservationKey = keyof typeof TABLE;

export type ObservedValue<K extends ObservationKey> = keyof (typeof TABLE)[K]['values'] & string;

/** Color and optic character count toward Match %, and have fields of their own in the readings. */
export type ExtraTestKey = Exclude<ObservationKey, 'color' | 'opticCharacter'>;

export type Observations = {
  [K in ExtraTestKey]?: (typeof TABLE)[K] extends { isList: true }
    ? ObservedValue<K>[]
    : ObservedValue<K>;
} & { isMounted?: boolean };

export const OBSERVATIONS: Record<ObservationKey, Observation> = TABLE;

export const OBSERVATION_KEYS = Object.keys(TABLE) as ObservationKey[];

export const EXTRA_TEST_KEYS = OBSERVATION_KEYS.filter(
  (key): key is ExtraTestKey => key !== 'color' && key !== 'opticCharacter',
);

const VALUE_LISTS = Object.fromEntries(
  OBSERVATION_KEYS.map((key) => [key, Object.keys(TABLE[key].values)]),
);

export function valuesOf<K extends ObservationKey>(
  key: K,
): [ObservedValue<K>, ...ObservedValue<K>[]] {
  return VALUE_LISTS[key] as [ObservedValue<K>];
}
