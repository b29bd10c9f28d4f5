import type { Mineral } from '@/types/mineral';

type Point = readonly [x: number, y: number];

export type CutName = 'round' | 'oval' | 'cushion' | 'step' | 'cabochon';

/** A stone seen from above in a box 100 wide, as SVG paths. */
export interface GemCut {
  outline: string;
  /** Facets grouped by the light on them, from −1 (black) to 1 (white). */
  shades: { light: number; path: string }[];
}

interface Facet {
  points: Point[];
  light: number;
}

const EIGHT = [0, 1, 2, 3, 4, 5, 6, 7];
const LIGHT_STEP = 0.2;

const pathOf = (points: readonly Point[]): string =>
  `M${points.map(([x, y]) => `${(50 + x).toFixed(1)} ${(50 + y).toFixed(1)}`).join('L')}Z`;

/** Light falls from the top left. `sparkle` sets a facet off from its neighbours. */
function lit(points: Point[], strength: number, sparkle: number): Facet {
  const [x, y] = points.reduce(([sumX, sumY], point) => [sumX + point[0], sumY + point[1]]);
  const facing = -(0.6 * x + 0.8 * y) / (Math.hypot(x, y) + 1);
  return { points, light: Math.round((facing * strength + sparkle) / LIGHT_STEP) * LIGHT_STEP };
}

function assemble(outline: Point[], facets: Facet[]): GemCut {
  const paths = new Map<number, string>();
  for (const { points, light } of facets)
    paths.set(light, (paths.get(light) ?? '') + pathOf(points));
  paths.delete(0);
  return { outline: pathOf(outline), shades: [...paths].map(([light, path]) => ({ light, path })) };
}

/** A brilliant's crown on a superellipse: 2 is round, and more is squarer. */
function brilliant(width: number, height: number, squareness: number): GemCut {
  const at = (sixteenth: number, reach: number): Point => {
    const angle = (sixteenth * Math.PI) / 8;
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    const radius =
      reach / (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (1 / squareness);
    return [x * radius * width, y * radius * height];
  };
  const [table, star] = [0.54, 0.77];
  const facets = EIGHT.flatMap((eighth) => {
    const n = eighth * 2;
    return [
      lit([[0, 0], at(n, table), at(n + 2, table)], -0.12, eighth % 2 ? 0.2 : 0.06),
      lit([at(n, table), at(n + 1, star), at(n + 2, table)], 0.26, 0.22),
      lit([at(n, table), at(n - 1, star), at(n, 1), at(n + 1, star)], 0.24, -0.02),
      lit([at(n + 1, star), at(n, 1), at(n + 1, 1)], 0.2, 0.12),
      lit([at(n + 1, star), at(n + 1, 1), at(n + 2, 1)], 0.16, -0.18),
    ];
  });
  return assemble(
    EIGHT.flatMap((eighth) => [at(eighth * 2, 1), at(eighth * 2 + 1, 1)]),
    facets,
  );
}

function stepCut(): GemCut {
  const ring = (inset: number): Point[] => {
    const [x, y, corner] = [34 - inset, 46 - inset, 13 - inset * 0.5];
    const half: Point[] = [
      [x - corner, -y],
      [x, corner - y],
      [x, y - corner],
      [x - corner, y],
    ];
    return [...half, ...half.map(([px, py]): Point => [-px, -py])];
  };
  const rings = [0, 6, 12, 18].map(ring);
  const facets = [-0.06, 0.16, 0].flatMap((sparkle, step) =>
    EIGHT.map((side) => {
      const [outer, inner, next] = [rings[step], rings[step + 1], (side + 1) % 8];
      return lit(
        [outer[side], outer[next], inner[next], inner[side]],
        step === 2 ? -0.2 : 0.3,
        sparkle,
      );
    }),
  );
  return assemble(rings[0], [...facets, lit(rings[3], 0, LIGHT_STEP)]);
}

const CABOCHON: GemCut = {
  outline: 'M50 4A37 46 0 1 0 50 96A37 46 0 1 0 50 4Z',
  shades: [
    { light: -0.18, path: 'M80 23A37 46 0 0 1 26 85C58 92 86 64 80 23Z' },
    { light: 0.14, path: 'M47 12A26 33 0 1 0 47 78A26 33 0 1 0 47 12Z' },
    {
      light: 0.6,
      path: 'M26 42C26 28 35 18 45 17C47 17 47 21 45 22C37 26 33 33 30 42C29 45 26 45 26 42Z',
    },
  ],
};

export const GEM_CUTS: Record<CutName, GemCut> = {
  round: brilliant(46, 46, 2),
  oval: brilliant(38, 47, 2),
  cushion: brilliant(41, 43, 3.2),
  step: stepCut(),
  cabochon: CABOCHON,
};

/** The cut in which a material is usually seen. */
export function cutOf(mineral: Mineral | undefined): CutName {
  if (!mineral || mineral.crystalSystem === 'cubic' || mineral.isGlass) {
    return mineral?.isAggregate ? 'cabochon' : 'round';
  }
  if (mineral.isAggregate || mineral.crystalSystem === 'amorphous') return 'cabochon';
  if (mineral.crystalSystem === 'hexagonal') return 'step';
  return mineral.crystalSystem === 'trigonal' ? 'oval' : 'cushion';
}
