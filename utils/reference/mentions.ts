import { MINERALS } from '@/constants/library';

import { nameIndex, ownName, remoteness, standing } from './nameIndex';
import type { MineralName } from './nameIndex';

/** Some of the written words, and the library's names that they spell in full. */
export interface Mention {
  /** The places of those words, in order. */
  places: number[];
  names: MineralName[];
}

/**
 * The library's names among the words, spaced or ordered in any way. A name that shares a word with
 * a longer one is no mention: "ruby silver" does not mention ruby.
 */
export function findMentions(words: readonly string[]): Mention[] {
  const { byJoined, byWord } = nameIndex();
  const found = new Map<string, Mention>();
  const add = (name: MineralName, places: number[]): void => {
    const key = String(places.sort((a, b) => a - b));
    found.set(key, { places, names: [...(found.get(key)?.names ?? []), name] });
  };

  words.forEach((word, start) => {
    const places: number[] = [];
    let joined = '';
    for (let end = start; end < words.length; end++) {
      places.push(end);
      joined += words[end];
      byJoined.get(joined)?.forEach((name) => add(name, [...places]));
    }
    for (const name of byWord.get(word) ?? []) {
      if (name.words.length === 1 || name.words[0] !== word) continue;
      const scattered = name.words.map((each) => words.indexOf(each));
      if (!scattered.includes(-1)) add(name, scattered);
    }
  });

  const all = [...found.values()];
  const yieldsTo = ({ places }: Mention, other: Mention): boolean =>
    other.places.length > places.length && places.some((place) => other.places.includes(place));
  return all
    .filter((mention) => !all.some((other) => yieldsTo(mention, other)))
    .sort((a, b) => a.places[0] - b.places[0]);
}

export const endOf = ({ places }: Mention): number => places[places.length - 1];

/** The mention with each natural material replaced by its synthetic twins, where it has any. */
export function asSynthetic({ places, names }: Mention): Mention {
  return {
    places,
    names: names.flatMap((name) => {
      const twins = MINERALS.filter(({ syntheticOf }) => syntheticOf === name.mineral.id);
      const variety = name.variety?.toLowerCase() ?? '';
      const fitting = twins.filter((twin) => twin.variety?.toLowerCase().includes(variety));
      return twins.length > 0 ? (fitting.length > 0 ? fitting : twins).map(ownName) : [name];
    }),
  };
}

/** The materials that every mention can mean, each under its most direct name. */
export function commonMeanings(mentions: readonly Mention[]): MineralName[] {
  const shared = mentions
    .flatMap(({ names }) => names)
    .filter(({ mineral }) =>
      mentions.every(({ names }) => names.some((name) => name.mineral === mineral)),
    );
  const nearest = Math.min(...shared.map(remoteness));
  return shared
    .filter((name) => remoteness(name) === nearest)
    .filter(({ mineral }, at, all) => all.findIndex((each) => each.mineral === mineral) === at)
    .sort((a, b) => standing(a) - standing(b));
}
