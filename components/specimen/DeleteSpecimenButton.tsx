import type { ReactElement } from 'react';
import { router } from 'expo-router';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { useAppDispatch } from '@/hooks/storeHooks';
import { deleteSpecimen } from '@/store/actions/specimenActions';

export function DeleteSpecimenButton({ id }: { id: string }): ReactElement {
  const dispatch = useAppDispatch();
  const handleDelete = async (): Promise<void> => {
    await dispatch(deleteSpecimen(id));
    router.dismissAll();
  };
  return (
    <DeleteButton
      noun="specimen"
      text="The record and its photos are deleted for good. Its sessions stay in History."
      onDelete={handleDelete}
    />
  );
}
