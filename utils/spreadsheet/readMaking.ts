import { SYNTHETIC } from '@/utils/reference/words';

import { readYesOrNo } from './readWords';

/** Readers of what a row says, beside its mineral, about a stone being man-made. */

const GROWN = 'synthetic|man.?made|lab(oratory)?.?(grown|created|made)|cvd|verneuil|flame.?fusion';

/** Each word as it goes before a mineral's name, and the ways in which a sheet says it. */
const MAKINGS = Object.entries({
  [SYNTHETIC]: GROWN,
  imitation: 'imitation|simulant|simulated|fake',
  doublet: 'doublet',
  triplet: 'triplet',
  'glass-filled': '(lead.?)?glass.?filled',
}).map(([word, said]) => ({ word, rule: new RegExp(`^(is.?)?(${said})( ?\\([^?]*\\))?$`, 'i') }));

const GROWN_NAME = new RegExp(`^(${GROWN}|created) [^?]*$|[(,] ?(${GROWN})\\)?$`, 'i');

/** "Lab" may be where a stone was tested, unless its header asks how it came to be. */
const ASKS_MAKING = /natural|mined|synth|origin|type/i;

/** The word for "Synthetic (Linde)", or for a yes under "Lab grown?". Empty for any other cell. */
export function makingInCell(header: string, cell: string): string {
  if (/^(lab|created|syn|synth)\.?$/i.test(cell)) return ASKS_MAKING.test(header) ? SYNTHETIC : '';
  const said = cell.length < 5 && readYesOrNo(cell)?.value ? header.replace('?', '') : cell;
  return MAKINGS.find(({ rule }) => rule.test(said))?.word ?? '';
}

/** An "Imitation ruby" may well be real spinel, so a name tells only of growth. */
export function makingInName(name: string): string {
  return GROWN_NAME.test(name) ? SYNTHETIC : '';
}
