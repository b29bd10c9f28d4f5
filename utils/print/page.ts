import { PAGE_MARGIN_PT } from '@/constants/print';
import { PALETTE } from '@/constants/tokens';
import type { PrintContext } from '@/types/print';
import { GEM_OUTLINE } from '@/utils/drawing/gemOutline';
import { formatDay } from '@/utils/text/dates';

import { markup } from './markup';
import type { Content, Markup } from './markup';

/** Holds everywhere but on iOS, where the print call sets the margins and they must not double. */
export const WITH_PAGE_RULES = markup`@supports not (-webkit-touch-callout: none)`;

const BASE_STYLE = markup`
${WITH_PAGE_RULES} { @page { margin: ${PAGE_MARGIN_PT}pt } }
* { box-sizing: border-box; min-width: 0; margin: 0; padding: 0 }
html { font-size: 12px; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { font: 500 1rem/1.4 Manrope, system-ui, sans-serif; font-variant-numeric: tabular-nums;
  font-variant-ligatures: none; text-rendering: geometricPrecision; word-spacing: .06em;
  color: ${PALETTE.ink}; overflow-wrap: anywhere }
h1, h2, b, .strong, .caps { font-weight: 700 }
.caps { font-size: .75rem; letter-spacing: .09em; text-transform: uppercase }
.accent { color: ${PALETTE.bronze} }
.quiet { color: ${PALETTE.quiet} }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
  overflow: hidden }
header { display: flex; align-items: center; gap: .8rem; padding-bottom: 1rem;
  border-bottom: 2px solid ${PALETTE.forest} }
header svg { width: 3rem; fill: none; stroke: ${PALETTE.bronze}; stroke-width: 4;
  stroke-linejoin: round }
header h1 { flex: 1; font-size: 1.5rem; color: ${PALETTE.forest} }
header div { text-align: right }`;

function fontFace(weight: number, base64: string): Markup {
  return markup`@font-face { font-family: Manrope; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}) }`;
}

export function masthead(title: string, { printedAt }: PrintContext): Markup {
  return markup`<header>
    <svg viewBox="0 0 140 120"><path d="${GEM_OUTLINE}"/></svg>
    <h1>${title}</h1>
    <div><p class="caps accent">Loupebook</p><p>Printed ${formatDay(printedAt)}</p></div>
  </header>`;
}

export function jpegImage(base64: string): Markup {
  return markup`<img alt="Photo" src="data:image/jpeg;base64,${base64}">`;
}

/** A whole document that holds all it needs. */
export function printDocument(
  { title, style, body }: { title: string; style: Content; body: Content },
  { fonts }: PrintContext,
): string {
  const faces = fonts && [fontFace(500, fonts.regular), fontFace(700, fonts.strong)];
  return markup`<!doctype html><html lang="en">
    <head><meta charset="utf-8"><title>${title}</title><style>${faces}${BASE_STYLE}${style}</style></head>
    <body>${body}</body>
  </html>`.html;
}
