import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenTitleProps } from '@/components/ui/ScreenTitle';
import { METRICS } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';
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
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { revealer, scrollProps } = useRevealer(scroller, content);
  const clearance = useBottomClearance();
  const paddingBottom = METRICS.gutter + (frame.footer ? 0 : clearance);
  return (
    <Screen {...frame}>
      <ScrollView
        key={scrollKey}
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      >
        <View
          ref={content}
          collapsable={false}
          className={`gap-3 px-5 ${frame.onBack ? '' : 'pt-4'}`}
          style={{ paddingBottom }}
        >
          <ScreenTitle title={title} subtitle={subtitle} aside={aside} />
          <RevealContext value={revealer}>{children}</RevealContext>
        </View>
      </ScrollView>
    </Screen>
  );
}
