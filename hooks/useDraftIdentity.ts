import { useState } from 'react';

import { useDraftField, useEditDraft } from '@/hooks/draftHooks';
import { useAppStore } from '@/hooks/storeHooks';
import type { GemColor } from '@/types/mineral';
import type { StoneIdentity } from '@/types/specimen';
import { changesIdentity, pickedIdentity, recolor } from '@/utils/collection/identity';
import type { MineralName } from '@/utils/reference/nameIndex';
import { synonymOf } from '@/utils/reference/readName';

interface IdentityChange {
  stone: StoneIdentity;
  /** The part that the form filled in by itself, as red for Ruby. Only that follows a later choice. */
  derived: 'color' | 'variety' | null;
  /** What the user called the mineral, as Elbaite for Tourmaline. It fills an empty name. */
  synonym?: string | null;
}

export interface DraftIdentity {
  stone: StoneIdentity;
  pick: (name: MineralName) => void;
  /** Sets a mineral that the library lacks, or with null none. */
  setMineralName: (name: string | null) => void;
  setVariety: (variety: string | null) => void;
  setColor: (color: GemColor | null) => void;
  /** A change to a confirmed specimen, which waits for the user's word. */
  pending: { stone: StoneIdentity; confirm: () => void; cancel: () => void } | null;
}

/** The open form's mineral, variety and color. */
export function useDraftIdentity(): DraftIdentity {
  const edit = useEditDraft();
  const store = useAppStore();
  const status = useDraftField('status');
  const isConfirmed = useDraftField('authenticityConfirmed');
  const stone: StoneIdentity = {
    mineralId: useDraftField('mineralId'),
    mineralName: useDraftField('mineralName'),
    variety: useDraftField('variety'),
    color: useDraftField('color'),
  };
  const [derived, setDerived] = useState<IdentityChange['derived']>(null);
  const [givenName, setGivenName] = useState('');
  const [held, setHeld] = useState<IdentityChange | null>(null);
  const chosen = derived ? { ...stone, [derived]: null } : stone;

  const apply = (change: IdentityChange): void => {
    const { mineralName } = change.stone;
    // A stone with a mineral is no longer unknown, though it may still need testing.
    const isNamed = status === 'unknown' && mineralName && mineralName !== stone.mineralName;
    edit({
      ...change.stone,
      status: isNamed ? 'identified' : status,
      authenticityConfirmed: isConfirmed && !changesIdentity(stone, change.stone),
    });
    const name = store.getState().draft?.form.name;
    if (change.synonym !== undefined && (!name || name === givenName)) {
      edit({ name: change.synonym ?? '' });
      setGivenName(change.synonym ?? '');
    }
    setDerived(change.derived);
    setHeld(null);
  };
  const request = (change: IdentityChange): void =>
    isConfirmed && changesIdentity(stone, change.stone) ? setHeld(change) : apply(change);

  return {
    stone,
    pick(picked) {
      const color = picked.color ?? chosen.color;
      request({
        stone: pickedIdentity(picked.mineral, picked.variety, color),
        derived: color ? null : 'color',
        synonym: synonymOf(picked),
      });
    },
    setMineralName: (mineralName) =>
      request({
        stone: { ...chosen, mineralId: null, mineralName, variety: null },
        derived: null,
        synonym: null,
      }),
    setVariety: (variety) => request({ stone: { ...stone, variety }, derived: null }),
    setColor: (color) =>
      request({ stone: recolor(chosen, color), derived: chosen.variety ? null : 'variety' }),
    pending: held && { stone: held.stone, confirm: () => apply(held), cancel: () => setHeld(null) },
  };
}
