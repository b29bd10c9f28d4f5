import { PALETTE } from '@/constants/tokens';
import type { PrintContext } from '@/types/print';

import { markup, paragraph } from './markup';
import type { Content, Markup } from './markup';
import { jpegImage, masthead, printDocument, WITH_PAGE_RULES } from './page';
import type { Finding } from './recordFinding';
import type { RecordFact, StoneRecord } from './stoneRecord';

const STYLE = markup`
body { display: flex; flex-direction: column; gap: 1.6rem }
${WITH_PAGE_RULES} { body { min-height: 99vh } }
.display { font-size: 2.2rem; font-weight: 700; line-height: 1.2; letter-spacing: -.01em;
  margin: .2rem 0; color: ${PALETTE.forest} }
.display.long { font-size: 1.25rem; letter-spacing: 0 }
.stone { display: flex; gap: 2rem }
.stone > div { flex: 1; display: flex; flex-direction: column }
.stone .quiet { margin-bottom: 1rem }
.stone dl { margin-top: auto }
figure { flex: none; width: 20rem; height: 17rem; overflow: hidden; border-radius: .8rem;
  background: ${PALETTE.field} }
figure img { width: 100%; height: 100%; object-fit: contain }
.finding { padding: 1.3rem 1.6rem; border-radius: .8rem; background: ${PALETTE.cream};
  color: ${PALETTE.forest} }
.spread { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline;
  column-gap: .5rem }
.finding .caps { font-size: .92rem }
.small { font-size: .85rem }
.caveats { margin-top: .7rem; padding-top: .7rem; border-top: 1px solid ${PALETTE.champagne} }
dl { display: grid; grid-template-columns: repeat(4, 1fr); overflow: hidden;
  border-top: 1px solid ${PALETTE.forest}; border-bottom: 1px solid ${PALETTE.line} }
h2 + dl { margin-top: .4rem }
dl > div { margin-bottom: -1px; padding: .5rem .8rem .5rem 0; border-bottom: 1px solid ${PALETTE.line} }
dt { font-size: .85rem; color: ${PALETTE.quiet} }
dd { font-size: 1.15rem; font-weight: 700; line-height: 1.25 }
figure + div dl { grid-template-columns: 1fr 1fr }
footer { display: flex; align-items: flex-end; gap: 3rem; margin-top: auto }
.signature { flex: none; width: 16rem; padding-top: .3rem; border-top: 1px solid ${PALETTE.edge} }`;

/** A longer name or verdict would take too many lines at full size. */
const LONG_HEADLINE = 44;

/** A fact takes about as much of the page as this many characters of text. */
const FACT_LENGTH = 25;

/** The type gets smaller as a record gets fuller, so that it stays on one page. */
const TYPE_SIZES = [
  { upToLength: 350, px: 14 },
  { upToLength: 450, px: 13 },
  { upToLength: 600, px: 12 },
  { upToLength: 1000, px: 11 },
  { upToLength: 1500, px: 10 },
  { upToLength: 2000, px: 9 },
];
const SMALLEST_TYPE_PX = 8;

/** Of the minerals, no more than this fits the two lines that they get. */
const SHOWN_MINERALS = 160;

function typeSize({ catalog, finding, readings, observations }: StoneRecord): number {
  const texts = [
    catalog?.title,
    catalog?.minerals.slice(0, SHOWN_MINERALS),
    ...Object.values(finding),
  ];
  const length = texts.join('').length + FACT_LENGTH * (readings.length + observations.length);
  return TYPE_SIZES.find(({ upToLength }) => length <= upToLength)?.px ?? SMALLEST_TYPE_PX;
}

function headline(text: string): Content {
  return paragraph(text.length > LONG_HEADLINE ? 'display long' : 'display', text);
}

function factGrid(facts: readonly RecordFact[]): Content {
  const cells = facts.map(
    ({ label, value, earlierOn }) =>
      markup`<div><dt>${label}${earlierOn && ` · ${earlierOn}*`}</dt><dd>${value}</dd></div>`,
  );
  return facts.length > 0 && markup`<dl>${cells}</dl>`;
}

function factSection(title: string, facts: readonly RecordFact[]): Content {
  return (
    facts.length > 0 &&
    markup`<section><h2 class="caps accent">${title}</h2>${factGrid(facts)}</section>`
  );
}

function stoneSection({ catalog }: StoneRecord, photo: string | null): Content {
  return (
    catalog &&
    markup`<section class="stone">
      ${photo && markup`<figure>${jpegImage(photo)}</figure>`}
      <div>
        <div class="spread">
          <h2 class="caps accent">Cataloged as</h2>
          ${paragraph('strong', catalog.number && `No. ${catalog.number}`)}
        </div>
        ${headline(catalog.title)}
        ${paragraph('clamped', catalog.minerals)}
        <p class="quiet">${catalog.appearance}</p>
        ${factGrid(catalog.measurements)}
      </div>
    </section>`
  );
}

function findingSection(finding: Finding): Markup {
  const caveats = finding.caveats.map((caveat) => paragraph('strong', caveat));
  return markup`<section class="finding">
    <div class="spread"><h2 class="caps">${finding.standing}</h2>${paragraph('small', finding.basis)}</div>
    ${headline(finding.headline)}
    ${paragraph('strong', finding.detail)}
    ${finding.references.map((reference) => paragraph('small', reference))}
    ${caveats.length > 0 && markup`<div class="caveats">${caveats}</div>`}
  </section>`;
}

/** The one-page record. The photo is a JPEG as base64. */
export function recordDocument(
  record: StoneRecord,
  photo: string | null,
  context: PrintContext,
): string {
  const { catalog, readings, observations } = record;
  const hasEarlier = [...readings, ...observations].some(({ earlierOn }) => earlierOn);
  const body = [
    masthead('Stone record', context),
    stoneSection(record, photo),
    findingSection(record.finding),
    factSection('Readings', readings),
    factSection('Observations', observations),
    paragraph('small', hasEarlier && '* From an earlier test. It had no part in the result above.'),
    markup`<footer class="small">
      <p><b>This is not a laboratory report.</b> It shows what was entered at the bench, and a verdict
      says only which materials fit it. It does not establish natural origin, treatment or value.</p>
      <p class="signature quiet">Recorded by</p>
    </footer>`,
  ];
  const style = [STYLE, markup`html { font-size: ${typeSize(record)}px }`];
  return printDocument(
    { title: `Stone record ${catalog?.number ?? ''}`.trim(), style, body },
    context,
  );
}
