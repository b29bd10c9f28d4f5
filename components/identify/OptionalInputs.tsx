import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { PALETTE } from '@/constants/tokens';
import { useAppSelector } from '@/hooks/storeHooks';
import { observationFacts, summarizeFacts } from '@/utils/readings/formatReading';
import { isMatched } from '@/utils/readings/inputs';
import { dotted } from '@/utils/text/wording';

import { MoreTests } from './MoreTests';
import { ObservationChips } from './ObservationChips';

export function OptionalInputs(): ReactElement {
  const [openedBy, setOpenedBy] = useState<'user' | 'nextTest' | null>(null);
  const isWanted = useAppSelector(
    ({ identify: { wanted } }) => wanted !== null && !isMatched(wanted),
  );
  const summary = useAppSelector(({ identify }) =>
    dotted([
      summarizeFacts(observationFacts(identify)),
      identify.label.trim(),
      identify.note.trim() && 'With a note',
    ]),
  );
  if (isWanted && !openedBy) setOpenedBy('nextTest');
  const Chevron = openedBy ? ChevronUp : ChevronDown;

  return (
    <View className="-mt-1.5">
      <ObservationChips test="color" />
      <View className="flex-row flex-wrap items-center justify-between">
        <ObservationChips test="opticCharacter" />
        <Tappable
          role="button"
          aria-label="More tests"
          aria-expanded={openedBy !== null}
          onPress={() => setOpenedBy(openedBy ? null : 'user')}
          className="min-h-11 flex-row items-center gap-0.5 active:opacity-70"
        >
          <AppText weight="strong" tone="bronze">
            More tests
          </AppText>
          <Chevron size={18} color={PALETTE.bronze} />
        </Tappable>
      </View>
      {openedBy && <MoreTests revealsItself={openedBy === 'user'} />}
      {!openedBy && summary !== '' && (
        <AppText size="meta" weight="semi">
          {summary}
        </AppText>
      )}
    </View>
  );
}
