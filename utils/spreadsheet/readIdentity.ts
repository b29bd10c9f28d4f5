import { MINERALS_BY_ID } from '@/constants/library';
import { MAX_ASSOCIATES, MAX_MINERAL_NAME, TEXT_LIMITS } from '@/constants/limits';

import { isOwnExport } from './columns';
import type { Column, SheetField } from './columns';
import type { Values } from './readCell';
import { makingInCell, makingInName } from './readMaking';
import { mineralReader, readAssociates } from './readMinerals';
import type { ReadMinerals } from './readMinerals';
import { isPlaceholder } from './readWords';

interface RowIdentity {
  stated: Values;
  /** What follows from the names, as a ruby's red does. It never replaces a stored value. */
  implied: Values;
  /** The columns whose cells say more than was taken. */
  left: number[];
}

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
  const isOwn = isOwnExport(columns);
  const remarks = isOwn ? [] : placesOf('extra', 'originNotes', 'notes', 'stoneForm');

  const reader = mineralReader();

  return (cells, name) => {
    const [minerals, varieties, lists] = places.map((each) => each.filter((at) => cells[at]));
    const making =
      remarks.map((at) => cells[at] && makingInCell(columns[at].header, cells[at])).find(Boolean) ??
      (name && !isOwn ? makingInName(name) : '');
    const main = minerals.shift() ?? varieties.shift();
    const [varietyAt, ...left] = varieties;
    const row: RowIdentity = { stated: {}, implied: {}, left };
    const listed: number[] = [];
    for (const at of [...minerals, ...lists])
      (!isOwn && isPlaceholder(cells[at]) ? left : listed).push(at);
    const associates = listed.flatMap((at) => readAssociates(cells[at]));

    if (main !== undefined) {
      const [mineral, variety = ''] = [cells[main], cells[varietyAt]];
      let read = reader.inCells(mineral, variety, making);
      if (read && !read.identity.mineralId && name && !variety && !isOwn) {
        read = narrowed(read, reader.inName(name, making));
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
          ...(isOwn && { color: null }),
          ...(becomesName && { name: fuller }),
        };
        associates.unshift(...read.associates);
      }
    } else if (name && places[0].length === 0) {
      const read = reader.inName(name, making);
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
