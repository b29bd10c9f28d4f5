import { useEffect } from 'react';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';

import { FONT_FAMILIES } from '@/constants/tokens';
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
  const [hasFonts, fontError] = useFonts({
    [FONT_FAMILIES.regular]: Manrope_500Medium,
    [FONT_FAMILIES.semi]: Manrope_600SemiBold,
    [FONT_FAMILIES.strong]: Manrope_700Bold,
  });
  const isReady = useAppSelector((state) => state.storage.isOpen) && (hasFonts || !!fontError);

  useEffect(() => {
    if (!isReady) return;
    hide();
    void dispatch(loadRecords());
    void dispatch(recoverDraft()).then((isUnfinished) => isUnfinished && openSpecimenForm());
  }, [dispatch, isReady]);

  return isReady;
}
