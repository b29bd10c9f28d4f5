import type { ReactElement } from 'react';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { PickerPage } from '@/components/ui/PickerPage';
import { useAppSelector } from '@/hooks/storeHooks';
import { findPlaces, placesOf } from '@/utils/collection/places';
import type { Place } from '@/utils/collection/places';
import { countOf } from '@/utils/text/wording';

export interface PlaceRow {
  title: string;
  detail: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface PlacePickerProps {
  title: string;
  searchLabel: string;
  /** What to do when no row shows. */
  advice: string;
  /** Arranges the rows, given the places in use that fit the typed text. */
  rowsFor: (places: Place[], typed: string) => PlaceRow[];
  onClose: () => void;
}

export const NO_PLACE = 'No place yet';

export function placeRow({ name, count }: Place, onPick: (name: string) => void): PlaceRow {
  return {
    title: name || NO_PLACE,
    detail: countOf(count, 'specimen'),
    icon: Archive,
    onPress: () => onPick(name),
  };
}

export function PlacePicker({ advice, rowsFor, ...page }: PlacePickerProps): ReactElement {
  const places = placesOf(useAppSelector((state) => state.specimens.list));
  return (
    <PickerPage
      {...page}
      search={(query) => rowsFor(findPlaces(places, query), query.trim())}
      keyOf={({ title, detail }) => `${title}\n${detail}`}
      renderItem={({ icon, ...row }) => <ListRow {...row} picture={<IconWell icon={icon} />} />}
      empty={<EmptyState icon={Archive} title="No place to show" text={advice} />}
    />
  );
}
