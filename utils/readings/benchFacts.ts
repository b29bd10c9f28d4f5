import type { GemColor, Mineral } from '@/types/mineral';
import { EXTRA_TEST_KEYS, OBSERVATIONS } from '@/types/observations';
import type { ExtraTestKey } from '@/types/observations';
import { NOTHING, testResults } from '@/utils/library/testResults';
import { capitalize } from '@/utils/text/wording';

import type { Fact } from './formatReading';
import { describeResults } from './observations';

/** The largest group of colors is not spelled out when it has more than this. */
const NAMED_COLORS = 4;

/** One line for each result that the material has, with its colors where they differ. */
function resultLines(key: ExtraTestKey, mineral: Mineral): string[] {
  const colorsBy = new Map<string, GemColor[]>();
  for (const color of new Set([...mineral.typicalColors, ...mineral.colors])) {
    const results = testResults(key, mineral, color);
    const words = results ? describeResults(key, results) : '';
    colorsBy.set(words, [...(colorsBy.get(words) ?? []), color]);
  }
  const groups = [...colorsBy].sort(([, a], [, b]) => a.length - b.length);
  return groups.flatMap(([words, colors], place) => {
    if (!words || groups.length === 1) return words || [];
    const isTheRest = place === groups.length - 1 && colors.length > NAMED_COLORS;
    return capitalize(`${isTheRest ? 'other colors' : colors.join(', ')}: ${words.toLowerCase()}`);
  });
}

/** What a material shows in the further tests, leaving out those that have nothing to say. */
export function benchFacts(mineral: Mineral): Fact[] {
  const isOpaque = testResults('transparency', mineral, null)?.join() === 'opaque';
  return EXTRA_TEST_KEYS.flatMap((key) => {
    const { name, values, needs } = OBSERVATIONS[key];
    // The optic sign stands beside the optic character.
    if (key === 'opticSign' || (isOpaque && needs?.includes('light'))) return [];
    const value = resultLines(key, mineral).join('\n');
    const showsNothing = value === capitalize(NOTHING) && !(NOTHING in values);
    return value && !showsNothing ? [{ label: name, value }] : [];
  });
}
