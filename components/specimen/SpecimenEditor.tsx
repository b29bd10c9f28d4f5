import { useState } from 'react';
import type { ReactElement } from 'react';
import { router } from 'expo-router';

import { CatalogFields } from '@/components/specimen/CatalogFields';
import { DeleteSpecimenButton } from '@/components/specimen/DeleteSpecimenButton';
import { DetailFields } from '@/components/specimen/DetailFields';
import { IdentityFields } from '@/components/specimen/IdentityFields';
import { LeaveGuard } from '@/components/specimen/LeaveGuard';
import { MeasurementFields } from '@/components/specimen/MeasurementFields';
import { PhotoEditor } from '@/components/specimen/PhotoEditor';
import { Button } from '@/components/ui/Button';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { BlockedSaveContext } from '@/hooks/draftHooks';
import { goBack, specimenHref } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/storeHooks';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { saveDraft } from '@/store/actions/specimenActions';
import { selectCheckedDraft, selectSpecimen } from '@/store/selectors';
import { hasChanges } from '@/utils/collection/specimenForm';
import { CHECKED_KEYS } from '@/utils/collection/specimenRules';
import type { CheckedKey } from '@/utils/collection/specimenRules';

export function SpecimenEditor({ id }: { id: string }): ReactElement {
  const store = useAppStore();
  const intake = usePhotoIntake();
  const [blocked, setBlocked] = useState<{ first: CheckedKey } | null>(null);
  const [{ isNew, isResumed }] = useState(() => ({
    isNew: !selectSpecimen(store.getState(), id),
    isResumed: hasChanges(store.getState().draft),
  }));

  const handleSave = async (): Promise<void> => {
    const state = store.getState();
    const first = CHECKED_KEYS.find((key) => selectCheckedDraft(state)?.problems[key]);
    if (first) return setBlocked({ first });
    await store.dispatch(saveDraft());
    // A stone added from Results is done with, so Back from its page leads to the next one.
    if (state.draft?.session) {
      router.dismissAll();
      router.push(specimenHref(id));
    } else router.dismissTo(specimenHref(id));
  };

  return (
    <ScrollPage
      title={isNew ? 'New specimen' : 'Edit specimen'}
      subtitle={
        isResumed ? 'These changes were left unsaved. Save them, or go back to discard them.' : null
      }
      onBack={goBack}
      actions={!isNew && <DeleteSpecimenButton id={id} />}
      footer={
        <Button
          label="Save"
          isDisabled={intake.progress !== null}
          onPress={handleSave}
          className="grow"
        />
      }
    >
      <BlockedSaveContext value={blocked}>
        <PhotoEditor intake={intake} />
        <IdentityFields />
        <MeasurementFields />
        <CatalogFields />
        <DetailFields />
      </BlockedSaveContext>
      <LeaveGuard id={id} isPreparingPhoto={intake.progress !== null} />
    </ScrollPage>
  );
}
