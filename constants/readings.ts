import type { ParamKey } from '@/types/reading';

interface ParamRule {
  name: string;
  shortName: string;
  /** The input limits and the match tolerance, in thousandths. */
  low: number;
  high: number;
  tolerance: number;
  decimals: number;
  /** These two are written with a dot, and shown in the user's notation. */
  limitsText: string;
  typicalText: string;
}

export const PARAM_KEYS: readonly ParamKey[] = ['ri', 'birefringence', 'sg'];

export const PARAM_RULES: Record<ParamKey, ParamRule> = {
  ri: {
    name: 'Refractive Index',
    shortName: 'RI',
    low: 1300,
    high: 3000,
    tolerance: 20,
    decimals: 3,
    limitsText: '1.30 and 3.00',
    typicalText: '1.40–2.70',
  },
  birefringence: {
    name: 'Birefringence',
    shortName: 'Birefringence',
    low: 0,
    high: 300,
    tolerance: 10,
    decimals: 3,
    limitsText: '0 and 0.300',
    typicalText: '0.000–0.300',
  },
  sg: {
    name: 'Specific Gravity',
    shortName: 'SG',
    low: 800,
    high: 8000,
    tolerance: 100,
    decimals: 2,
    limitsText: '0.8 and 8.0',
    typicalText: '1.0–8.0',
  },
};

/** The highest RI that a refractometer shows with standard contact fluid, in thousandths. */
export const REFRACTOMETER_LIMIT = 1810;

/** How far a spot reading may be off, in thousandths. */
export const SPOT_MARGIN = 10;
