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

export function PhotoPager({ specimen }: { specimen: Specimen }): ReactElement {
  const { photos } = specimen;
  const [width, setWidth] = useState(1);
  const [page, setPage] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0)
    return <SpecimenPicture specimen={specimen} className="h-44 rounded-card" />;

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      className="aspect-[4/3] overflow-hidden rounded-card bg-track"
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
