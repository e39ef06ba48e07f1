import { useState } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { playHaptic } from '@/shared/lib/haptics';
import { fontFamilies, useTheme, type ColorToken } from '@/shared/theme';

const PLOT_HEIGHT = 96;
const AXIS_HEIGHT = 24;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 13;
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_GAP = 2;
const OUTLIER_RATIO = 2;
const OUTLIER_HEADROOM = 1.3;

interface BarGroup {
  label: string;
  /** One value per series. */
  values: number[];
}

interface BarChartProps {
  label: string;
  groups: BarGroup[];
  seriesColors: ColorToken[];
  selectedIndex: number | null;
  /** Receives the group under the finger, and null on release. */
  onSelectIndex: (index: number | null) => void;
  /** What a screen reader says for the current selection. */
  valueText: string;
}

/** The value of a full-height bar. An outlier, such as a salary, exceeds it instead of flattening the others. */
function getScaleMaximum(groups: BarGroup[]): number {
  const values = groups.flatMap((group) => group.values).sort((first, second) => second - first);
  const [largest = 0, secondLargest = 0] = values;
  const isOutlier = secondLargest > 0 && largest > OUTLIER_RATIO * secondLargest;
  return isOutlier ? OUTLIER_HEADROOM * secondLargest : Math.max(1, largest);
}

function Plot({ groups, seriesColors, selectedIndex, width }: BarChartProps & { width: number }) {
  const { colors } = useTheme();
  const groupWidth = width / groups.length;
  const barStep = Math.min(MAX_BAR_WIDTH + 3, (groupWidth * 0.8) / seriesColors.length);
  const barWidth = barStep * 0.8;
  const scaleMaximum = getScaleMaximum(groups);
  const labelWidth = LABEL_CHARACTER_WIDTH * Math.max(...groups.map((group) => group.label.length)) + LABEL_GAP;
  const labelInterval = Math.ceil(labelWidth / groupWidth);

  const renderBar = (color: ColorToken, value: number, seriesIndex: number) => {
    const height = Math.max(MIN_BAR_HEIGHT, Math.min(1, value / scaleMaximum) * PLOT_HEIGHT);
    const x = (seriesIndex - (seriesColors.length - 1) / 2) * barStep - barWidth / 2;
    return (
      <G key={seriesIndex}>
        <Rect
          x={x}
          y={PLOT_HEIGHT - height}
          width={barWidth}
          height={height}
          rx={Math.min(4, barWidth / 2, height / 2)}
          fill={value > 0 ? colors[color] : colors.border}
        />
        {value > scaleMaximum && (
          <Line
            testID="bar-break"
            x1={x - 1}
            y1={16}
            x2={x + barWidth + 1}
            y2={10}
            stroke={colors.surface}
            strokeWidth={3}
          />
        )}
      </G>
    );
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
      {groups.map((group, index) => (
        <G
          key={index}
          transform={`translate(${(index + 0.5) * groupWidth} 0)`}
          opacity={selectedIndex === null || selectedIndex === index ? 1 : 0.3}
        >
          {seriesColors.map((color, seriesIndex) => renderBar(color, group.values[seriesIndex] ?? 0, seriesIndex))}
          {index % labelInterval === Math.floor(labelInterval / 2) && (
            <SvgText
              y={PLOT_HEIGHT + 19}
              textAnchor="middle"
              fontSize={11}
              fontFamily={fontFamilies.medium}
              fill={colors.mutedText}
            >
              {group.label}
            </SvgText>
          )}
        </G>
      ))}
    </Svg>
  );
}

/** Grouped bars whose selection follows the finger, or a screen reader's swipe up and down. */
export function BarChart(props: BarChartProps) {
  const { label, groups, selectedIndex, onSelectIndex, valueText } = props;
  const [width, setWidth] = useState(0);

  const selectIndex = (unclampedIndex: number) => {
    const index = Math.min(groups.length - 1, Math.max(0, unclampedIndex));
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelectIndex(index);
  };
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    selectIndex(Math.floor((nativeEvent.locationX / width) * groups.length));
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectIndex((selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => onSelectIndex(null)}
      onResponderTerminate={() => onSelectIndex(null)}
      style={{ height: PLOT_HEIGHT + AXIS_HEIGHT }}
    >
      <View className="pointer-events-none">{width > 0 && <Plot {...props} width={width} />}</View>
    </View>
  );
}
