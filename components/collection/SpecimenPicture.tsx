import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '@/components/collection/StoredPhoto';
import { GemDrawing, gemTint } from '@/components/ui/GemDrawing';
import type { SpecimenFacts } from '@/types/specimen';
import { thumbnailOf } from '@/utils/collection/photoPaths';

interface SpecimenPictureProps {
  specimen: Pick<SpecimenFacts, 'photos' | 'color' | 'mineralId'>;
  /** Gives the picture its size and corners. */
  className: string;
}

/** The ground behind a drawing is the stone's own color, at this opacity in hexadecimal. */
const WASH = '1F';

/** The cover photo's thumbnail, or a drawing of the stone. */
export function SpecimenPicture({ specimen, className }: SpecimenPictureProps): ReactElement {
  const {
    photos: [cover],
    color,
    mineralId,
  } = specimen;
  const drawing = <GemDrawing mineralId={mineralId} color={color} size="66%" />;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ backgroundColor: gemTint(color, mineralId) + WASH }}
    >
      {cover ? <StoredPhoto path={thumbnailOf(cover)} fallback={drawing} /> : drawing}
    </View>
  );
}
