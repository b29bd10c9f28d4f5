import { useEffect } from 'react';

import { useAppStore } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import { saveRun } from '@/store/actions/runActions';
import { selectRun, selectSession } from '@/store/selectors';

/** Leaving Results unsaved asks nothing. A toast offers to save the run that was left. */
export function useSaveOffer(runId: string): void {
  const store = useAppStore();
  const showToast = useToast();

  useEffect(() => {
    // An offer for the last stone would read as one for this stone.
    showToast(null);
    return () => {
      const state = store.getState();
      if (!selectRun(state, runId) || selectSession(state, runId)) return;
      const save = async (): Promise<void> => {
        if (await store.dispatch(saveRun(runId)))
          showToast({ message: 'Session added to History' });
      };
      showToast({ message: 'Not added to History', action: { label: 'Save', onPress: save } });
    };
  }, [runId, showToast, store]);
}
