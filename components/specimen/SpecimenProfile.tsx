import type { ReactElement } from 'react';
import { View } from 'react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { StatusBadge } from '@/components/collection/StatusBadge';
import { PhotoPager } from '@/components/specimen/PhotoPager';
import { Badge } from '@/components/ui/Badge';
import { FactGrid } from '@/components/ui/FactGrid';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { KindBadge } from '@/components/ui/KindBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TextCard } from '@/components/ui/TextCard';
import { MINERALS_BY_ID } from '@/constants/library';
import { openMineral } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/storeHooks';
import type { Session } from '@/types/session';
import type { Specimen } from '@/types/specimen';
import { identityTitle } from '@/utils/collection/identity';
import { formatWeight, otherWeightUnit } from '@/utils/collection/measures';
import { drawingOf } from '@/utils/collection/specimenDrawing';
import { acquisitionFacts, catalogFacts, measurementFacts } from '@/utils/collection/specimenFacts';
import { manMadeKind } from '@/utils/library/titles';
import { missFinder } from '@/utils/matching/fit';
import { readingFacts } from '@/utils/readings/formatReading';
import { inputWords } from '@/utils/readings/inputs';
import { latestReadings, latestTakenFirst } from '@/utils/sessions/latestReadings';
import { formatDay } from '@/utils/text/dates';
import { listOf } from '@/utils/text/wording';

interface SpecimenProfileProps {
  specimen: Specimen;
  /** Its linked sessions, newest first. */
  sessions: readonly Session[];
}

export function SpecimenProfile({ specimen, sessions }: SpecimenProfileProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const { mineralId, carat, weightUnit } = specimen;
  const readings = latestReadings(sessions);
  const mineral = MINERALS_BY_ID.get(mineralId);
  const misses = mineral && readings ? missFinder(readings)(mineral).map(inputWords) : [];
  return (
    <>
      <PhotoPager key={specimen.photos.join()} specimen={specimen} />
      <View className="flex-row flex-wrap gap-2">
        <StatusBadge status={specimen.status} />
        {specimen.authenticityConfirmed ? (
          <Badge look="solid" icon={ShieldCheck} label="Authenticity confirmed" />
        ) : (
          <Badge look="neutral" label="Authenticity not confirmed" />
        )}
      </View>
      {mineralId && (
        <ListRow
          title={identityTitle(specimen) ?? mineralId}
          detail="Open in the reference"
          badge={mineral && <KindBadge kind={manMadeKind(mineral)} />}
          picture={<GemDrawing {...drawingOf(specimen)} size={40} />}
          onPress={() => openMineral(mineralId)}
        />
      )}
      {misses.length > 0 && (
        <Notice
          look="info"
          text={`${specimen.mineralName} does not fit the latest ${listOf(misses)}.`}
        />
      )}
      <FactGrid
        title="Measurements"
        pill={
          carat === null ? null : formatWeight(carat, otherWeightUnit(weightUnit), settings.decimal)
        }
        facts={measurementFacts(specimen, settings)}
      />
      {readings && (
        <FactGrid
          title="Latest readings"
          pill={formatDay(latestTakenFirst(sessions)[0].createdAt)}
          facts={readingFacts(readings, settings.decimal)}
        />
      )}
      <FactGrid title="Catalog" facts={catalogFacts(specimen)} />
      <FactGrid title="Acquisition" facts={acquisitionFacts(specimen)} />
      <TextCard title="Origin notes" text={specimen.originNotes} />
      <TextCard title="Notes" text={specimen.notes} />
    </>
  );
}
