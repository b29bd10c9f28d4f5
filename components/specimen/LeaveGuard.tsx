import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { NavigationAction } from 'expo-router/react-navigation';

import { Dialog } from '@/components/ui/Dialog';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { leaveDraft, revertDraft } from '@/store/actions/specimenActions';
import { hasChanges } from '@/utils/collection/specimenForm';

interface LeaveGuardProps {
  id: string;
  /** A photo on its way into the form is a change too. */
  isPreparingPhoto: boolean;
}

/** Holds back every way of leaving a changed form, and asks first. */
export function LeaveGuard({ id, isPreparingPhoto }: LeaveGuardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isChanged = useAppSelector(
    ({ draft }) => hasChanges(draft) || (draft !== null && isPreparingPhoto),
  );
  usePreventRemove(isChanged, ({ data }) => setHeld(data.action));
  useEffect(() => () => void dispatch(leaveDraft(id)), [dispatch, id]);

  if (!held) return null;
  const handleDiscard = (): void => {
    setHeld(null);
    dispatch(revertDraft());
    navigation.dispatch(held);
  };
  return (
    <Dialog
      title="Discard your changes?"
      text="What you changed here, new photos included, is not saved."
      confirm={{ label: 'Discard', kind: 'danger', onPress: handleDiscard }}
      cancelLabel="Keep editing"
      onCancel={() => setHeld(null)}
    />
  );
}
