import { use } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { FLOATING_SHADOW } from '@/constants/tokens';
import { ShownToastContext } from '@/hooks/useToast';

/** The current toast, if any. Champagne stands out from both the white and the green cards. */
export function Toast(): ReactElement {
  const toast = use(ShownToastContext);
  return (
    <View role="status" className="items-center px-5">
      {toast && (
        <View
          className="mb-2.5 min-h-12 w-full max-w-[400px] flex-row items-center rounded-control border border-bronze bg-champagne pl-4"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <AppText weight="semi" tone="forest" className="flex-1 py-2 pr-2">
            {toast.message}
          </AppText>
          {toast.action && (
            <Tappable
              role="button"
              onPress={toast.action.onPress}
              className="min-h-12 justify-center self-stretch border-l border-bronze/40 px-5 active:opacity-60"
            >
              <AppText weight="strong" tone="forest">
                {toast.action.label}
              </AppText>
            </Tappable>
          )}
        </View>
      )}
    </View>
  );
}
