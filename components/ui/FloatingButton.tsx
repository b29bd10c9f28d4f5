import type { ReactElement } from 'react';
import Plus from 'lucide-react-native/icons/plus';

import { PALETTE, FLOATING_SHADOW } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import type { MessageAction } from '@/types/message';

import { Tappable } from './Tappable';

export function FloatingButton({ label, onPress }: MessageAction): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-5 h-14 w-14 items-center justify-center rounded-full bg-forest active:opacity-80"
      style={{ bottom: useBottomClearance() + 16, boxShadow: FLOATING_SHADOW }}
    >
      <Plus size={26} color={PALETTE.champagne} />
    </Tappable>
  );
}
