import { MINERALS_BY_ID } from '@/constants/library';
import { MAX_ASSOCIATES, MAX_MINERAL_NAME, TEXT_LIMITS } from '@/constants/limits';
import { SYNTHETIC } from '@/utils/reference/words';

import type { Column, SheetField } from './columns';
import type { Values } from './readCell';
import { mineralReader, readAssociates } from './readMinerals';
import type { ReadMinerals } from './readMinerals';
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

/** The mineral "Garnet" is tsavorite when the specimen's name says so. */
function narrowed(group: ReadMinerals, named: ReadMinerals | null): ReadMinerals {
  const groups = MINERALS_BY_ID.get(named?.identity.mineralId ?? null)?.otherNames;
  return named && groups?.includes(group.identity.mineralName ?? '')
    ? { ...group, identity: named.identity }
    : group;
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

  const reader = mineralReader();

  return (cells, name) => {
    const [minerals, varieties, lists] = places.map((each) => each.filter((at) => cells[at]));
    const isGrown = remarks.some(
      (at) =>
        GROWN.test(cells[at]) ||
        (GROWN.test(columns[at].header) && readYesOrNo(cells[at] ?? '')?.value),
    );
    const growth = isGrown ? SYNTHETIC : '';
    const main = minerals.shift() ?? varieties.shift();
    const [varietyAt, ...left] = varieties;
    const row: RowIdentity = { stated: {}, implied: {}, left };
    const listed = [...minerals, ...lists];
    const associates = listed.flatMap((at) => readAssociates(cells[at]));

    if (main !== undefined) {
      const [mineral, variety = ''] = [cells[main], cells[varietyAt]];
      let read = reader.inCells(mineral, variety, growth);
      if (read && !read.identity.mineralId && name && !variety && !isOwnExport) {
        read = narrowed(read, reader.inName(name, growth));
      }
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
      const read = reader.inName(name, growth);
      if (read) {
        row.implied = {
          ...read.identity,
          ...impliedBy(read),
          associates: fitsForm(read.associates) ? read.associates : [],
        };
      }
    }

    if (!fitsForm(associates)) left.push(...listed);
    else if (associates.length > 0) row.stated.associates = [...new Set(associates)];
    return row;
  };
}
