import type { ReactElement } from 'react';
import SearchX from 'lucide-react-native/icons/search-x';

import { MineralRow } from '@/components/reference/MineralRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PickerPage } from '@/components/ui/PickerPage';
import { searchNames } from '@/utils/reference/searchNames';
import type { MineralName } from '@/utils/reference/nameIndex';

interface MineralPickerProps {
  onPick: (item: MineralName) => void;
  onClose: () => void;
}

export function MineralPicker({ onPick, onClose }: MineralPickerProps): ReactElement {
  return (
    <PickerPage
      title="Choose a mineral"
      searchLabel="Search name or variety"
      autoFocus
      search={searchNames}
      keyOf={({ mineral, variety }) => `${mineral.id} ${variety}`}
      renderItem={(item) => <MineralRow item={item} leadsWithVariety onPress={onPick} />}
      empty={
        <EmptyState
          icon={SearchX}
          title="No such mineral"
          text="Try another spelling, or go back and type it as the specimen’s name."
        />
      }
      onClose={onClose}
    />
  );
}
