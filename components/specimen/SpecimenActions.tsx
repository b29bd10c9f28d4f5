import type { ReactElement } from 'react';
import Pencil from 'lucide-react-native/icons/pencil';

import { Button } from '@/components/ui/Button';
import { openIdentify, openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/storeHooks';
import { identifySpecimen } from '@/store/actions/identifyActions';
import { editSpecimen } from '@/store/actions/specimenActions';
import type { Specimen } from '@/types/specimen';

export function SpecimenActions({ specimen }: { specimen: Specimen }): ReactElement {
  const dispatch = useAppDispatch();
  const handleEdit = (): void => {
    dispatch(editSpecimen(specimen));
    openSpecimenForm();
  };
  const handleIdentify = (): void => {
    dispatch(identifySpecimen(specimen.id));
    openIdentify();
  };
  return (
    <>
      <Button kind="plain" icon={Pencil} label="Edit" onPress={handleEdit} className="grow" />
      <Button label="Identify this specimen" onPress={handleIdentify} className="grow" />
    </>
  );
}
