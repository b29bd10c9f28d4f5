import { PALETTE } from '@/constants/tokens';
import { STATUS_LABELS } from '@/constants/vocabulary';
import type { PrintContext } from '@/types/print';
import type { Decimal, Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import { totalWeight } from '@/utils/collection/browseCollection';
import { drawingOf } from '@/utils/collection/specimenDrawing';
import { stoneLayers } from '@/utils/drawing/stoneLayers';
import { dotted } from '@/utils/text/wording';

import { markup, paragraph } from './markup';
import type { Markup } from './markup';
import { jpegImage, masthead, printDocument, WITH_PAGE_RULES } from './page';
import { specimenWords } from './specimenWords';

export interface Inventory {
  specimens: readonly Specimen[];
  /** How many the whole collection has. */
  collectionSize: number;
  /** JPEGs as base64, by specimen id. A specimen without one is drawn. */
  thumbnails: ReadonlyMap<string, string | null>;
}

// A row is an inline box, like a letter in a line, which no engine splits between pages.
const STYLE = markup`
${WITH_PAGE_RULES} { @page { @bottom-right { content: counter(page) " of " counter(pages);
  vertical-align: top; padding-top: 6px; font: 500 9px Manrope, sans-serif; color: ${PALETTE.quiet} } } }
.totals { display: flex; justify-content: space-between; gap: 2rem; margin: 1.2rem 0;
  padding: 1rem 1.4rem; border-radius: .8rem; background: ${PALETTE.cream}; color: ${PALETTE.forest} }
.totals .strong { font-size: 1.8rem; line-height: 1.25 }
table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: .88rem }
tr { break-inside: avoid }
.row { display: inline-grid; width: 100%; vertical-align: top; align-items: center; gap: .8rem;
  grid-template-columns: 3.6rem 4.6rem 5fr 4fr 7.2rem 10.6rem; padding: .35rem 0; line-height: 1.3;
  border-bottom: 1px solid ${PALETTE.line} }
thead .row { border-color: ${PALETTE.forest} }
.row img, .row svg { width: 3.6rem; height: 3.6rem; border-radius: .5rem; object-fit: cover }
.row svg { padding: .4rem; stroke-linejoin: round }
.figures { text-align: right }`;

const HEADINGS = markup`<div class="row caps accent">
  <p></p><p>No.</p><p>Specimen</p><p>Locality</p><p>Kept in</p><p class="figures">Weight and size</p>
</div>`;

function drawing(specimen: Specimen): Markup {
  const paths = stoneLayers(drawingOf(specimen)).map(
    ({ d, fill, fillOpacity, stroke, strokeOpacity }) =>
      markup`<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-opacity="${strokeOpacity}"/>`,
  );
  return markup`<svg viewBox="0 0 100 100">${paths}</svg>`;
}

function row(specimen: Specimen, thumbnail: string | null | undefined, notation: Notation): Markup {
  const { title, minerals, locality, size, weight } = specimenWords(specimen, notation);
  const { catalogNumber, status, storagePlace } = specimen;
  return markup`<tr><td><div class="row">
    ${thumbnail ? jpegImage(thumbnail) : drawing(specimen)}
    <b>${catalogNumber}</b>
    <div>
      ${paragraph('strong', title)}
      ${paragraph('clamped', minerals)}
      ${paragraph('accent', status !== 'identified' && STATUS_LABELS[status])}
    </div>
    <p>${locality}</p>
    <p>${storagePlace}</p>
    <div class="figures">${paragraph('strong', weight)}${paragraph('quiet', size)}</div>
  </div></td></tr>`;
}

function totals({ specimens, collectionSize }: Inventory, decimal: Decimal): Markup {
  const { length } = specimens;
  const weight = totalWeight(specimens, decimal);
  const unweighed = specimens.filter(({ carat }) => carat === null).length;
  const statuses = Object.entries(STATUS_LABELS).map(([key, label]) => {
    const count = specimens.filter(({ status }) => status === key).length;
    return count > 0 && `${label}: ${count}`;
  });
  return markup`<section class="totals">
    <div>
      <h2 class="caps">Specimens</h2>
      <p class="strong">${length}${length < collectionSize && ` of ${collectionSize}`}</p>
      <p>${dotted(statuses)}</p>
    </div>
    <div class="figures">
      <h2 class="caps">${weight.label}</h2>
      <p class="strong">${weight.value}</p>
      <p>${unweighed > 0 && `${unweighed} not weighed`}</p>
    </div>
  </section>`;
}

export function inventoryDocument(inventory: Inventory, context: PrintContext): string {
  const { specimens, thumbnails } = inventory;
  const { notation } = context;
  const body = markup`${masthead('Inventory', context)}${totals(inventory, notation.decimal)}
    <table>
      <thead><tr><td>${HEADINGS}</td></tr></thead>
      <tbody>${specimens.map((each) => row(each, thumbnails.get(each.id), notation))}</tbody>
    </table>`;
  return printDocument({ title: 'Inventory', style: STYLE, body }, context);
}
