import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { SpecimenPicture } from '@/components/collection/SpecimenPicture';
import { StoredPhoto } from '@/components/collection/StoredPhoto';
import { PhotoViewer } from '@/components/specimen/PhotoViewer';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import type { Specimen } from '@/types/specimen';

/** The frame takes its cover's shape between these, so that a tall photo leaves room for facts. */
const [TALLEST, WIDEST] = [1, 3 / 2];

/** Each photo shows whole. */
export function PhotoPager({ specimen }: { specimen: Specimen }): ReactElement {
  const { photos } = specimen;
  const [width, setWidth] = useState(1);
  const [coverShape, setCoverShape] = useState(4 / 3);
  const [page, setPage] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0)
    return <SpecimenPicture specimen={specimen} className="h-44 rounded-card" />;

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      className="w-full max-w-[480px] self-center overflow-hidden rounded-card bg-track"
      style={{ aspectRatio: Math.max(TALLEST, Math.min(WIDEST, coverShape)) }}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((path, index) => (
          <Tappable
            key={path}
            role="button"
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewed(index)}
            className="h-full items-center justify-center active:opacity-90"
            style={{ width }}
          >
            <StoredPhoto
              path={path}
              contentFit="contain"
              allowDownscaling
              onLoad={({ source }) =>
                index === 0 && setCoverShape(source.width / source.height || coverShape)
              }
              fallback={<AppText tone="quiet">This photo is missing</AppText>}
            />
          </Tappable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View className="pointer-events-none absolute bottom-3 right-3">
          <Badge look="solid" label={`${Math.min(page + 1, photos.length)} / ${photos.length}`} />
        </View>
      )}
      {viewed !== null && (
        <PhotoViewer photos={photos} firstIndex={viewed} onClose={() => setViewed(null)} />
      )}
    </View>
  );
}
