import { useEffect } from 'react';
import { hide } from 'expo-splash-screen';

import { useFontsSettled } from '@/hooks/fonts';
import { openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { recoverDraft } from '@/store/actions/photoActions';
import { loadRecords } from '@/store/actions/storageActions';

/**
 * True once the first screen can show, which needs only the fonts and the settings. The records
 * load behind it, and a form that the last run left unfinished opens again.
 */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  const hasFonts = useFontsSettled();
  const isReady = useAppSelector((state) => state.storage.isOpen) && hasFonts;

  useEffect(() => {
    if (!isReady) return;
    hide();
    void dispatch(loadRecords());
    void dispatch(recoverDraft()).then((isUnfinished) => isUnfinished && openSpecimenForm());
  }, [dispatch, isReady]);

  return isReady;
}
