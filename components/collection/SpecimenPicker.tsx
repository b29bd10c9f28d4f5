import type { ReactElement } from 'react';

import { CollectionEmpty } from '@/components/collection/CollectionEmpty';
import { SpecimenRow } from '@/components/collection/SpecimenRow';
import { PickerPage } from '@/components/ui/PickerPage';
import { useAppSelector } from '@/hooks/storeHooks';
import { searchSpecimens } from '@/utils/collection/searchSpecimens';

interface SpecimenPickerProps {
  onPick: (specimenId: string) => void;
  onClose: () => void;
}

export function SpecimenPicker({ onPick, onClose }: SpecimenPickerProps): ReactElement {
  const specimens = useAppSelector((state) => state.specimens.list);
  const handlePick = (id: string): void => {
    onPick(id);
    onClose();
  };
  return (
    <PickerPage
      title="Link a specimen"
      searchLabel="Search specimens"
      search={(query) => searchSpecimens(specimens, query)}
      keyOf={({ id }) => id}
      renderItem={(specimen) => (
        <SpecimenRow specimen={specimen} onPress={() => handlePick(specimen.id)} />
      )}
      empty={<CollectionEmpty tab="all" isSearching />}
      onClose={onClose}
    />
  );
}
