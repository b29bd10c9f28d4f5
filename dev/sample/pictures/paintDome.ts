import type { Picture } from '@/dev/sample/types';
import { GEM_CUTS } from '@/utils/drawing/gemCuts';

import { fade, fill, glow, shade, white } from './paint';
import type { Brush } from './paint';

export function paintDome(brush: Brush, { tone }: Picture): void {
  const { outline, shades } = GEM_CUTS.cabochon;
  const dome = new Path2D(outline);
  const [hue, saturation, lightness, flash] = tone;
  const sheen = [hue, Math.min(100, saturation * 3), lightness * 0.9, flash] as const;

  const body = [0.5, 0.3, -0.08, -0.55].map((light) => shade(tone, light));
  fill(brush, dome, glow(brush, [46, 44], 54, body));
  const billow = [shade(sheen, 0.75, 0.95), shade(sheen, 0.15, 0.6), shade(sheen, 0, 0)];
  fill(brush, dome, glow(brush, [52, 52], 34, billow));
  // The dome gathers the light on the side away from the lamp.
  fill(brush, dome, glow(brush, [68, 88], 26, [shade(tone, 0.9, 0.6), shade(tone, 0.6, 0)]));

  const glare = shades.reduce((best, each) => (each.light > best.light ? each : best));
  brush.filter = 'blur(2px)';
  fill(brush, new Path2D(glare.path), fade(brush, [42, 16], [26, 46], [white(0.98), white(0.5)]));
  brush.filter = 'none';

  brush.lineWidth = 0.5;
  brush.strokeStyle = fade(brush, [20, 10], [80, 90], [white(0.5), white(0.05), white(0.4)]);
  brush.stroke(dome);
}
