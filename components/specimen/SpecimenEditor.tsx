import { useState } from 'react';
import type { ReactElement } from 'react';
import { router } from 'expo-router';

import { DeleteSpecimenButton } from '@/components/specimen/DeleteSpecimenButton';
import { DraftTextField } from '@/components/specimen/DraftField';
import { IdentityFields } from '@/components/specimen/IdentityFields';
import { LeaveGuard } from '@/components/specimen/LeaveGuard';
import { MeasurementFields } from '@/components/specimen/MeasurementFields';
import { PhotoEditor } from '@/components/specimen/PhotoEditor';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BlockedSaveContext, useDraftField, useEditDraft } from '@/hooks/draftHooks';
import { goBack, specimenHref } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/storeHooks';
import { useOncePerVisit } from '@/hooks/useOncePerVisit';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { saveDraft } from '@/store/actions/specimenActions';
import { selectCheckedDraft, selectSpecimen } from '@/store/selectors';
import type { CheckedKey } from '@/utils/collection/specimenRules';
import { DIMENSION_KEYS } from '@/utils/collection/measures';
import { hasChanges } from '@/utils/collection/specimenForm';

const TOP_TO_BOTTOM: CheckedKey[] = [
  'name',
  'status',
  'carat',
  ...DIMENSION_KEYS,
  'catalogNumber',
  'storagePlace',
  'originNotes',
  'notes',
];

export function SpecimenEditor({ id }: { id: string }): ReactElement {
  const store = useAppStore();
  const edit = useEditDraft();
  const once = useOncePerVisit();
  const intake = usePhotoIntake();
  const isAuthentic = useDraftField('authenticityConfirmed');
  const [blocked, setBlocked] = useState<{ first: CheckedKey } | null>(null);
  const [{ isNew, isResumed }] = useState(() => ({
    isNew: !selectSpecimen(store.getState(), id),
    isResumed: hasChanges(store.getState().draft),
  }));

  const handleSave = (): void => {
    const state = store.getState();
    const first = TOP_TO_BOTTOM.find((key) => selectCheckedDraft(state)?.problems[key]);
    if (first) return setBlocked({ first });
    once(async () => {
      await store.dispatch(saveDraft());
      // A stone added from Results is done with, so Back from its page leads to the next one.
      if (state.draft?.session) {
        router.dismissAll();
        router.push(specimenHref(id));
      } else router.dismissTo(specimenHref(id));
    });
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
        <Card title="Catalog">
          <DraftTextField
            name="catalogNumber"
            label="Catalog number"
            placeholder="Next in sequence"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DraftTextField name="storagePlace" label="Kept in" placeholder="Box, tray or safe" />
          <DraftTextField
            name="originNotes"
            label="Origin notes"
            placeholder="Locality, seller, date"
            multiline
          />
          <DraftTextField
            name="notes"
            label="Notes"
            placeholder="Cut, inclusions, treatment"
            multiline
          />
          <SwitchRow
            label="Authenticity confirmed"
            hint="By you or by a lab. Readings alone do not confirm it."
            value={isAuthentic}
            onChange={(authenticityConfirmed) => edit({ authenticityConfirmed })}
          />
        </Card>
      </BlockedSaveContext>
      <LeaveGuard id={id} />
    </ScrollPage>
  );
}
