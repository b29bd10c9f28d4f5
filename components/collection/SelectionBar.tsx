import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';

import { ActionMenu } from '@/components/collection/ActionMenu';
import { MovePicker } from '@/components/collection/MovePicker';
import type { CollectionActions } from '@/components/collection/useCollectionActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { STATUS_LABELS } from '@/constants/vocabulary';
import type { BulkEdit } from '@/hooks/useBulkEdit';
import type { Selection } from '@/hooks/useSelection';
import type { Specimen, SpecimenStatus } from '@/types/specimen';
import { countOf } from '@/utils/text/wording';

interface SelectionBarProps {
  shown: readonly Specimen[];
  selection: Selection;
  edit: BulkEdit;
  actions: CollectionActions;
}

const STATUS_ICONS = {
  unknown: CircleQuestionMark,
  needs_testing: ScanSearch,
  identified: CircleCheck,
};

export function SelectionBar({ shown, selection, edit, actions }: SelectionBarProps): ReactElement {
  const [open, setOpen] = useState<'move' | 'status' | 'delete' | 'more' | null>(null);
  const { specimens, hiddenCount, select } = selection;
  const counted = countOf(specimens.length, 'specimen');
  const isEmpty = specimens.length === 0;
  const hasAll = !isEmpty && specimens.length - hiddenCount === shown.length;

  const handleClose = (): void => setOpen(null);
  const handleAll = (): void =>
    select(new Set(hasAll ? [] : [...specimens, ...shown].map(({ id }) => id)));
  const statuses = (Object.keys(STATUS_ICONS) as SpecimenStatus[]).map((status) => ({
    label: STATUS_LABELS[status],
    icon: STATUS_ICONS[status],
    onPress: () => edit.setStatus(specimens, status),
  }));

  return (
    <View className="-mt-2 w-full">
      <View className="-mr-2 flex-row flex-wrap items-center">
        <AppText weight="strong" aria-live="polite" className="grow">
          {specimens.length} selected{hiddenCount > 0 && `, ${hiddenCount} not shown`}
        </AppText>
        <Button kind="link" label={hasAll ? 'Select none' : 'Select all'} onPress={handleAll} />
        <Button kind="inkLink" label="Done" onPress={() => select(null)} />
      </View>
      <View className="-mr-2 flex-row flex-wrap items-center gap-2">
        <Button
          label="Move"
          isDisabled={isEmpty}
          onPress={() => setOpen('move')}
          className="grow"
        />
        <Button
          kind="plain"
          label="Set status"
          isDisabled={isEmpty}
          onPress={() => setOpen('status')}
          className="grow"
        />
        <View className="flex-row">
          <IconButton
            label="Delete the selected"
            icon={Trash}
            tone="bad"
            isDisabled={isEmpty}
            onPress={() => setOpen('delete')}
          />
          <IconButton
            label="More for the selected"
            icon={Ellipsis}
            isDisabled={isEmpty}
            onPress={() => setOpen('more')}
          />
        </View>
      </View>

      {open === 'move' && (
        <MovePicker
          count={specimens.length}
          onPick={(place) => edit.move(specimens, place)}
          onClose={handleClose}
        />
      )}
      {open === 'status' && (
        <ActionMenu title={`Set ${counted} to`} groups={[statuses]} onClose={handleClose} />
      )}
      {open === 'more' && (
        <ActionMenu
          title={`${counted} selected`}
          groups={[actions.outputsOf(specimens)]}
          onClose={handleClose}
        />
      )}
      {open === 'delete' && (
        <Dialog
          title={`Delete ${counted}?`}
          text={`${hiddenCount > 0 ? `That includes ${hiddenCount} not shown now. ` : ''}Records and photos are deleted for good. Sessions stay in History.`}
          confirm={{ label: 'Delete', kind: 'danger', onPress: () => edit.remove(specimens) }}
          onCancel={handleClose}
        />
      )}
    </View>
  );
}
