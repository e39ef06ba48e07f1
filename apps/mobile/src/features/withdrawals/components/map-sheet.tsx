import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable, useBottomMargin } from '@/shared/components/ui';

import { MAP_TOOLBAR_HEIGHT } from './map-toolbar';

const MAX_COLLAPSED_HEIGHT = 404;
const DRAG_START_DISTANCE = 6;
const DRAG_COMMIT_DISTANCE = 40;

interface MapSheetProps {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Dragging it resizes the sheet. */
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function useMapSheetHeights() {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return {
    collapsedHeight: Math.min(MAX_COLLAPSED_HEIGHT, height * 0.52),
    expandedHeight: height - top - MAP_TOOLBAR_HEIGHT - 4,
  };
}

function useSheetDrag(isExpanded: boolean, onExpandedChange: (isExpanded: boolean) => void) {
  const { collapsedHeight, expandedHeight } = useMapSheetHeights();
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(restingHeight));
  }, [height, restingHeight]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        // A drag that starts on one of the header's buttons also resizes the sheet.
        onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > DRAG_START_DISTANCE,
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dy }) => height.set(clamp(restingHeight - dy, collapsedHeight, expandedHeight)),
        onPanResponderTerminate: () => height.set(withTiming(restingHeight)),
        onPanResponderRelease: (_, { dy }) => {
          height.set(withTiming(restingHeight));
          if (Math.abs(dy) > DRAG_COMMIT_DISTANCE) onExpandedChange(dy < 0);
        },
      }),
    [height, restingHeight, collapsedHeight, expandedHeight, onExpandedChange],
  );

  return { heightStyle, panHandlers };
}

/** A sheet with two heights that leaves the map usable, unlike the modal `Sheet`. */
export function MapSheet({ isExpanded, onExpandedChange, header, footer, children }: MapSheetProps) {
  const { t } = useTranslation('withdrawals');
  const { heightStyle, panHandlers } = useSheetDrag(isExpanded, onExpandedChange);

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, right: 0, bottom: 0 }, heightStyle]}>
      <View className="flex-1 rounded-t-sheet bg-surface" style={{ paddingBottom: useBottomMargin() }}>
        <View className="select-none px-5" {...panHandlers}>
          <Touchable
            aria-label={t(isExpanded ? 'map.collapse' : 'map.expand')}
            hitSlop={{ top: 10, bottom: 10 }}
            className="h-6 items-center justify-center"
            onPress={() => onExpandedChange(!isExpanded)}
          >
            <View className="h-1 w-9 rounded-full bg-border" />
          </Touchable>
          {header}
        </View>
        <View className="flex-1">{children}</View>
        <View className="px-5 pt-3">{footer}</View>
      </View>
    </Animated.View>
  );
}
