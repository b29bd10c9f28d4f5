import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';

import { usePhotoUri } from '@/hooks/usePhotoUri';

const FILL = { width: '100%', height: '100%' } as const;

interface StoredPhotoProps extends Pick<
  ImageProps,
  'contentFit' | 'alt' | 'allowDownscaling' | 'onLoad'
> {
  path: string;
  /** Shown when the file is missing or unreadable. */
  fallback: ReactNode;
}

/** A stored photo, filling its parent. */
export function StoredPhoto({
  path,
  fallback,
  contentFit = 'cover',
  alt = '',
  // Zooming needs every pixel.
  allowDownscaling = contentFit === 'cover',
  onLoad,
}: StoredPhotoProps): ReactElement {
  const uri = usePhotoUri(path);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) return <>{fallback}</>;
  return (
    <Image
      source={uri ? { uri } : undefined}
      recyclingKey={path}
      accessibilityLabel={alt}
      contentFit={contentFit}
      // A disk cache would keep a copy of a photo that the user has deleted.
      cachePolicy="memory"
      allowDownscaling={allowDownscaling}
      onLoad={onLoad}
      draggable={false}
      onError={() => setFailedUri(uri ?? null)}
      style={FILL}
    />
  );
}
