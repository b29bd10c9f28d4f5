import * as fc from 'fast-check';

import { MINERALS } from '@/constants/library';
import { OBSERVATION_KEYS, OBSERVATIONS, valuesOf } from '@/types/observations';
import { speciesOf } from '@/utils/library/species';
import { assess } from '@/utils/matching/assess';
import { matchScorer } from '@/utils/matching/matchScore';
import { checkParam } from '@/utils/readings/checkParam';
import { judgeRun } from '@/utils/sessions/judgeRun';
import { retakeWords, verdictHeadline, verdictOf } from '@/utils/sessions/verdict';

import {
  fixtureMineral,
  libraryRow,
  OVER_THE_LIMIT,
  range,
  readings,
  SEEDED,
  spot,
  typed,
} from './builders';

const judge = (given, skipped) => assess(readings(given), MINERALS, skipped);
const runOf = (given) => judgeRun({ id: 'run', createdAt: '', readings: readings(given) });

const QUARTZ = { ri: range(1.544, 1.553), birefringence: 0.009, opticCharacter: 'uniaxial' };
const CORUNDUM = { ri: range(1.762, 1.77) };

describe('the verdict', () => {
  test.each([
    [
      'a citrine read a hair high',
      { ...QUARTZ, ri: range(1.545, 1.555), birefringence: 0.01, color: 'yellow' },
      'quartz',
      'firm',
    ],
    [
      'an amethyst weighed a hair heavy',
      { ...QUARTZ, sg: 2.69, color: 'purple' },
      'quartz',
      'firm',
    ],
    [
      'a colorless stone over the limit',
      { ri: OVER_THE_LIMIT, opticCharacter: 'isotropic', color: 'colorless' },
      'diamond',
      'open',
    ],
    ['1.544 alone', { ri: 1.544 }, 'quartz', 'open'],
    ['1.762 alone', { ri: 1.762 }, 'corundum', 'open'],
    ['one RI and an SG that a garnet shares', { ri: 1.762, sg: 4 }, 'corundum', 'likely'],
    [
      'a rarity known by its optics alone',
      { ri: range(1.757, 1.804), birefringence: 0.047, color: 'blue' },
      'benitoite',
      'likely',
    ],
    ['a red moissanite', { ri: OVER_THE_LIMIT, sg: 3.22, color: 'red' }, 'moissanite', 'firm'],
  ])('on %s', (_, given, first, confidence) => {
    const assessment = judge(given);
    expect([assessment.shortlist[0], assessment.confidence]).toEqual([first, confidence]);
  });

  test.each([
    [
      'a blue isotropic stone at 1.790',
      { ri: 1.79, opticCharacter: 'isotropic', color: 'blue' },
      /^Garnet-topped/,
    ],
    ['a garnet between two rows', { ri: 1.741, sg: 3.88 }, /garnet$/],
    ['a heavy gray ore', { sg: 7.55 }, /^Galena/],
    [
      'jade entered with a birefringence of 0',
      { ri: 1.66, birefringence: 0, sg: 3.33, color: 'green' },
      /^Jadeite/,
    ],
  ])('on %s names the likely stone, and is not firm', (_, given, name) => {
    const { shortlist, confidence } = judge(given);
    expect(libraryRow(shortlist[0]).name).toMatch(name);
    expect(confidence).not.toBe('firm');
  });

  test.each([
    [{ ...CORUNDUM, sg: 3.88, color: 'pink' }, 'corundum', 'sg'],
    [
      { ri: range(1.632, 1.642), birefringence: 0.01, opticCharacter: 'uniaxial', color: 'green' },
      'tourmaline',
      'birefringence',
    ],
  ])('on %j leads with %s and asks for the %s again', (given, first, retake) => {
    const assessment = judge(given);
    expect([assessment.shortlist[0], assessment.retake]).toEqual([first, retake]);
  });

  test.each([
    [
      'two readings that both only just allow quartz',
      { ...QUARTZ, ri: range(1.54, 1.549), sg: 2.6, color: 'purple' },
    ],
    [
      'a chalky glow, which a heated sapphire can show too',
      { ...CORUNDUM, color: 'blue', shortWave: 'strong' },
    ],
  ])('is not firm on %s', (_, given) => {
    expect(judge(given).confidence).not.toBe('firm');
  });

  test.each(['red', 'pink', 'yellow', 'blue'])(
    'never settles on solid corundum over a join in %s',
    (color) => {
      expect(judge({ ...CORUNDUM, color, loupe: ['join'] }).named).toContain('corundum-doublet');
    },
  );

  test('takes an RI typed to three decimals for a facet reading', () => {
    const namedAt = (text) =>
      judge({ ri: checkParam('ri', typed(text), 'dot').input, color: 'blue' }).named;
    expect(namedAt('1.75')).toContain('corundum');
    expect(namedAt('1.750')).not.toContain('corundum');
  });

  test('is none when one reading fits nothing that the others do, and names it', () => {
    expect(judge({ ...QUARTZ, ri: 1.544, sg: 3.65, color: 'purple' })).toMatchObject({
      confidence: 'none',
      retake: 'sg',
      named: [],
    });
  });

  test('is none, with no names, when nothing comes near', () => {
    expect(judge({ ri: 1.3 })).toMatchObject({
      confidence: 'none',
      shortlist: [],
      retake: null,
      cautions: ['The stone may not be in the library.'],
    });
  });

  test('brings a shortlisted material that the cap would cut into the list', () => {
    const { assessment, candidates } = runOf({ ri: 1.54, color: 'yellow' });
    expect(assessment).toMatchObject({
      confidence: 'open',
      shortlist: expect.arrayContaining(['quartz']),
    });
    expect(candidates).toHaveLength(25);
    expect(candidates.at(-1).mineralId).toBe('quartz');
  });

  test('puts the likeliest first among its equals in the list', () => {
    const { assessment, candidates } = runOf({ ...QUARTZ, color: 'yellow', opticSign: 'negative' });
    expect(candidates[0].mineralId).toBe(assessment.shortlist[0]);
  });

  test('works on minerals that have only the base fields', () => {
    const minerals = [fixtureMineral('near'), fixtureMineral('far', { sgMin: 4, sgMax: 4.1 })];
    const given = readings({ ...QUARTZ, sg: 2.65, color: 'purple', longWave: 'weak', loupe: [] });
    expect(assess(given, minerals)).toMatchObject({ confidence: 'firm', named: ['near'] });
  });
});

