import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import { retryStorage, shareSetAside } from '@/store/actions/storageActions';
import { storageReported } from '@/store/slices/storageSlice';
import type { Message } from '@/types/message';

export function useShareSetAside(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return () => {
    dispatch(shareSetAside()).catch(() =>
      showToast({ message: 'Sharing failed – check free storage' }),
    );
  };
}

/** The most pressing thing that is wrong with the stored data, if anything is. */
export function useStorageMessage(): Message | null {
  const dispatch = useAppDispatch();
  const share = useShareSetAside();
  const { hasWriteFailed, unread, newer, isDamageNew } = useAppSelector((state) => state.storage);
  const retry = [{ label: 'Retry', onPress: () => void dispatch(retryStorage()) }];

  if (hasWriteFailed) {
    return {
      look: 'bad',
      text: 'Your latest changes are not saved – check free storage',
      actions: retry,
    };
  }
  if (unread > 0) {
    return {
      look: 'bad',
      text: 'Some saved data could not be read. It is left untouched, and is not shown or exported.',
      actions: retry,
    };
  }
  if (isDamageNew) {
    const dismiss = (): void => void dispatch(storageReported({ isDamageNew: false }));
    return {
      look: 'bad',
      text: 'Some saved data was damaged and has been set aside. You can share it now, or later from Settings.',
      actions: [
        { label: 'Share', onPress: share },
        { label: 'Dismiss', onPress: dismiss },
      ],
    };
  }
  if (newer > 0) {
    return {
      look: 'bad',
      text: 'Some data was saved by a newer Loupebook and is left untouched. Update the app to see it.',
    };
  }
  return null;
}
