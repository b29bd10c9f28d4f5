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

function say(text: string, ...actions: MessageAction[]): Message {
  return { look: 'bad', text, actions };
}

/** The most pressing thing that is wrong with the storage now, if anything is. */
export function useStorageMessage(): Message | null {
  const dispatch = useAppDispatch();
  const { hasWriteFailed, unread, needsRestart, newer } = useAppSelector((state) => state.storage);
  const retry = { label: 'Retry', onPress: () => void dispatch(retryStorage()) };

  if (hasWriteFailed) {
    return say(
      needsRestart
        ? 'Your latest changes are not saved. Export them from Settings, then close and reopen the app.'
        : 'Your latest changes are not saved – check free storage',
      retry,
    );
  }
  if (unread > 0) return say(needsRestart ? `${UNREAD} Close and reopen the app.` : UNREAD, retry);
  return newer > 0
    ? say(
        'Some data was saved by a newer Loupebook and is left untouched. Update the app to see it.',
      )
    : null;
}

/** What the storage has lost or damaged, until the user deals with it or dismisses it. */
export function useLossMessage(): Message | null {
  const dispatch = useAppDispatch();
  const share = { label: 'Share', onPress: useShareSetAside() };
  const recover = { label: 'Recover', onPress: useRecover() };
  const { missing, strayPhotos, lossMark, unread, newer } = useAppSelector(
    (state) => state.storage,
  );
  const isDamageNew = useAppSelector((state) => state.backup.isDamageNew);
  const dismissedLoss = useAppSelector((state) => state.backup.dismissedLoss);
  const dismiss = (changes: Partial<Backup>): MessageAction => ({
    label: 'Dismiss',
    onPress: () => void dispatch(backupChanged(changes)),
  });

  // What is out of sight is not known to be lost.
  if (lossMark !== null && lossMark !== dismissedLoss && unread + newer === 0) {
    const hide = dismiss({ dismissedLoss: lossMark });
    return missing > 0
      ? say(
          `The phone’s storage has lost ${countOf(missing, 'specimen')}. Loupebook kept a safety copy, and any photos.`,
          recover,
          hide,
        )
      : say(
          `The collection is empty, but ${countOf(strayPhotos, 'photo')} remained, so the phone’s storage may have lost it. Restoring an export puts its photos back in place.`,
          { label: 'Go to Settings', onPress: () => router.navigate('/settings') },
          hide,
        );
  }
  if (!isDamageNew) return null;
  return say(
    'Some saved data was damaged and has been set aside. Every record that could still be read was kept.',
    share,
    dismiss({ isDamageNew: false }),
  );
}
