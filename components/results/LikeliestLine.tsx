import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { PALETTE } from '@/constants/tokens';
import { useDecimal } from '@/hooks/storeHooks';
import { useReveal } from '@/hooks/useReveal';
import type { Run } from '@/types/session';
import { whyNotFirst } from '@/utils/sessions/verdict';

interface LikeliestLineProps {
  run: Run;
  row: RefObject<View | null>;
}

/** Says why the likeliest material is not the first row, and leads to its row. */
export function LikeliestLine({ run, row }: LikeliestLineProps): ReactElement | null {
  const { reveal } = useReveal();
  const reason = whyNotFirst(run, useDecimal());
  if (!reason) return null;
  return (
    <Tappable
      role="button"
      accessibilityHint="Scrolls to its row"
      onPress={() => reveal(row.current)}
      className="-mb-2 min-h-11 flex-row items-center gap-2 py-1 active:opacity-70"
    >
      <AppText size="meta" weight="semi" tone="champagne" className="flex-1">
        {reason}
      </AppText>
      <ChevronDown size={18} color={PALETTE.champagne} />
    </Tappable>
  );
}
