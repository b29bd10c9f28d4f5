import { MINERALS_BY_ID } from '@/constants/library';
import { MAX_ASSOCIATES, MAX_MINERAL_NAME, TEXT_LIMITS } from '@/constants/limits';

import type { Column, SheetField } from './columns';
import type { Values } from './readCell';
import { readAssociates, readMinerals, readMineralsInName } from './readMinerals';
import type { MineralCells, ReadMinerals } from './readMinerals';
import { readYesOrNo } from './readWords';

interface RowIdentity {
  stated: Values;
  /** What follows from the names, as a ruby's red does. It never replaces a stored value. */
  implied: Values;
  /** The columns whose cells say more than was taken. */
  left: number[];
}

const GROWN = /^(is.?)?(synthetic|man.?made|lab(oratory)?.?(grown|created|made))\??$/i;

function impliedBy({ identity: { color }, isUnsure }: ReadMinerals): Values {
  return { color, status: isUnsure ? 'needs_testing' : 'identified' };
}

const fitsForm = (associates: string[]): boolean =>
  associates.length <= MAX_ASSOCIATES &&
  associates.every(({ length }) => length <= MAX_MINERAL_NAME);

/** Makes the reader of what a row's stone is, from all the columns that have a say in that. */
export function identityReader(
  columns: readonly Column[],
): (cells: readonly string[], name: string | undefined) => RowIdentity {
  const placesOf = (...fields: SheetField[]): number[] =>
    columns.flatMap(({ field }, at) => (fields.includes(field) ? at : []));
  const places = [placesOf('mineral'), placesOf('variety'), placesOf('associates')];
  const isOwnExport = placesOf('id').length > 0;
  const remarks = isOwnExport ? [] : placesOf('extra', 'originNotes');

  // A collection has the same few names over and over.
  const known = new Map<string, ReadMinerals | null>();
  const once = (key: string, read: () => ReadMinerals | null): ReadMinerals | null => {
    if (!known.has(key)) known.set(key, read());
    return known.get(key) ?? null;
  };

  const readInName = (name: string, isGrown: boolean): ReadMinerals | null =>
    once(`${isGrown}\0${name}`, () => readMineralsInName(name, isGrown));
  const readCells = (cells: MineralCells, name: string | undefined): ReadMinerals | null => {
    const read = once(Object.values(cells).join('\0'), () => readMinerals(cells));
    if (!read || read.identity.mineralId || cells.variety || !name) return read;
    // The mineral "Garnet" with the name "Tsavorite".
    const member = readInName(name, cells.isGrown)?.identity;
    const groups = MINERALS_BY_ID.get(member?.mineralId ?? null)?.otherNames;
    return member && groups?.includes(read.identity.mineralName ?? '')
      ? { ...read, identity: member }
      : read;
  };

  return (cells, name) => {
    const [minerals, varieties, lists] = places.map((each) => each.filter((at) => cells[at]));
    const isGrown = remarks.some(
      (at) =>
        GROWN.test(cells[at]) ||
        (GROWN.test(columns[at].header) && readYesOrNo(cells[at] ?? '')?.value),
    );
    const main = minerals.shift() ?? varieties.shift();
    const [varietyAt, ...left] = varieties;
    const row: RowIdentity = { stated: {}, implied: {}, left };
    const listed = [...minerals, ...lists];
    const associates = listed.flatMap((at) => readAssociates(cells[at]));

    if (main !== undefined) {
      const [mineral, variety = ''] = [cells[main], cells[varietyAt]];
      const read = readCells({ mineral, variety, isGrown }, isOwnExport ? undefined : name);
      if (variety && (!read || read.hasVarietyLeft)) left.push(varietyAt);
      const fuller = read ? read.fullerName : mineral;
      const becomesName = read && fuller && !name && fuller.length <= TEXT_LIMITS.name;
      if (fuller && !becomesName) left.push(main);
      else if (read?.associates.length) listed.push(main);
      if (read) {
        const { mineralId, mineralName } = read.identity;
        row.stated = { mineralId, mineralName, variety: read.identity.variety };
        row.implied = {
          ...impliedBy(read),
          ...(isOwnExport && { color: null }),
          ...(becomesName && { name: fuller }),
        };
        associates.unshift(...read.associates);
      }
    } else if (name && places[0].length === 0) {
      const read = readInName(name, isGrown);
      if (read)
        row.implied = {
          ...read.identity,
          ...impliedBy(read),
          associates: fitsForm(read.associates) ? read.associates : [],
        };
    }

    if (!fitsForm(associates)) left.push(...listed);
    else if (associates.length > 0) row.stated.associates = [...new Set(associates)];
    return row;
  };
}
