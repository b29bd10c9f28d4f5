import type { GroundName, Picture } from '@/dev/sample/types';
import { GEM_CUTS } from '@/utils/drawing/gemCuts';

import { fill, glow, shade } from './paint';
import type { Brush } from './paint';
import { paintDome } from './paintDome';
import { paintFacets } from './paintFacets';

const [WIDTH, HEIGHT] = [1000, 800];
/** Pixels to a unit of the cut's box. The stone then fits a square or a 4:3 crop at any turn. */
const STONE_SCALE = 5.9;

/** From the pool of light out to the corners. */
const GROUNDS: Record<GroundName, string[]> = {
  paper: ['#FFFFFF', '#F0EFEC', '#D3D1CC'],
  linen: ['#FBF6EC', '#EBE1CE', '#CBBB9E'],
  mist: ['#F6F8FA', '#DEE3E8', '#B4BDC7'],
  slate: ['#50565E', '#292D33', '#111316'],
  velvet: ['#385246', '#1C2D26', '#0A120F'],
};

/** A wide soft shadow, the colored light that passes through the stone, and the contact shadow. */
function paintShadows(brush: Brush, { cut, tone }: Picture): void {
  const layers = [
    { color: 'rgb(0 0 0 / 0.34)', blur: 80, offset: 46 },
    { color: shade(tone, 0.2, 0.42), blur: 46, offset: 36 },
    { color: 'rgb(0 0 0 / 0.42)', blur: 16, offset: 10 },
  ];
  brush.save();
  for (const { color, blur, offset } of layers) {
    brush.shadowColor = color;
    brush.shadowBlur = blur;
    brush.shadowOffsetX = offset * 0.6;
    brush.shadowOffsetY = offset;
    fill(brush, new Path2D(GEM_CUTS[cut].outline), shade(tone, -0.4));
  }
  brush.restore();
}

/** A stone on a studio ground, lit from the top left, as a JPEG. */
export function drawPicture(picture: Picture): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const brush = canvas.getContext('2d', { willReadFrequently: true });
  if (!brush) throw new Error('This browser cannot draw on a canvas.');

  brush.fillStyle = glow(
    brush,
    [WIDTH * 0.42, HEIGHT * 0.36],
    WIDTH * 0.8,
    GROUNDS[picture.ground],
  );
  brush.fillRect(0, 0, WIDTH, HEIGHT);

  brush.translate(WIDTH / 2, HEIGHT / 2);
  brush.rotate((picture.turn * Math.PI) / 180);
  brush.scale(STONE_SCALE, STONE_SCALE);
  brush.translate(-50, -50);
  paintShadows(brush, picture);
  if (picture.cut === 'cabochon') paintDome(brush, picture);
  else paintFacets(brush, picture);

  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
