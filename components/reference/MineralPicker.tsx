import type { ReactElement } from 'react';
import { View } from 'react-native';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';

import { GuessHeading } from '@/components/reference/GuessHeading';
import { MineralRow } from '@/components/reference/MineralRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { PickerPage } from '@/components/ui/PickerPage';
import { useNameIndex } from '@/hooks/useNameIndex';
import type { MineralName } from '@/utils/reference/nameIndex';
import { pickerRows } from '@/utils/reference/pickerRows';
import type { PickerRow } from '@/utils/reference/pickerRows';

interface MineralPickerProps {
  onPick: (item: MineralName) => void;
  /** Offers the typed text as a name, for a mineral that the library lacks. */
  onType?: (name: string) => void;
  onClose: () => void;
}

const keyOf = (row: PickerRow): string =>
  'kind' in row ? row.kind : `${row.mineral.id} ${row.variety}`;

export function MineralPicker({ onPick, onType, onClose }: MineralPickerProps): ReactElement {
  useNameIndex();
  const renderRow = (row: PickerRow): ReactElement => {
    if (!('kind' in row)) return <MineralRow item={row} leadsWithVariety onPress={onPick} />;
    return row.kind === 'asTyped' ? (
      <ListRow
        title={`Use ‘${row.text}’ as typed`}
        detail="Without a reference profile"
        picture={<IconWell icon={PenLine} />}
        onPress={() => onType?.(row.text)}
      />
    ) : (
      <View className="pt-2">
        <GuessHeading query={row.text} />
      </View>
    );
  };

  return (
    <PickerPage
      title="Choose a mineral"
      searchLabel="Search name or variety"
      autoFocus
      search={(query) => pickerRows(query, onType !== undefined)}
      keyOf={keyOf}
      renderItem={renderRow}
      empty={<EmptyState icon={SearchX} title="No such mineral" text="Try another spelling." />}
      onClose={onClose}
    />
  );
}
