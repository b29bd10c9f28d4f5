import { MAX_ASSOCIATES, MAX_CARAT, MAX_MINERAL_NAME, TEXT_LIMITS } from '@/constants/limits';
import { judgeRun } from '@/utils/sessions/judgeRun';
import { sessionOfRun } from '@/utils/sessions/sessionOfRun';

import { METRIC, range, readings, specimen, spot } from './builders';

/** Noon on that day of March 2026, wherever the test runs. */
const onDay = (day) => new Date(2026, 2, day, 12).toISOString();

export const CONTEXT = { notation: METRIC, printedAt: onDay(30), fonts: null };

export function sessionOn(day, given, run = {}) {
  const input = { id: `day-${day}`, createdAt: onDay(day), readings: readings(given), ...run };
  return sessionOfRun(judgeRun(input), onDay(day));
}

export const RUBY_READINGS = {
  ri: range(1.762, 1.77),
  birefringence: 0.008,
  sg: 4,
  color: 'red',
  opticCharacter: 'uniaxial',
};

export const RUBY = specimen({
  id: 'ruby',
  catalogNumber: '0007',
  name: 'Oval ruby',
  mineralId: 'corundum',
  mineralName: 'Corundum',
  variety: 'Ruby',
  color: 'red',
  stoneForm: 'faceted',
  status: 'identified',
  carat: 2.15,
  lengthMm: 8.1,
  widthMm: 6.2,
  depthMm: 4.52,
  originNotes: 'Montepuez, Mozambique',
  storagePlace: 'Safe, tray 2',
});

export const EVERY_INPUT = {
  ...RUBY_READINGS,
  ri: spot(1.76),
  sg: {
    ...range(3.98, 4.02, 'weights'),
    weights: { air: 12345.123456, water: 9258.842592, precision: 0.001, unit: 'ct' },
  },
  transparency: 'translucent',
  phenomenon: 'play_of_color',
  polariscope: 'anomalous',
  opticSign: 'negative',
  pleochroism: 'strong',
  loupe: ['bubbles', 'curved_lines', 'doubling', 'join'],
  longWave: 'strong',
  shortWave: 'strong',
  isMounted: true,
};

/** Text of this length in the widest letter. */
export const wide = (length) => 'W'.repeat(length);

/** A specimen with each text at this share of its limit, and the longest figures. */
export function longSpecimen(share = 1) {
  const text = (limit) => wide(Math.ceil(limit * share));
  return {
    ...RUBY,
    ...Object.fromEntries(Object.entries(TEXT_LIMITS).map(([key, limit]) => [key, text(limit)])),
    mineralId: null,
    mineralName: text(MAX_MINERAL_NAME),
    associates: Array(MAX_ASSOCIATES).fill(text(MAX_MINERAL_NAME)),
    status: 'needs_testing',
    carat: MAX_CARAT - 0.0001,
    lengthMm: 9999.9999,
    widthMm: 9999.9999,
    depthMm: 9999.9999,
  };
}
