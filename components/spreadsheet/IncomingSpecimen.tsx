import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpecimenPicture } from '@/components/collection/SpecimenPicture';
import { AppText } from '@/components/ui/AppText';
import { useAppSelector } from '@/hooks/storeHooks';
import type { Specimen } from '@/types/specimen';
import { associatesLine, identityTitle, specimenTitle } from '@/utils/collection/identity';
import { formatSize } from '@/utils/collection/measures';
import { formatDate } from '@/utils/collection/readDate';
import { specimenCaption } from '@/utils/collection/specimenFacts';
import { dotted } from '@/utils/text/wording';

/** A specimen as the import would add it. */
export function IncomingSpecimen({ specimen }: { specimen: Specimen }): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const { originNotes, storagePlace, acquiredOn, source, price, notes } = specimen;
  const [title, identity] = [specimenTitle(specimen), identityTitle(specimen)];
  const facts = [
    [identity !== title && identity, associatesLine(specimen)].filter(Boolean).join(' '),
    dotted([formatSize(specimen, settings), specimenCaption(specimen, settings.decimal)]),
  ];
  const details = [
    dotted([originNotes, storagePlace, formatDate(acquiredOn), source, price]),
    dotted(notes.slice(0, 300).split('\n')),
  ];
  return (
    <View accessible className="flex-row gap-3 border-t border-line pt-3">
      <SpecimenPicture specimen={specimen} className="h-16 w-16 rounded-control" />
      <View className="flex-1 gap-0.5">
        <AppText weight="strong" numberOfLines={2}>
          {title}
        </AppText>
        {[...facts, ...details].map((line, at) =>
          line ? (
            <AppText
              key={at}
              size="meta"
              tone={at < facts.length ? 'ink' : 'quiet'}
              numberOfLines={2}
            >
              {line}
            </AppText>
          ) : null,
        )}
      </View>
    </View>
  );
}
