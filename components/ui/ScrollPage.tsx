import { useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScrollToTop } from 'expo-router';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenTitleProps } from '@/components/ui/ScreenTitle';
import { METRICS } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';
import { RevealContext, useRevealer } from '@/hooks/useReveal';

interface ScrollPageProps extends ScreenProps, ScreenTitleProps {
  /** A new value starts the content afresh, from its top. */
  scrollKey?: number;
}

export function ScrollPage({
  title,
  subtitle,
  aside,
  scrollKey,
  children,
  ...frame
}: ScrollPageProps): ReactElement {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  useScrollToTop(scroller);
  const revealer = useRevealer(scroller, content, Boolean(frame.footer));
  const { scrollProps, onFooterLayout } = useKeyboardRoom();
  const clearance = useBottomClearance();
  const paddingBottom = METRICS.gutter + (frame.footer ? 0 : clearance);
  return (
    <Screen {...frame} hasAside={Boolean(aside)} onFooterLayout={onFooterLayout}>
      <KeyboardAwareScrollView key={scrollKey} ref={scroller} tabIndex={0} {...scrollProps}>
        <View
          ref={content}
          collapsable={false}
          className={`gap-3 px-5 ${frame.onBack ? '' : 'pt-4'}`}
          style={{ paddingBottom }}
        >
          <ScreenTitle title={title} subtitle={subtitle} aside={aside} />
          <RevealContext value={revealer}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
