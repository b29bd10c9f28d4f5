import type { ReactElement } from 'react';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';

import { MineralRow } from '@/components/reference/MineralRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { PickerPage } from '@/components/ui/PickerPage';
import { shortName } from '@/types/fields';
import { searchNames } from '@/utils/reference/searchNames';
import type { MineralName } from '@/utils/reference/nameIndex';

interface MineralPickerProps {
  onPick: (item: MineralName) => void;
  /** Offers the typed text as a name, for a mineral that the library lacks. */
  onType?: (name: string) => void;
  onClose: () => void;
}

export function MineralPicker({ onPick, onType, onClose }: MineralPickerProps): ReactElement {
  const search = (query: string): (MineralName | string)[] => {
    const typed = query.trim();
    return [
      ...searchNames(query),
      ...(onType && shortName.safeParse(typed).success ? [typed] : []),
    ];
  };
  return (
    <PickerPage
      title="Choose a mineral"
      searchLabel="Search name or variety"
      autoFocus
      search={search}
      keyOf={(row) => (typeof row === 'string' ? 'typed' : `${row.mineral.id} ${row.variety}`)}
      renderItem={(row) =>
        typeof row === 'string' ? (
          <ListRow
            title={`Use ‘${row}’ as typed`}
            picture={<IconWell icon={PenLine} />}
            onPress={() => onType?.(row)}
          />
        ) : (
          <MineralRow item={row} leadsWithVariety onPress={onPick} />
        )
      }
      empty={<EmptyState icon={SearchX} title="No such mineral" text="Try another spelling." />}
      onClose={onClose}
    />
  );
}
