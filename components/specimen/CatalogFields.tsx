import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftTextField } from '@/components/specimen/DraftField';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDraftField, useEditDraft } from '@/hooks/draftHooks';
import { useAppStore } from '@/hooks/storeHooks';
import { suggestPlaces } from '@/utils/collection/places';

function PlaceField(): ReactElement {
  const edit = useEditDraft();
  const store = useAppStore();
  // As the form opened, so that saving does not gather the places again.
  const [specimens] = useState(() => store.getState().specimens.list);
  const places = suggestPlaces(specimens, useDraftField('storagePlace'));
  return (
    <DraftTextField name="storagePlace" label="Kept in" placeholder="Box, tray or safe">
      {places.length > 0 && (
        <View role="group" aria-label="Places in use" className="-my-1 flex-row flex-wrap gap-x-1">
          {places.map((place) => (
            <Chip
              key={place}
              label={place}
              isSelected={false}
              onPress={() => edit({ storagePlace: place })}
            />
          ))}
        </View>
      )}
    </DraftTextField>
  );
}

export function CatalogFields(): ReactElement {
  const edit = useEditDraft();
  return (
    <Card title="Catalog">
      <DraftTextField
        name="catalogNumber"
        label="Catalog number"
        placeholder="Next in sequence"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PlaceField />
      <DraftTextField
        name="originNotes"
        label="Origin notes"
        placeholder="Mine, district, country"
        multiline
      />
      <DraftTextField
        name="notes"
        label="Notes"
        placeholder="Cut, inclusions, treatment"
        multiline
      />
      <SwitchRow
        label="Authenticity confirmed"
        hint="By you or by a lab. Readings alone do not confirm it."
        value={useDraftField('authenticityConfirmed')}
        onChange={(authenticityConfirmed) => edit({ authenticityConfirmed })}
      />
    </Card>
  );
}
