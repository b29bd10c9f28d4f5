import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Check from 'lucide-react-native/icons/check';

import { SpecimenPicture } from '@/components/collection/SpecimenPicture';
import { StatusBadge } from '@/components/collection/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { PALETTE } from '@/constants/tokens';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { openSpecimen } from '@/hooks/navigation';
import { useDecimal } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';
import { specimenTitle } from '@/utils/collection/identity';
import { specimenCaption } from '@/utils/collection/specimenFacts';

interface SpecimenCardProps {
  specimen: Specimen;
  /** Undefined unless the user is selecting. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
}

const TICK = <Check size={16} strokeWidth={3} color={PALETTE.forest} />;

export const SpecimenCard = memo(function SpecimenCard({
  specimen,
  isSelected,
  onToggle,
}: SpecimenCardProps): ReactElement {
  const { id, status, storagePlace } = specimen;
  const title = specimenTitle(specimen);
  const caption = specimenCaption(specimen, useDecimal());
  const isSelecting = isSelected !== undefined;
  return (
    <Tappable
      role="button"
      aria-label={[title, caption, storagePlace, STATUS_LABELS[status]].filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => (isSelecting ? onToggle(id) : openSpecimen(id))}
      onLongPress={() => onToggle(id)}
      className={`grow overflow-hidden rounded-card border active:opacity-70 ${isSelected ? 'border-bronze bg-cream' : 'border-line bg-card'}`}
    >
      <SpecimenPicture specimen={specimen} className="aspect-[7/5] w-full" />
      {/* The status stands first and is read last. */}
      <View className="-mt-2.5 grow flex-col-reverse justify-end gap-1 px-3 pb-2.5">
        <View>
          <AppText weight="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText size="meta" tone="quiet" numberOfLines={2}>
            {caption}
          </AppText>
          {storagePlace !== '' && (
            <AppText size="meta" weight="semi" tone="bronze" numberOfLines={2}>
              {storagePlace}
            </AppText>
          )}
        </View>
        <StatusBadge status={status} />
      </View>
      {isSelecting && (
        <View
          className={`absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full border ${isSelected ? 'border-bronze bg-champagne' : 'border-edge bg-card'}`}
        >
          {isSelected && TICK}
        </View>
      )}
    </Tappable>
  );
});
