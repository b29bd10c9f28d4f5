import type { Readings } from '@/types/reading';
import { inputSpan, showsTwoEdges } from '@/utils/readings/spans';
import { capitalize } from '@/utils/text/wording';

import { widthOf } from './density';

/** Two figures from one refractometer can differ by this many thousandths without a fault. */
const SLACK = 4;

/** The words for an input that makes a claim, or nothing when the input does not make it. */
type Claim = string | false | null | undefined;

function clash(some: readonly Claim[], others: readonly Claim[]): string[] {
  const [one, other] = [some.find(Boolean), others.find(Boolean)];
  return one && other ? [`${capitalize(one)} contradicts ${other}.`] : [];
}

/** The inputs that no one stone could give together, each pair in a sentence. */
export function findContradictions(readings: Readings): string[] {
  const { ri, color, opticCharacter, observations = {} } = readings;
  const { polariscope, opticSign, pleochroism, transparency, loupe } = observations;
  const birefringence = readings.birefringence && inputSpan(readings.birefringence);

  const pleochroic = pleochroism && pleochroism !== 'none' && `${pleochroism} pleochroism`;
  const doubled = loupe?.includes('doubling') && 'doubling';
  const inPolariscope = `the polariscope’s “${polariscope}”`;
  const oneRay = [
    opticCharacter === 'isotropic' && 'isotropic',
    (polariscope === 'single' || polariscope === 'anomalous') && inPolariscope,
    birefringence?.high === 0 && polariscope !== 'aggregate' && 'a birefringence of 0',
  ];
  const twoRays = [
    birefringence && birefringence.low > 1 && 'the birefringence',
    opticCharacter !== 'isotropic' && opticCharacter,
    polariscope === 'double' && inPolariscope,
    opticSign && 'an optic sign',
    pleochroic,
    doubled,
  ];
  const isWiderThanEdges =
    ri && birefringence && showsTwoEdges(ri) && birefringence.low > widthOf(inputSpan(ri)) + SLACK;

  return [
    ...clash(oneRay, twoRays),
    ...clash([isWiderThanEdges && 'the birefringence'], ['the distance between the RI edges']),
    ...clash([color === 'colorless' && 'colorless'], [pleochroic]),
    ...clash(
      [transparency === 'opaque' && 'opaque'],
      [polariscope === 'double' && inPolariscope, pleochroic, doubled],
    ),
  ];
}
