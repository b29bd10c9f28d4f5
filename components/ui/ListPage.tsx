import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenTitleProps } from '@/components/ui/ScreenTitle';
import { METRICS } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';

interface ListPageProps<T> extends ScreenProps, ScreenTitleProps {
  items: readonly T[];
  keyOf: (item: T, index: number) => string;
  renderItem: (item: T) => ReactElement;
  /** Shown under the header when there are no items. */
  empty?: ReactNode;
  columns?: number;
  /** Floats over the list, which leaves room for it at its end. */
  floating?: ReactNode;
  /** A new value returns the list to its top. */
  scrollKey?: string | number;
}

const CELL_PADDING = 6;
/** Rows beyond the screen slow the opening and each key of a search, so they wait for a scroll. */
const DRAW_DISTANCE = 100;
/** The list measures after each batch of its first rows. By default a batch is two. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };
/** New records go on top, where they should come into view rather than push the list down. */
const FROM_THE_TOP = { disabled: true };

/** A page that mounts only the items in sight. Its children scroll with them, as their header. */
export function ListPage<T>({
  title,
  subtitle,
  aside,
  children,
  items,
  keyOf,
  renderItem,
  empty,
  columns = 1,
  floating,
  scrollKey,
  ...frame
}: ListPageProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(list);
  const shownKey = useRef(scrollKey);
  useEffect(() => {
    if (shownKey.current !== scrollKey) list.current?.scrollToTop();
    shownKey.current = scrollKey;
  }, [scrollKey]);

  const clearance = useBottomClearance();
  const keyboard = useKeyboardState(({ height }) => height);
  const paddingBottom =
    METRICS.gutter +
    Math.max(keyboard, frame.footer ? 0 : clearance) +
    (floating ? METRICS.floatingRoom : 0);
  const cell = columns > 1 ? 'grow p-1.5' : 'px-1.5 py-1';
  // With a constant `renderItem`, a cell whose item stays is not redrawn.
  const renderCell = useCallback(
    ({ item }: { item: T }) => <View className={cell}>{renderItem(item)}</View>,
    [cell, renderItem],
  );
  return (
    <Screen {...frame} hasAside={Boolean(aside)} floating={floating}>
      <FlashList
        ref={list}
        data={items}
        numColumns={columns}
        drawDistance={isScrolled ? DRAW_DISTANCE : 0}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        overrideProps={FIRST_BATCH}
        keyExtractor={keyOf}
        renderItem={renderCell}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: METRICS.gutter - CELL_PADDING, paddingBottom }}
        ListHeaderComponent={
          <View className={`gap-3 px-1.5 pb-2 ${frame.onBack ? '' : 'pt-4'}`}>
            <ScreenTitle title={title} subtitle={subtitle} aside={aside} />
            {children}
            {items.length === 0 && empty}
          </View>
        }
      />
    </Screen>
  );
}
