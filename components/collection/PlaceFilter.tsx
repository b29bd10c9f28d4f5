import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';

import { NO_PLACE, PlacePicker, placeRow } from '@/components/collection/PlacePicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { CollectionView } from '@/types/specimen';

type Filter = Pick<CollectionView, 'place'>;

/** A button beside the search box, which takes a row of its own once it names a place. */
export function PlaceFilter({
  place,
  onChange,
}: Filter & { onChange: (filter: Filter) => void }): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const handleOpen = (): void => setIsPicking(true);
  const handlePick = (name: string): void => {
    setIsPicking(false);
    onChange({ place: name });
  };
  return (
    <>
      {place === null ? (
        <Button kind="plain" label="Kept in" onPress={handleOpen} />
      ) : (
        <View className="w-full flex-row items-center rounded-control bg-champagne pl-1">
          <View className="flex-1 items-start">
            <Button
              kind="inkLink"
              icon={Archive}
              label={place ? `Kept in ${place}` : NO_PLACE}
              onPress={handleOpen}
            />
          </View>
          <IconButton
            label="Show every place"
            icon={X}
            tone="forest"
            onPress={() => onChange({ place: null })}
          />
        </View>
      )}
      {isPicking && (
        <PlacePicker
          title="Kept in"
          searchLabel="Search places"
          advice="Try other words. A place shows here once a specimen is kept in it."
          rowsFor={(places) => places.map((each) => placeRow(each, handlePick))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
