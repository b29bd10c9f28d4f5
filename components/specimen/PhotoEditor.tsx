import type { ReactElement } from 'react';
import { View } from 'react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import { SpecimenPicture } from '@/components/collection/SpecimenPicture';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { MAX_PHOTOS } from '@/constants/photos';
import { useDraftField, useEditDraft } from '@/hooks/draftHooks';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import { BLANK_SPECIMEN } from '@/utils/collection/specimenForm';

export function PhotoEditor({ intake }: { intake: PhotoIntake }): ReactElement {
  const edit = useEditDraft();
  const photos = useDraftField('photos');
  const { progress, message, add } = intake;
  const isDisabled = photos.length >= MAX_PHOTOS || progress !== null;
  const without = (path: string): string[] => photos.filter((each) => each !== path);

  return (
    <Card title={photos.length ? `Photos (${photos.length} of ${MAX_PHOTOS})` : 'Photos'}>
      {photos.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap gap-x-2">
          {photos.map((path, index) => (
            <View key={path} className="w-[100px]">
              <SpecimenPicture
                specimen={{ ...BLANK_SPECIMEN, photos: [path] }}
                className="h-[100px] rounded-control"
              />
              <View className="flex-row flex-wrap items-center justify-between">
                {index === 0 ? (
                  <View>
                    <Badge look="accent" label="Cover" />
                  </View>
                ) : (
                  <IconButton
                    label={`Make photo ${index + 1} the cover`}
                    icon={Star}
                    tone="bronze"
                    onPress={() => edit({ photos: [path, ...without(path)] })}
                  />
                )}
                <IconButton
                  label={`Remove photo ${index + 1}`}
                  icon={Trash}
                  tone="bad"
                  size={18}
                  onPress={() => edit({ photos: without(path) })}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="plain"
          icon={Camera}
          label="Camera"
          isDisabled={isDisabled}
          onPress={() => add('camera')}
          className="grow"
        />
        <Button
          kind="plain"
          icon={Images}
          label="Gallery"
          isDisabled={isDisabled}
          onPress={() => add('gallery')}
          className="grow"
        />
      </View>
      {progress && <Spinner label={`Preparing photo ${progress.done + 1} of ${progress.total}`} />}
      {message && <Notice {...message} />}
    </Card>
  );
}
