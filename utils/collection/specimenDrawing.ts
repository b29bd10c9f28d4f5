import type { Specimen } from '@/types/specimen';

import { impliedColor } from './identity';

type Drawn = Pick<Specimen, 'mineralId' | 'color' | 'stoneForm'>;

type Described = Drawn &
  Pick<Specimen, 'mineralName' | 'variety'> &
  Partial<Pick<Specimen, 'carat' | 'lengthMm'>>;

/** Few cut stones are heavier or longer than this. */
const LARGEST_CUT = { carat: 100, lengthMm: 40 };

/** How a specimen is drawn. One that is large, or of a mineral that is no gem, is taken as uncut. */
export function drawingOf(specimen: Described): Drawn {
  const { mineralId, mineralName, color, stoneForm, carat, lengthMm } = specimen;
  const isUncut =
    (mineralName !== null && mineralId === null) ||
    (carat ?? 0) > LARGEST_CUT.carat ||
    (lengthMm ?? 0) > LARGEST_CUT.lengthMm;
  return {
    mineralId,
    color: color ?? impliedColor(specimen),
    stoneForm: stoneForm ?? (isUncut ? 'crystal' : null),
  };
}
