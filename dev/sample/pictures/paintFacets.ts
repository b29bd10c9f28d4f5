import { seededRandom } from '@/bench/accuracy/random';
import type { Random } from '@/bench/accuracy/random';
import type { Picture } from '@/dev/sample/types';
import { GEM_CUTS } from '@/utils/drawing/gemCuts';
import type { GemCut } from '@/utils/drawing/gemCuts';

import { fade, fill, glow, shade, white } from './paint';
import type { Brush, Point } from './paint';

interface Facet {
  path: Path2D;
  corners: Point[];
  centre: Point;
  light: number;
}

/** A facet whose centre lies this near the stone's is part of the table. */
const TABLE_REACH = 18;

/** A cut groups its facets by shade. Here each is needed alone. */
function facetsOf({ shades }: GemCut): Facet[] {
  return shades.flatMap(({ light, path }) =>
    path.split(/(?=M)/).map((outline) => {
      const corners = [...outline.matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]): Point => [
        Number(x),
        Number(y),
      ]);
      const mean = (axis: 0 | 1): number =>
        corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
      return { path: new Path2D(outline), corners, centre: [mean(0), mean(1)] as const, light };
    }),
  );
}

/** Fills a window of the crown with the facets as they are mirrored from inside the stone. */
function paintReflections(
  brush: Brush,
  { tone }: Picture,
  facets: Facet[],
  view: { window: Path2D; centre: Point; scale: Point; light: number },
  random: Random,
): void {
  brush.save();
  brush.clip(view.window);
  brush.translate(...view.centre);
  brush.scale(...view.scale);
  brush.translate(-50, -50);
  for (const { path, corners } of facets) {
    const light = view.light + random.error(0.42);
    const colors = [shade(tone, light + 0.26), shade(tone, light - 0.26)];
    fill(brush, path, fade(brush, corners[0], corners[2], colors));
  }
  brush.restore();
}

export function paintFacets(brush: Brush, picture: Picture): void {
  const { cut, tone, turn } = picture;
  const random = seededRandom(tone[0] * 7_919 + turn + 360);
  const outline = new Path2D(GEM_CUTS[cut].outline);
  const facets = facetsOf(GEM_CUTS[cut]);
  const crown = facets.filter(({ centre: [x, y] }) => Math.hypot(x - 50, y - 50) > TABLE_REACH);
  const table = new Path2D();
  for (const facet of facets) if (!crown.includes(facet)) table.addPath(facet.path);

  fill(brush, outline, shade(tone, -0.1));
  for (const { path, centre, light } of crown) {
    // A step cut mirrors its own rows, and a brilliant scatters them.
    const drift = cut === 'step' ? 0.45 : random.between(0.5, 0.8);
    const seen: Point = [50 + (centre[0] - 50) * drift, 50 + (centre[1] - 50) * drift];
    const view = { window: path, centre: seen, scale: [0.5, 0.5] as const, light: light - 0.08 };
    paintReflections(brush, picture, facets, view, random);
  }
  const depths: Point[] =
    cut === 'step'
      ? [
          [0.5, 0.64],
          [0.24, 0.4],
          [0.1, 0.25],
        ]
      : [
          [0.58, 0.58],
          [0.3, 0.3],
        ];
  depths.forEach((scale, depth) => {
    brush.globalAlpha = depth === 0 ? 1 : 0.6;
    const view = { window: table, centre: [50, 50] as const, scale, light: 0 };
    paintReflections(brush, picture, facets, view, random);
  });
  brush.globalAlpha = 1;

  brush.lineJoin = 'round';
  brush.lineWidth = 0.16;
  brush.strokeStyle = shade(tone, 0.9, 0.45);
  for (const { path, corners, light } of crown) {
    const glare = Math.max(0, light - 0.18) * 2.4;
    fill(brush, path, fade(brush, corners[0], corners[2], [white(glare), white(glare / 6)]));
    brush.stroke(path);
  }
  fill(brush, table, fade(brush, [32, 28], [56, 58], [white(0.32), white(0.1), white(0)]));
  const lit = [shade(tone, 0.6, 0.34), shade(tone, 0.4, 0)];
  fill(brush, outline, glow(brush, [62, 70], 30, lit));

  brush.lineWidth = 0.6;
  brush.strokeStyle = fade(brush, [20, 10], [80, 90], [shade(tone, 0.6), shade(tone, -0.7)]);
  brush.stroke(outline);
}
