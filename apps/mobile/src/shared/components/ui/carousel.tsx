import { clsx } from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { SCREEN_PADDING } from '@/shared/theme';

const ITEM_GAP = 10;

interface CarouselProps<Item> {
  items: readonly Item[];
  itemWidth: number;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** The carousel scrolls to this item when it changes from outside. */
  selectedIndex?: number;
  onSelectIndex?: (index: number) => void;
}

/** A snapping row of a few items. It extends through the screen's padding to both edges. */
export function Carousel<Item>({
  items,
  itemWidth,
  getKey,
  renderItem,
  selectedIndex,
  onSelectIndex,
}: CarouselProps<Item>) {
  const scrollView = useRef<ScrollView>(null);
  const visibleIndex = useRef(0);
  const interval = itemWidth + ITEM_GAP;

  const scrollToSelectedItem = () => {
    if (selectedIndex === undefined || selectedIndex === visibleIndex.current) return;
    scrollView.current?.scrollTo({ x: selectedIndex * interval, animated: false });
  };
  useEffect(scrollToSelectedItem, [selectedIndex, interval]);

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / interval);
    const index = Math.min(items.length - 1, Math.max(0, nearestIndex));
    if (index === visibleIndex.current) return;
    visibleIndex.current = index;
    onSelectIndex?.(index);
  };

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      snapToInterval={interval}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onContentSizeChange={scrollToSelectedItem}
      style={{ marginHorizontal: -SCREEN_PADDING, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, gap: ITEM_GAP }}
    >
      {items.map((item, index) => (
        <View key={getKey(item)} style={{ width: itemWidth }}>
          {renderItem(item, index)}
        </View>
      ))}
    </ScrollView>
  );
}

export function PageIndicator({ count, selectedIndex }: { count: number; selectedIndex: number }) {
  if (count < 2) return null;
  return (
    <View aria-hidden className="flex-row justify-center gap-1.5">
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1.5 rounded-full', index === selectedIndex ? 'w-[18px] bg-primary' : 'w-1.5 bg-border')}
        />
      ))}
    </View>
  );
}
