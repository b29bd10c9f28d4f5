import type { ReactElement } from 'react';
import Plus from 'lucide-react-native/icons/plus';

import { PlacePicker, placeRow } from '@/components/collection/PlacePicker';
import type { PlaceRow } from '@/components/collection/PlacePicker';
import { TEXT_LIMITS } from '@/constants/limits';
import { placeKey } from '@/utils/collection/places';
import type { Place } from '@/utils/collection/places';
import { countOf } from '@/utils/text/wording';

interface MovePickerProps {
  count: number;
  onPick: (place: string) => void;
  onClose: () => void;
}

/** Chooses where specimens go: a place in use, or a new one. */
export function MovePicker({ count, onPick, onClose }: MovePickerProps): ReactElement {
  const handlePick = (place: string): void => {
    onClose();
    onPick(place);
  };
  const rowsFor = (places: Place[], typed: string): PlaceRow[] => {
    const rows = places.filter(({ key }) => key).map((place) => placeRow(place, handlePick));
    const typedKey = placeKey(typed);
    const isNew = typed !== '' && !places.some(({ key }) => key === typedKey);
    if (!isNew || typed.length > TEXT_LIMITS.storagePlace) return rows;
    const created = {
      title: typed,
      detail: 'New place',
      icon: Plus,
      onPress: () => handlePick(typed),
    };
    // "Drawer 1" is meant as typed, even beside a Drawer 12. "Dra" is a search.
    return /\d$/.test(typed) ? [created, ...rows] : [...rows, created];
  };
  return (
    <PlacePicker
      title={`Move ${countOf(count, 'specimen')} to`}
      searchLabel="Search or name a place"
      advice={`Type the name of a new place, in up to ${TEXT_LIMITS.storagePlace} characters.`}
      rowsFor={rowsFor}
      onClose={onClose}
    />
  );
}