describe('its words', () => {
  test.each([
    [{ ...CORUNDUM, color: 'red' }, 'Corundum, ruby', 'Natural or synthetic.'],
    [
      { ri: range(1.577, 1.583), color: 'green' },
      'Emerald or green beryl',
      'Natural or synthetic.',
    ],
    [
      { ri: range(1.57, 1.576), sg: 2.69, color: 'green' },
      'Emerald or green beryl',
      'Natural or synthetic.',
    ],
    [{ ri: range(1.619, 1.627), sg: 3.53 }, 'Topaz', ''],
    [{ ...CORUNDUM, color: 'red', loupe: ['curved_lines'] }, 'Synthetic corundum, ruby', ''],
    [{ ...QUARTZ, sg: 3.65 }, 'Nothing fits all the readings', 'Quartz fits all but the SG.'],
  ])('for %j are "%s"', (given, headline, detail) => {
    const verdict = verdictOf(runOf(given));
    expect([verdictHeadline(verdict), verdict.detail]).toEqual([headline, detail]);
  });

  test.each([
    [0.004, 'Rotate for the full birefringence'],
    [0.06, 'Take the birefringence again'],
  ])('for a tourmaline read at %d are "%s"', (birefringence, words) => {
    const run = runOf({
      ri: range(1.624, 1.644),
      birefringence,
      sg: 3.06,
      opticCharacter: 'uniaxial',
    });
    expect(retakeWords(run, run.assessment.retake)).toBe(words);
  });

  test('mention glass while every reading allows it', () => {
    const { cautions } = judge({ ri: spot(1.55), color: 'green', phenomenon: 'glitter' });
    expect(cautions).toContain('Glass is not ruled out.');
    expect(judge(QUARTZ).cautions).not.toContain('Glass is not ruled out.');
  });

  test.each([
    [
      { birefringence: 0.008, opticCharacter: 'isotropic' },
      'Isotropic contradicts the birefringence.',
    ],
    [
      { polariscope: 'single', pleochroism: 'strong' },
      'The polariscope’s “single” contradicts strong pleochroism.',
    ],
    [{ birefringence: 0, loupe: ['doubling'] }, 'A birefringence of 0 contradicts doubling.'],
    [{ color: 'colorless', pleochroism: 'weak' }, 'Colorless contradicts weak pleochroism.'],
    [
      { ...CORUNDUM, birefringence: 0.02 },
      'The birefringence contradicts the distance between the RI edges.',
    ],
  ])('point out that %j cannot be', (given, sentence) => {
    const { cautions, confidence } = judge({ ri: 1.762, sg: 4, ...given });
    expect(cautions).toContain(sentence);
    expect(confidence).not.toBe('firm');
  });
});

