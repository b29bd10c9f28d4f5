import { lengthUnitNamed } from '@/utils/collection/readSize';
import { weightUnitNamed } from '@/utils/collection/readWeight';
import { foldText } from '@/utils/text/foldText';

import { isLength } from './columns';
import type { ColumnStyle, SheetField } from './columns';

const THING = '(specimen|sample|item|stone|gem|gemstone|product|piece|rock)?';
const NUMBER = '(id|no|nr|num|number|code|ref|#)';
const GOT = '(acq|acquired|acquisition|purchased?|bought|obtained|collected|found|received)';

/** Each pattern is a whole header, in lower case and without spaces, marks or a unit. */
const USUAL_HEADERS: [SheetField, string][] = [
  ['id', 'loupebookid'],
  [
    'catalogNumber',
    `(cat|catalog(ue)?|coll|collection|inv|inventory|acc|accession|stock)${NUMBER}`,
  ],
  ['catalogNumber', `(${THING}|spec|label|ref|id)${NUMBER}|cat|catalog(ue)?|sku|n`],
  ['name', `(${THING}|display|common|english)(name|title)|nickname`],
  [
    'mineral',
    '(main|primary)?(mineral|(mineral|gem)?species)(name|type|variety|rock|gem|stone)?s?\\d*',
  ],
  ['mineral', '(stone|gem|gemstone)(type|s)?|typeof(stone|gem)|identification|identifiedas'],
  ['variety', '(mineral|gem)?(var|variety|varieties)'],
  ['associates', '(assoc|associated|secondary|other|accessory)(minerals?|species|with)\\d*'],
  ['associates', 'assoc(iates?|iated|iations?)?\\d*|with'],
  ['color', '(main|primary|body)?colou?rs?'],
  ['weight', `(${THING}|total|net)(weight|wt|wgt|mass)`],
  ['size', `(${THING}|overall)(size|dimensions?|dims?|measurements?)(lx?wx?[hd]?)?|lxw(x[hd])?`],
  ['lengthMm', `${THING}(length|len|l)`],
  ['widthMm', `${THING}(width|breadth|w)`],
  ['depthMm', `${THING}(depth|thickness|d)`],
  ['unit', '(weight|wt|size|dimensions?|length)?units?|uom'],
  ['storagePlace', '(kept|stored)(in|at)?|(storage|display|current)(place|location)|storage'],
  [
    'storagePlace',
    `(storage|display)?(room|cabinet|drawer|shelf|tray|box|case|flat|bin){1,2}${NUMBER}?`,
  ],
  ['originNotes', `localit(y|ies)|locale|(country|place)?(of)?origin(notes|country)?`],
  [
    'originNotes',
    '(locality|origin|mine|quarry|town|city|district|county|region|state|prov(ince)?|country){1,2}(name|location|\\d)?',
  ],
  [
    'originNotes',
    '(where|location|place)(found|collected)|(found|collected)(at|in|location)|wherefrom',
  ],
  ['acquiredOn', `(date|year|when)(of)?${GOT}|${GOT}(date|year|on)?`],
  ['source', `${GOT}(from|source|place|location)|where(bought|purchased|acquired)|placeofpurchase`],
  ['source', '(source)?(dealer|seller|vendor|supplier)(name|source)?'],
  ['source', `${THING}source`],
  ['price', `(${GOT}|total)?(price|cost)(paid)?(usd|eur|gbp|cad|aud|chf)?|(amount)?paid`],
  ['authenticityConfirmed', '(authenticity)?confirmed|authenticated'],
  ['notes', `(${THING}|my|general|additional)(notes?|comments?|remarks?){1,2}`],
];

/** These headers mean a field only if no usual header does, and if the cells bear it out. */
const LOOSE_HEADERS: [SheetField, string][] = [
  ['mineral', 'type|kind|material|crystals?|specimen'],
  ['name', `${THING}(description)?|label|summary|crystal(name)?`],
  ['stoneForm', `${THING}(form|type|cut|shape|style)|cutshape|shapecut|condition|finish`],
  ['status', '(id|identification)?status'],
  ['lengthMm', `${THING}(height|h)`],
  ['depthMm', `${THING}(height|h)`],
  ['storagePlace', 'location|loc|place|where'],
  ['originNotes', 'location|loc|place|where|site|from|provenance'],
  ['source', 'from|shop|store|provenance|(bought|purchased|acquired)at'],
  ['acquiredOn', 'date|year|(date)?added|(bought|purchased|acquired)at|collectiondate'],
  ['notes', `${THING}(description|details)`],
];

function compile(rules: [SheetField, string][]): [SheetField, RegExp][] {
  return rules.map(([field, pattern]) => [field, new RegExp(`^(${pattern})$`)]);
}

export const HEADER_RULES = { usual: compile(USUAL_HEADERS), loose: compile(LOOSE_HEADERS) };

function headerWords(header: string): string[] {
  return (
    foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2').replace('№', '#')).match(/[a-z\d#]+/g) ?? []
  );
}

/** The unit of this field's kind that a word names. */
export function unitNamed(word: string, field: SheetField): ColumnStyle['unit'] {
  if (isLength(field)) return lengthUnitNamed(word);
  return field === 'weight' ? weightUnitNamed(word) : null;
}

/** The unit in "Size (cm)", "weight_g" or "Size in mm". "Weight (g or ct)" settles nothing. */
export function headerUnit(header: string, field: SheetField): ColumnStyle['unit'] {
  const words = headerWords(header).filter((word, at, all) => word !== 'in' || !all[at + 1]);
  const units = new Set(words.flatMap((word) => unitNamed(word, field) ?? []));
  return units.size === 1 ? [...units][0] : null;
}

const isUnit = (word: string): boolean => Boolean(weightUnitNamed(word) ?? lengthUnitNamed(word));

/** A header as the rules see it. With a unit of weight it is a weight, or else unknown: "Price/ct". */
export function headerKey(header: string): string {
  const words = headerWords(header.replace(/(\S\s*)[([].*/s, '$1'));
  const key = words.filter((word) => !isUnit(word)).join('');
  if (headerUnit(header, 'weight')) return `${key.replace(/(weight|wt|wgt|mass|size)$/, '')}weight`;
  return key || (headerUnit(header, 'size') && words.length > 0 ? 'size' : header);
}

/** Whether a row holds only the units of the headers above it. */
export function isRowOfUnits(cells: readonly string[]): boolean {
  const words = cells.flatMap(headerWords);
  return words.length > 0 && words.every(isUnit);
}

export function isKnownHeader(header: string): boolean {
  if (!header || header.length > 60 || /^\W?\d/.test(header)) return false;
  const key = headerKey(header);
  return Object.values(HEADER_RULES).some((rules) => rules.some(([, rule]) => rule.test(key)));
}
