import library from '@/assets/data/minerals.json';
import type { Mineral } from '@/types/mineral';

export const LIBRARY_VERSION: string = library.libraryVersion;

/** The places, people and brands with which a variety's name may begin. */
export const PROPER_NAMES: readonly string[] = library.properNames;

/** A test holds every row to the Mineral shape, so start-up does not. */
export const MINERALS = library.minerals as readonly Mineral[];

export const MINERALS_BY_ID: ReadonlyMap<string | null, Mineral> = new Map(
  MINERALS.map((mineral) => [mineral.id, mineral]),
);
