import { useRef } from 'react';
import type { ReactElement } from 'react';
import type { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ColorChips } from '@/components/ui/ColorChips';
import { OPTIC_CHARACTERS } from '@/constants/vocabulary';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useReveal } from '@/hooks/useReveal';
import { useWantedInput } from '@/hooks/useWantedInput';
import { identifyEdited } from '@/store/slices/identifySlice';

export function OptionalInputs(): ReactElement {
  const dispatch = useAppDispatch();
  const optic = useAppSelector((state) => state.identify.opticCharacter);
  const color = useAppSelector((state) => state.identify.color);
  const { reveal } = useReveal();
  const opticChips = useRef<View>(null);
  const colorChips = useRef<View>(null);
  useWantedInput('opticCharacter', () => reveal(opticChips.current));
  useWantedInput('color', () => reveal(colorChips.current));

  return (
    <>
      <ChipGroup
        ref={opticChips}
        title="Optic character"
        options={OPTIC_CHARACTERS}
        selected={[optic]}
        onPress={(next) =>
          dispatch(identifyEdited({ opticCharacter: next === optic ? null : next }))
        }
      />
      <ColorChips
        ref={colorChips}
        selected={[color]}
        onPress={(next) => dispatch(identifyEdited({ color: next === color ? null : next }))}
      />
    </>
  );
}
