import path from 'node:path';
import sharp from 'sharp';

import { PALETTE } from '@/constants/tokens';

type Ground = 'square' | 'rounded' | 'none';

interface Icon {
  file: string;
  size: number;
  /** The diameter of the circle around the mark, as a share of the image's width. */
  share: number;
  ground: Ground;
  isMonochrome?: boolean;
}

const IMAGES = path.join(__dirname, '../../assets/images');

// A launcher shows 72 dp of a 108 dp layer, and no mask cuts into the central 66.
const ADAPTIVE_SHARE = 60 / 108;

const ICONS: Icon[] = [
  { file: 'icon.png', size: 1024, share: 0.88, ground: 'square' },
  { file: 'adaptive-icon.png', size: 1024, share: ADAPTIVE_SHARE, ground: 'none' },
  {
    file: 'monochrome-icon.png',
    size: 1024,
    share: ADAPTIVE_SHARE,
    ground: 'none',
    isMonochrome: true,
  },
  { file: 'splash-icon.png', size: 1024, share: 1, ground: 'none' },
  { file: 'favicon.png', size: 96, share: 1, ground: 'rounded' },
];

function drawGround({ size, ground }: Icon): Buffer {
  const fill = ground === 'none' ? 'none' : PALETTE.forest;
  const corner = ground === 'rounded' ? size * 0.2 : 0;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="100%" height="100%" rx="${corner}" fill="${fill}"/>
    </svg>`,
  );
}

async function render(icon: Icon): Promise<void> {
  const mark = sharp(path.join(IMAGES, 'mark.svg')).resize(Math.round(icon.size * icon.share));
  if (icon.isMonochrome) mark.linear(0, 255);

  const image = sharp(drawGround(icon)).composite([{ input: await mark.png().toBuffer() }]);
  // The App Store refuses an icon that has an alpha channel.
  if (icon.ground === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(IMAGES, icon.file));
  console.log(`assets/images/${icon.file}`);
}

void Promise.all(ICONS.map(render));
