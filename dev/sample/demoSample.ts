import type { Specimen } from '@/types/specimen';
import { identifiedAs } from '@/utils/collection/identity';
import { photoPath } from '@/utils/collection/photoPaths';
import { BLANK_SPECIMEN } from '@/utils/collection/specimenForm';
import { mineralNameOf } from '@/utils/library/titles';

import { DEMO_LOOSE_TESTS, DEMO_STONES } from './demoStones';
import { benchTime, measured, sampleSession } from './records';
import type { Sample } from './types';

/** How a stone lies in its first, second and third picture. */
const TURNS = [24, -38, 90];

export function demoSample(): Sample {
  const sample: Sample = {
    specimens: [],
    sessions: DEMO_LOOSE_TESTS.map((readings, index) =>
      sampleSession(
        `demo-loose-${index + 1}`,
        benchTime(3 + index * 9, 312 - index * 85),
        readings,
      ),
    ),
    pictures: [],
  };

  DEMO_STONES.forEach(({ body, look, tests = [], ...facts }, index) => {
    const { mineralId, color = null } = facts;
    const id = `demo-${index + 1}`;
    const daysAgo = 1 + (DEMO_STONES.length - 1 - index) ** 2;
    const atStep = (step: number): string => benchTime(daysAgo, ((index * 137) % 420) + step * 13);

    const pictures =
      (body &&
        look?.grounds.map((ground, shot) => ({
          picture: {
            cut: body.cut,
            tone: look.tone,
            ground,
            turn: TURNS[shot] * (index % 2 ? 1 : -1),
          },
          paths: [photoPath(`${id}-${shot + 1}.jpg`)],
        }))) ??
      [];
    const specimen: Specimen = {
      ...BLANK_SPECIMEN,
      id,
      catalogNumber: String(index + 1).padStart(4, '0'),
      status: 'identified',
      ...(mineralId && identifiedAs({ mineralId, name: mineralNameOf(mineralId) }, color)),
      ...facts,
      ...(body && {
        ...measured(body.cut, body.dimensions, body.sg),
        stoneForm: body.cut === 'cabochon' ? 'cabochon' : 'faceted',
      }),
      photos: pictures.flatMap(({ paths }) => paths),
      createdAt: atStep(0),
      updatedAt: atStep(tests.length),
    };

    sample.specimens.push(specimen);
    sample.pictures.push(...pictures);
    sample.sessions.push(
      ...tests.map((readings, step) =>
        sampleSession(`${id}-test-${step + 1}`, atStep(step + 1), { ...readings, color }, specimen),
      ),
    );
  });
  return sample;
}
