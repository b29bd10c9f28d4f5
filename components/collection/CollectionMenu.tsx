import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { ActionMenu } from '@/components/collection/ActionMenu';
import { MovePicker } from '@/components/collection/MovePicker';
import type { CollectionActions } from '@/components/collection/useCollectionActions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';
import { countOf } from '@/utils/text/wording';

interface CollectionMenuProps {
  shown: readonly Specimen[];
  actions: CollectionActions;
  onSelect: () => void;
  onMove: (specimens: readonly Specimen[], place: string) => void;
}

/** Beside the title: Select, and what can be done with the specimens that are shown. */
export function CollectionMenu({
  shown,
  actions,
  onSelect,
  onMove,
}: CollectionMenuProps): ReactElement {
  const [open, setOpen] = useState<'menu' | 'move' | null>(null);
  const isNarrowed = useAppSelector((state) => shown.length < state.specimens.list.length);
  const handleClose = (): void => setOpen(null);
  const move = { label: 'Move to another place', icon: Archive, onPress: () => setOpen('move') };
  return (
    <View className="-mr-3 flex-row">
      <Button kind="link" label="Select" onPress={onSelect} />
      <IconButton label="More actions" icon={Ellipsis} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionMenu
          title={`${countOf(shown.length, 'specimen')}${isNarrowed ? ' shown' : ''}`}
          groups={[
            shown.length > 0 ? [...(isNarrowed ? [move] : []), ...actions.outputsOf(shown)] : [],
            actions.imports,
          ]}
          onClose={handleClose}
        />
      )}
      {open === 'move' && (
        <MovePicker
          count={shown.length}
          onPick={(place) => onMove(shown, place)}
          onClose={handleClose}
        />
      )}
    </View>
  );
}
