import { router } from 'expo-router';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import { recoverSpecimens } from '@/store/actions/restoreActions';
import { retryStorage, shareSetAside } from '@/store/actions/storageActions';
import { backupChanged } from '@/store/slices/backupSlice';
import type { Message, MessageAction } from '@/types/message';
import type { Backup } from '@/types/storage';
import { describeRestored } from '@/utils/export/restoreWording';
import { countOf } from '@/utils/text/wording';

const UNREAD =
  'Some saved data could not be read. It is left untouched, and is not shown or exported.';

export function useShareSetAside(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return () => {
    dispatch(shareSetAside()).catch(() =>
      showToast({ message: 'Sharing failed – check free storage' }),
    );
  };
}

function useRecover(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return () => {
    dispatch(recoverSpecimens()).then(
      (outcome) => outcome.isStored && showToast({ message: describeRestored(outcome) }),
      () => showToast({ message: 'Recovery failed – check free storage' }),
    );
  };
}

/** The most pressing thing that is wrong with the stored data, if anything is. */
export function useStorageMessage(): Message | null {
  const dispatch = useAppDispatch();
  const share = { label: 'Share', onPress: useShareSetAside() };
  const recover = { label: 'Recover', onPress: useRecover() };
  const storage = useAppSelector((state) => state.storage);
  const isDamageNew = useAppSelector((state) => state.backup.isDamageNew);
  const dismissedLoss = useAppSelector((state) => state.backup.dismissedLoss);

  const retry = { label: 'Retry', onPress: () => void dispatch(retryStorage()) };
  const restore = { label: 'Go to Settings', onPress: () => router.navigate('/settings') };
  const dismiss = (changes: Partial<Backup>): MessageAction => ({
    label: 'Dismiss',
    onPress: () => void dispatch(backupChanged(changes)),
  });
  const say = (text: string, ...actions: MessageAction[]): Message => ({
    look: 'bad',
    text,
    actions,
  });

  if (storage.hasWriteFailed) {
    return say(
      storage.needsRestart
        ? 'Your latest changes are not saved. Export them from Settings, then close and reopen the app.'
        : 'Your latest changes are not saved – check free storage',
      retry,
    );
  }
  if (storage.unread > 0) {
    return say(storage.needsRestart ? `${UNREAD} Close and reopen the app.` : UNREAD, retry);
  }
  if (storage.lossMark !== null && storage.lossMark !== dismissedLoss) {
    const hide = dismiss({ dismissedLoss: storage.lossMark });
    return storage.missing > 0
      ? say(
          `The phone’s storage has lost ${countOf(storage.missing, 'specimen')}. Loupebook kept a safety copy, and the photos.`,
          recover,
          hide,
        )
      : say(
          `The collection is empty, but ${countOf(storage.strayPhotos, 'photo')} remained, so the phone’s storage may have lost it. Restoring an export puts its photos back in place.`,
          restore,
          hide,
        );
  }
  if (isDamageNew) {
    return say(
      'Some saved data was damaged and has been set aside. Every record that could still be read was kept.',
      share,
      dismiss({ isDamageNew: false }),
    );
  }
  return storage.newer > 0
    ? say(
        'Some data was saved by a newer Loupebook and is left untouched. Update the app to see it.',
      )
    : null;
}
