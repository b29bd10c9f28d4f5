import { MINERALS, MINERALS_BY_ID } from '@/constants/library';
import { BLANK_SPECIMEN } from '@/utils/collection/specimenForm';
import { rankMinerals } from '@/utils/matching/rankMinerals';
import { BLANK_PARAM } from '@/utils/readings/entries';

export const SEEDED = { seed: 1544, numRuns: 200 };

export const METRIC = { units: 'metric', decimal: 'dot' };
export const IMPERIAL = { units: 'imperial', decimal: 'dot' };

export const single = (value) => ({ mode: 'single', value, min: null, max: null });
export const range = (min, max, source) => ({ mode: 'range', value: null, min, max, source });
export const spot = (value) => range(value - 0.01, value + 0.01, 'spot');
export const OVER_THE_LIMIT = range(1.81, 3, 'overLimit');

const asInput = (given = null) => (typeof given === 'number' ? single(given) : given);

/** A plain number stands for a single value. Any further key is an observation. */
export const readings = ({
  ri,
  birefringence,
  sg,
  color = null,
  opticCharacter = null,
  ...observations
}) => ({
  ri: asInput(ri),
  birefringence: asInput(birefringence),
  sg: asInput(sg),
  color,
  opticCharacter,
  ...(Object.keys(observations).length > 0 && { observations }),
});

export const typed = (value) => ({ ...BLANK_PARAM, value });
export const typedRange = (min, max) => ({ ...BLANK_PARAM, mode: 'range', min, max });

/** Writes a count of thousandths, hundredths and so on without passing through a float. */
export function written(count, places, decimal = 'dot') {
  const digits = String(count).padStart(places + 1, '0');
  return digits.slice(0, -places) + (decimal === 'dot' ? '.' : ',') + digits.slice(-places);
}

/** Quartz's constants, without the fields that only the bundled library adds. */
export const fixtureMineral = (id, fields) => ({
  id,
  name: id,
  variety: null,
  riMin: 1.544,
  riMax: 1.553,
  birefringenceMin: 0.009,
  birefringenceMax: 0.009,
  sgMin: 2.64,
  sgMax: 2.66,
  opticCharacter: 'uniaxial',
  crystalSystem: 'trigonal',
  hardness: 7,
  colors: ['purple', 'colorless'],
  isSynthetic: false,
  notes: '',
  ...fields,
});

export const libraryRow = (id) => MINERALS_BY_ID.get(id);

export const rankedIds = (given, minerals = MINERALS) =>
  rankMinerals(readings(given), minerals).map(({ mineralId }) => mineralId);

export const specimen = (fields) => ({ ...BLANK_SPECIMEN, ...fields });
