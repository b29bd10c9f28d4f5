import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { PinnedActions } from '@/components/ui/PinnedActions';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';

import { Tappable } from './Tappable';

/** On a tablet the sheet stops at this height. */
const MAX_HEIGHT = 720;

interface SheetProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function Handle(): ReactElement {
  return (
    <View className="-mb-0.5 w-full max-w-content items-center self-center rounded-t-sheet bg-card py-3">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

/** A bottom sheet, open while it is mounted. The modal lifts it over the tabs and takes Back. */
export function Sheet({ title, footer, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { scrollProps, onFooterLayout } = useKeyboardRoom();
  return (
    <AppModal isTransparent label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <Tappable
          role="button"
          aria-label="Close"
          onPress={onClose}
          className="flex-1 bg-night/50"
        />
        <BottomSheet
          snapPoints={[Math.min(MAX_HEIGHT, 0.92 * (height - top))]}
          topInset={top}
          enableDynamicSizing={false}
          enableOverDrag={false}
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          onClose={onClose}
        >
          <View className="w-full max-w-content flex-1 self-center bg-card">
            <SheetScrollView {...scrollProps}>
              <View className="gap-4 px-5 pb-5">
                <AppText role="heading" aria-level={2} size="heading">
                  {title}
                </AppText>
                {children}
              </View>
            </SheetScrollView>
            <PinnedActions clearance={bottom} onLayout={onFooterLayout}>
              {footer}
            </PinnedActions>
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </AppModal>
  );
}
