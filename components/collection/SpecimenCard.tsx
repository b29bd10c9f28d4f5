import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpecimenPicture } from '@/components/collection/SpecimenPicture';
import { StatusBadge } from '@/components/collection/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { CARD_FRAME } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { openSpecimen } from '@/hooks/navigation';
import { useDecimal } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';
import { specimenTitle } from '@/utils/collection/identity';
import { specimenCaption } from '@/utils/collection/specimenFacts';

export const SpecimenCard = memo(function SpecimenCard({
  specimen,
}: {
  specimen: Specimen;
}): ReactElement {
  const title = specimenTitle(specimen);
  const caption = specimenCaption(specimen, useDecimal());
  return (
    <Tappable
      role="button"
      aria-label={`${title}, ${caption}, ${STATUS_LABELS[specimen.status]}`}
      onPress={() => openSpecimen(specimen.id)}
      className={`${CARD_FRAME} grow overflow-hidden active:opacity-70`}
    >
      <SpecimenPicture specimen={specimen} className="aspect-[5/4] w-full" />
      <View className="grow gap-0.5 px-3 pb-3 pt-2.5">
        <AppText weight="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText size="meta" tone="quiet" numberOfLines={2}>
          {caption}
        </AppText>
        <View className="mt-auto pt-1.5">
          <StatusBadge status={specimen.status} />
        </View>
      </View>
    </Tappable>
  );
});
