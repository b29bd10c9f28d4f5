import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FacetMotif } from '@/components/ui/FacetMotif';
import { IconButton } from '@/components/ui/IconButton';
import { PinnedActions } from '@/components/ui/PinnedActions';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { Toast } from '@/components/ui/Toast';
import { METRICS } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';

export interface ScreenProps {
  onBack?: () => void;
  /** Icon buttons opposite the chevron. */
  actions?: ReactNode;
  /** Pinned under the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface FrameProps extends ScreenProps {
  floating?: ReactNode;
  /** A control stands beside the title, where the motif would be. */
  hasAside?: boolean;
  onFooterLayout?: ViewProps['onLayout'];
}

/** The frame of every screen. `ScrollPage` and `ListPage` fill it. */
export function Screen({
  onBack,
  actions,
  footer,
  floating,
  hasAside,
  onFooterLayout,
  children,
}: FrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  // Screens out of sight stay mounted. They must not take focus or announce anything.
  const isFocused = useIsFocused();
  const clearance = useBottomClearance();
  const toast = isFocused && <Toast />;
  return (
    <View className={`flex-1 overflow-hidden bg-page ${isFocused ? '' : 'web:invisible'}`}>
      <View
        className="w-full max-w-content flex-1 self-center"
        style={{ marginTop: top, paddingLeft: left, paddingRight: right }}
      >
        <FacetMotif isRaised={Boolean(hasAside || actions)} />
        {onBack && (
          <View className="flex-row items-center px-2 pt-1">
            <IconButton label="Back" icon={ChevronLeft} size={26} onPress={onBack} />
            <View className="flex-1" />
            {actions}
          </View>
        )}
        {isFocused && <StorageNotice />}
        <View className="flex-1">
          {children}
          {floating}
        </View>
        {footer ? (
          // A form's toast takes room of its own, so it covers no input.
          <PinnedActions clearance={clearance} above={toast} onLayout={onFooterLayout}>
            {footer}
          </PinnedActions>
        ) : (
          <View
            className="absolute inset-x-0"
            style={{ bottom: clearance + (floating ? METRICS.floatingRoom : 0) }}
          >
            {toast}
          </View>
        )}
      </View>
    </View>
  );
}
