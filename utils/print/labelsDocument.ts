import { PALETTE } from '@/constants/tokens';
import { STATUS_LABELS } from '@/constants/vocabulary';
import type { PrintContext } from '@/types/print';
import type { Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';

import { markup, paragraph } from './markup';
import type { Markup } from './markup';
import { printDocument } from './page';
import { specimenWords } from './specimenWords';

// Labels are inline boxes, which no engine splits between pages. Neighbours share a line to cut on.
const STYLE = markup`
body { width: 175mm; margin: auto; line-height: 0 }
article { display: inline-flex; flex-direction: column; vertical-align: top; width: 58mm; height: 33mm;
  margin: 0 -1px -1px 0; padding: 2.2mm 3mm; overflow: hidden; border: 1px solid ${PALETTE.mist};
  font-size: 10px; line-height: 1.25 }
.top, .bottom { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 2mm }
.top { margin-bottom: 3px; padding-bottom: 2px; border-bottom: 1px solid ${PALETTE.champagne} }
.middle { flex: 1; overflow: hidden }
.middle.full { font-size: 8px; line-height: 1.1 }
h2 { font-size: 14.5px; line-height: 1.2; color: ${PALETTE.forest} }
h2.long { font-size: 1.2em; line-height: 1.15 }
.locality { -webkit-line-clamp: 4 }`;

/** At full size, a label has one line for the name and a few under it. */
const NAME_LENGTH = 24;
const LINE_LENGTH = 35;
const LINES = 4;

const linesOf = (text: string): number => Math.ceil(text.length / LINE_LENGTH);

function label(specimen: Specimen, notation: Notation): Markup {
  const { title, minerals, locality, size, weight } = specimenWords(specimen, notation);
  const { catalogNumber, status } = specimen;
  const isLong = title.length > NAME_LENGTH;
  const isFull =
    title.length > 2 * NAME_LENGTH ||
    Number(isLong) + linesOf(minerals) + linesOf(locality) > LINES;
  return markup`<article>
    <div class="top accent">
      <b>${catalogNumber}</b>
      <p>${status === 'needs_testing' && STATUS_LABELS[status]}</p>
    </div>
    <div class="middle ${isFull && 'full'}">
      <h2 class="clamped ${isLong && 'long'}">${title}</h2>
      ${paragraph('clamped strong', minerals)}
      ${paragraph('clamped locality', locality)}
    </div>
    <div class="bottom"><p>${size}</p><b>${weight}</b></div>
  </article>`;
}

export function labelsDocument(specimens: readonly Specimen[], context: PrintContext): string {
  const body = specimens.map((specimen) => label(specimen, context.notation));
  return printDocument({ title: 'Labels', style: STYLE, body }, context);
}