describe('observations', () => {
  test.each([
    ['corundum', { ri: spot(1.76), color: 'red', pleochroism: 'strong' }],
    ['rhodolite', { ri: spot(1.76), color: 'red', polariscope: 'anomalous', longWave: 'inert' }],
    ['scapolite', { ...QUARTZ, color: 'yellow', opticSign: 'negative' }],
    ['iolite', { ri: range(1.542, 1.551), color: 'purple', pleochroism: 'strong' }],
    ['jadeite', { ri: spot(1.66), color: 'green', polariscope: 'aggregate' }],
    ['chrysoberyl', { ri: spot(1.75), color: 'yellow', phenomenon: 'cats_eye' }],
    ['moissanite', { ri: OVER_THE_LIMIT, color: 'colorless', loupe: ['doubling'] }],
    ['glass', { ri: 1.54, color: 'purple', loupe: ['bubbles'] }],
    ['corundum-doublet', { ...CORUNDUM, color: 'blue', loupe: ['join'] }],
    ['synthetic-corundum', { ...CORUNDUM, color: 'blue', shortWave: 'strong' }],
    ['corundum', { ...CORUNDUM, color: 'red', longWave: 'strong', shortWave: 'strong' }],
  ])('put %s first for %j', (id, given) => {
    expect(judge(given).shortlist[0]).toBe(id);
  });

  test.each([{ polariscope: 'single' }, { longWave: 'strong' }, { phenomenon: 'star' }])(
    'can be mistaken: %j leaves a well-read amethyst first, and is asked for again',
    (seen) => {
      const { shortlist, retake } = judge({ ...QUARTZ, sg: 2.65, color: 'purple', ...seen });
      expect([shortlist[0], retake]).toEqual(['quartz', Object.keys(seen)[0]]);
    },
  );

  test('leave a material without data between one that fits and one that does not', () => {
    const glowing = (id, results) =>
      fixtureMineral(id, {
        typicalColors: ['purple'],
        shows: results && { longWave: { any: results } },
      });
    const minerals = [
      glowing('inert', ['inert']),
      glowing('unknown'),
      glowing('glows', ['strong']),
    ];
    expect(assess(readings({ ri: 1.55, longWave: 'strong' }), minerals).shortlist).toEqual([
      'glows',
      'unknown',
      'inert',
    ]);
  });
});

test('any inputs give a verdict that agrees with the list, and observations never move Match %', () => {
  const figure = (min, max, scale) =>
    fc.option(
      fc.integer({ min, max }).map((count) => count / scale),
      { nil: undefined },
    );
  const seen = (key) =>
    OBSERVATIONS[key].isList ? fc.subarray(valuesOf(key)) : fc.constantFrom(...valuesOf(key));
  const anyInputs = fc.record(
    {
      ri: figure(1400, 1850, 1000),
      birefringence: figure(0, 40, 1000),
      sg: figure(100, 500, 100),
      ...Object.fromEntries(OBSERVATION_KEYS.map((key) => [key, seen(key)])),
    },
    { requiredKeys: ['ri'] },
  );
  fc.assert(
    fc.property(anyInputs, (given) => {
      const run = runOf(given);
      const { shortlist, confidence, named, nextTest } = run.assessment;
      const percentages = run.candidates.map(({ matchPct }) => matchPct);
      const unobserved = matchScorer({ ...run.readings, observations: undefined });

      expect(percentages).toEqual(
        run.candidates.map(({ mineralId }) => unobserved(libraryRow(mineralId))),
      );
      expect(percentages).toEqual([...percentages].sort((a, b) => b - a).slice(0, 25));
      expect(run.candidates.map(({ mineralId }) => mineralId)).toEqual(
        expect.arrayContaining(shortlist),
      );
      expect(new Set(shortlist.map(libraryRow).map(speciesOf)).size).toBe(shortlist.length);
      expect({ firm: [1], likely: [1], open: [2, 3], none: [0] }[confidence]).toContain(
        named.length,
      );
      expect(verdictOf(run).titles).toHaveLength(named.length);
      expect(given[nextTest]).toBeUndefined();
    }),
    SEEDED,
  );
});
