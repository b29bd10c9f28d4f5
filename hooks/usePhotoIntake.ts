import { useState } from 'react';

import { MAX_PHOTOS } from '@/constants/photos';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { addPhotos } from '@/store/actions/photoActions';
import type { PhotoReport } from '@/store/actions/photoActions';
import type { Message } from '@/types/message';
import type { Progress } from '@/types/progress';
import type { PhotoOrigin } from '@/types/services';
import { countOf } from '@/utils/text/wording';

export interface PhotoIntake {
  progress: Progress | null;
  message: Message | null;
  add: (origin: PhotoOrigin) => Promise<void>;
}

function describe({ notImages, notSaved, overLimit }: PhotoReport): Message | null {
  const text = [
    notImages && `${countOf(notImages, 'file')} could not be read as an image.`,
    notSaved && `${countOf(notSaved, 'photo')} could not be saved – check free storage.`,
    overLimit && `A specimen holds ${MAX_PHOTOS} photos, so only the first that fit were added.`,
  ]
    .filter(Boolean)
    .join(' ');
  return text ? { look: 'bad', text } : null;
}

/** Adds photos to the open form, and tells how that went. */
export function usePhotoIntake(): PhotoIntake {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [message, setMessage] = useState<Message | null>(null);

  const denial = (origin: PhotoOrigin): Message => ({
    look: 'bad',
    text: `${origin === 'camera' ? 'Camera' : 'Photo'} access is denied. Allow it in settings, or carry on without photos.`,
    actions: [{ label: 'Open settings', onPress: () => void services.openSystemSettings() }],
  });

  const add = async (origin: PhotoOrigin): Promise<void> => {
    setMessage(null);
    try {
      const report = await dispatch(addPhotos(origin, setProgress));
      setMessage(report === 'denied' ? denial(origin) : describe(report));
    } catch {
      setMessage({ look: 'bad', text: `The ${origin} gave no image that can be read. Try again.` });
    }
    setProgress(null);
  };

  return { progress, message, add };
}
