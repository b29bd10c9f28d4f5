import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { StoredPhoto } from '@/components/collection/StoredPhoto';
import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface PhotoViewerProps {
  photos: string[];
  firstIndex: number;
  onClose: () => void;
}

/** The photos on the whole screen: swipe between them, pinch or double-tap to zoom. */
export function PhotoViewer({ photos, firstIndex, onClose }: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(firstIndex);
  const step = (by: number): void =>
    gallery.current?.setIndex((index + by + photos.length) % photos.length);

  return (
    <AppModal label="Photos" onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-night">
        <GestureHandlerRootView>
          <Gallery
            ref={gallery}
            data={photos}
            initialIndex={firstIndex}
            keyExtractor={(path) => path}
            onIndexChange={setIndex}
            renderItem={(path, place) => (
              <View className="items-center justify-center" style={{ width, height }}>
                <StoredPhoto
                  path={path}
                  alt={`Photo ${place + 1}`}
                  contentFit="contain"
                  fallback={<AppText tone="mist">This photo is missing</AppText>}
                />
              </View>
            )}
          />
        </GestureHandlerRootView>
        <View className="absolute left-3 rounded-full bg-forest" style={{ top: top + 12 }}>
          <IconButton label="Close" icon={X} tone="card" onPress={onClose} />
        </View>
        {photos.length > 1 && (
          <View
            className="absolute flex-row items-center self-center rounded-full bg-forest"
            style={{ bottom: bottom + 20 }}
          >
            <IconButton
              label="Previous photo"
              icon={ChevronLeft}
              tone="card"
              isRepeatable
              onPress={() => step(-1)}
            />
            <AppText weight="strong" tone="card" accessibilityLiveRegion="polite">
              {index + 1} / {photos.length}
            </AppText>
            <IconButton
              label="Next photo"
              icon={ChevronRight}
              tone="card"
              isRepeatable
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </AppModal>
  );
}
