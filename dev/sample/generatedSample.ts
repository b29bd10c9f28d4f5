import { seededRandom } from '@/bench/accuracy/random';
import type { Random } from '@/bench/accuracy/random';
import { OVER_THE_LIMIT } from '@/bench/accuracy/stone';
import { MINERALS } from '@/constants/library';
import { PARAM_RULES, REFRACTOMETER_LIMIT } from '@/constants/readings';
import type { Commonness, GemColor, Mineral } from '@/types/mineral';
import type { ParamInput, ParamKey, Readings } from '@/types/reading';
import type { Specimen } from '@/types/specimen';
import { identifiedAs } from '@/utils/collection/identity';
import { photoPath } from '@/utils/collection/photoPaths';
import { BLANK_SPECIMEN } from '@/utils/collection/specimenForm';
import { cutOf } from '@/utils/drawing/gemCuts';
import { capitalize } from '@/utils/text/wording';

import { LOCALITIES, OBSERVATIONS, PLACES, SOURCES } from './phrases';
import { COLOR_PICTURES } from './pictures/colorPictures';
import { benchTime, measured, range, rounded, sampleSession, single } from './records';
import type { Sample } from './types';

interface Stone {
  mineral: Mineral;
  color: GemColor;
  daysAgo: number;
}

const SEED = 1_762_177;
const DAYS_OF_COLLECTING = 2_500;
/** A browser takes minutes to store thousands of files, so the stones of a color share these. */
const FILES_PER_COLOR = 16;

const SHARES: Record<Commonness, number> = { common: 30, occasional: 8, rare: 2, exotic: 1 };
const MARKET = MINERALS.flatMap((each) => Array<Mineral>(SHARES[each.commonness]).fill(each));

const chance = (random: Random, share: number): boolean => random.between(0, 1) < share;

function specimenOf({ mineral, color, daysAgo }: Stone, place: number, random: Random): Specimen {
  const status = chance(random, 0.7)
    ? 'identified'
    : random.pick(['unknown', 'needs_testing'] as const);
  const identity = identifiedAs({ mineralId: mineral.id, name: mineral.name }, color);
  const locality = random.pick(LOCALITIES);
  const kind = status === 'unknown' ? `${color} stone` : (identity.variety ?? mineral.name);

  const cut = cutOf(mineral);
  const width = rounded(random.between(4, 11), 2);
  const length = cut === 'round' ? width : rounded(width * random.between(1.05, 1.4), 2);
  const depth = rounded(width * random.between(0.58, 0.72), 2);
  const createdAt = benchTime(daysAgo, place % 60);
  const photo = photoPath(`sample-${color}-${place % FILES_PER_COLOR}.jpg`);

  return {
    ...BLANK_SPECIMEN,
    ...(status === 'unknown' ? { color } : identity),
    ...measured(cut, [length, width, depth], (mineral.sgMin + mineral.sgMax) / 2),
    id: `sample-specimen-${place}`,
    catalogNumber: String(place).padStart(4, '0'),
    name: `${capitalize(kind)} from ${locality.split(',')[0]}`,
    status,
    storagePlace: `${random.pick(PLACES)} ${Math.ceil(random.between(0, 24))}`,
    originNotes: `${locality}.`,
    acquiredOn: createdAt.slice(0, 10),
    source: random.pick(SOURCES),
    authenticityConfirmed: status === 'identified' && chance(random, 0.25),
    notes: random.pick(OBSERVATIONS),
    photos: chance(random, 0.4) ? [photo] : [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Gold is denser than the form takes. */
function enterable(key: ParamKey, value: number): ParamInput | null {
  return value * 1000 <= PARAM_RULES[key].high ? single(value) : null;
}

function readingsOn({ mineral, color }: Stone, random: Random): Readings {
  const gap = rounded(random.between(mineral.birefringenceMin, mineral.birefringenceMax), 3);
  const low = rounded(random.between(mineral.riMin, mineral.riMax - gap), 3);
  const isOnScale = (low + gap) * 1000 <= REFRACTOMETER_LIMIT;
  const hasTwoEdges = isOnScale && gap > 0 && !mineral.isAggregate && chance(random, 0.5);
  const ri = hasTwoEdges ? range(low, rounded(low + gap, 3)) : single(low);
  const sg = rounded(random.between(mineral.sgMin, mineral.sgMax), 2);
  return {
    ri: isOnScale ? ri : OVER_THE_LIMIT,
    birefringence: hasTwoEdges ? enterable('birefringence', gap) : null,
    sg: chance(random, 0.6) ? enterable('sg', sg) : null,
    color: chance(random, 0.7) ? color : null,
    opticCharacter: !mineral.isAggregate && chance(random, 0.3) ? mineral.opticCharacter : null,
  };
}

/** The same records on every run, with their dates counted back from today. */
export function generatedSample(size: { specimens: number; sessions: number }): Sample {
  const random = seededRandom(SEED);
  const stones = Array.from({ length: size.specimens }, (_, index): Stone => {
    const mineral = random.pick(MARKET);
    const daysAgo = Math.ceil(DAYS_OF_COLLECTING * (1 - index / size.specimens));
    return { mineral, color: random.pick(mineral.typicalColors), daysAgo };
  });
  const specimens = stones.map((stone, index) => specimenOf(stone, index + 1, random));

  const sessions = Array.from({ length: size.sessions }, (_, index) => {
    const place = index % size.specimens;
    return sampleSession(
      `sample-session-${index + 1}`,
      benchTime(stones[place].daysAgo, Math.round(random.between(60, 540))),
      readingsOn(stones[place], random),
      chance(random, 0.8) ? specimens[place] : undefined,
    );
  });

  const pictures = Object.entries(COLOR_PICTURES).map(([color, picture]) => ({
    picture,
    paths: [...new Set(specimens.flatMap((each) => (each.color === color ? each.photos : [])))],
  }));
  return { specimens, sessions, pictures: pictures.filter(({ paths }) => paths.length > 0) };
}
