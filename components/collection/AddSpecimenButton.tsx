import { memo } from 'react';
import type { ReactElement } from 'react';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/storeHooks';
import { startSpecimen } from '@/store/actions/specimenActions';

export const AddSpecimenButton = memo(function AddSpecimenButton(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <FloatingButton
      label="Add specimen"
      onPress={() => dispatch(startSpecimen()).then(openSpecimenForm)}
    />
  );
});
