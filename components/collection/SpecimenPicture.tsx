import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '@/components/collection/StoredPhoto';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { thumbnailOf } from '@/utils/collection/photoPaths';
import { drawingOf } from '@/utils/collection/specimenDrawing';
import type { SpecimenSeed } from '@/utils/collection/specimenForm';
import { gemTint } from '@/utils/drawing/stoneLayers';

interface SpecimenPictureProps {
  specimen: SpecimenSeed;
  /** Gives the picture its size and corners. */
  className: string;
}

/** The ground behind a drawing is the stone's own color, at this opacity in hexadecimal. */
const WASH = '1F';

/** The cover photo's thumbnail, or a drawing of the stone. */
export function SpecimenPicture({ specimen, className }: SpecimenPictureProps): ReactElement {
  const [cover] = specimen.photos;
  const stone = drawingOf(specimen);
  const drawing = <GemDrawing {...stone} size="66%" />;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ backgroundColor: gemTint(stone.color) + WASH }}
    >
      {cover ? <StoredPhoto path={thumbnailOf(cover)} fallback={drawing} /> : drawing}
    </View>
  );
}
