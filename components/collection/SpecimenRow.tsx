import type { ReactElement } from 'react';
import Unlink from 'lucide-react-native/icons/unlink';

import { SpecimenPicture } from '@/components/collection/SpecimenPicture';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { useDecimal } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';
import { specimenTitle } from '@/utils/collection/identity';
import { specimenCaption } from '@/utils/collection/specimenFacts';

interface SpecimenRowProps {
  specimen: Specimen;
  onPress: () => void;
  /** Makes this the row of a linked specimen. */
  onUnlink?: () => void;
}

export function SpecimenRow({ specimen, onPress, onUnlink }: SpecimenRowProps): ReactElement {
  const caption = specimenCaption(specimen, useDecimal());
  return (
    <ListRow
      title={specimenTitle(specimen)}
      detail={
        onUnlink ? `Linked specimen · ${caption}` : `${caption} · ${STATUS_LABELS[specimen.status]}`
      }
      picture={<SpecimenPicture specimen={specimen} className="h-11 w-11 rounded-control" />}
      control={
        onUnlink && (
          <IconButton label="Unlink specimen" icon={Unlink} tone="quiet" onPress={onUnlink} />
        )
      }
      onPress={onPress}
    />
  );
}
