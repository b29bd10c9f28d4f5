import { parseRecords } from '@/utils/storage/envelope';

import { choose } from './actions';

/** Cuts a value off, overwrites it, or spoils one record. Gives the records that it may cost. */
export function corruptValue(values, choice, mark) {
  const sound = [...values].filter(([key, text]) => !/set-aside|corrupt/.test(key + text));
  if (sound.length === 0) return [];
  const [key, text] = choose(sound, Math.floor(choice / 3));
  const { version, records } = JSON.parse(text);
  const [damaged, lost] = [
    [text.slice(0, text.trimEnd().length / 2) + mark, records],
    [mark, records],
    [JSON.stringify({ version, records: [{ mark }, ...records.slice(1)] }), records.slice(0, 1)],
  ][choice % 3];
  values.set(key, damaged);
  return lost.filter((record) => record.id);
}

/** Takes one key away, or all of them, as AsyncStorage itself does. Gives what they held. */
export function loseValues(values, choice, isAll) {
  const keys = [...values.keys()];
  const lost = isAll
    ? keys
    : [
        choose(
          keys.filter((key) => !key.includes('set-aside')),
          choice,
        ),
      ];
  const text = lost.map((key) => values.get(key)).join();
  const records = lost.flatMap((key) => {
    const kind = /specimens|sessions/.exec(key)?.[0];
    return kind ? parseRecords(kind, values.get(key)).records : [];
  });
  for (const key of lost) values.delete(key);
  return { text, records };
}
