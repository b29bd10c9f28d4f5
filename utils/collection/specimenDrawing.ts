import { MINERALS_BY_ID } from '@/constants/library';
import type { Specimen } from '@/types/specimen';

import { impliedColor } from './identity';

type Drawn = Pick<Specimen, 'mineralId' | 'color' | 'stoneForm'>;

type Described = Drawn &
  Pick<Specimen, 'mineralName' | 'variety' | 'weightUnit' | 'associates'> &
  Partial<Pick<Specimen, 'carat' | 'lengthMm'>>;

/** Few cut stones are heavier or longer than this. */
const LARGEST_CUT = { carat: 100, lengthMm: 40 };

/** A crystal that is softer than this is collected far more often than it is cut. */
const SOFTEST_GEM = 5;

function isSeldomCut({ mineralId, mineralName, carat }: Described): boolean {
  const mineral = MINERALS_BY_ID.get(mineralId);
  if (!mineral) return mineralName !== null && mineralId === null;
  const { hardness, isAggregate, crystalSystem } = mineral;
  return !carat && hardness < SOFTEST_GEM && !isAggregate && crystalSystem !== 'amorphous';
}

/**
 * How a specimen is drawn. With no form of its own, it is taken as uncut if it is large, weighed in
 * grams, grown with other minerals, or of a mineral that is seldom cut.
 */
export function drawingOf(specimen: Described): Drawn {
  const { mineralId, color, stoneForm, carat, weightUnit, lengthMm, associates } = specimen;
  const isUncut =
    isSeldomCut(specimen) ||
    weightUnit === 'g' ||
    associates.length > 0 ||
    (carat ?? 0) > LARGEST_CUT.carat ||
    (lengthMm ?? 0) > LARGEST_CUT.lengthMm;
  return {
    mineralId,
    color: color ?? impliedColor(specimen),
    stoneForm: stoneForm ?? (isUncut ? 'crystal' : null),
  };
}
