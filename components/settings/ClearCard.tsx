import type { ReactElement } from 'react';

import { TwoTapButton } from '@/components/settings/TwoTapButton';
import { Card } from '@/components/ui/Card';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useToast } from '@/hooks/useToast';
import { clearStored } from '@/store/actions/storageActions';
import { countOf } from '@/utils/text/wording';

interface ClearCardProps {
  onCleared: () => void;
}

export function ClearCard({ onCleared }: ClearCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isCounted = useAppSelector((state) => state.sessions.isLoaded);
  const sessionCount = useAppSelector((state) => state.sessions.list.length);
  const specimenCount = useAppSelector((state) => state.specimens.list.length);
  const sessions = isCounted ? countOf(sessionCount, 'session') : 'all sessions';
  const specimens = isCounted ? countOf(specimenCount, 'specimen') : 'all specimens';

  const clear = async (scope: 'history' | 'all', done: string): Promise<void> => {
    const isCleared = await dispatch(clearStored(scope));
    onCleared();
    showToast({ message: isCleared ? done : 'Not everything could be cleared. Try again.' });
  };

  return (
    <Card title="Clear">
      <TwoTapButton
        label="Clear All History"
        warning={`Deletes ${sessions} for good. Specimens stay.`}
        onConfirm={() => clear('history', 'History cleared')}
      />
      <TwoTapButton
        label="Clear all data"
        warning={`Deletes ${sessions}, ${specimens} and all photos for good.`}
        onConfirm={() => clear('all', 'All data cleared')}
      />
    </Card>
  );
}
