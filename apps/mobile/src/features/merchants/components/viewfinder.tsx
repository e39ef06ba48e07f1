import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { type ColorToken, useTheme } from '@/shared/theme';

const MAX_FRAME_SIZE = 272;
const FRAME_MARGIN = 12;
const RADIUS = 28;
const CORNER_ARM_LENGTH = 24;
const SCRIM_OPACITY = 0.72;

const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;
const TOP_LEFT_CORNER_PATH = `M0 ${RADIUS + CORNER_ARM_LENGTH}V${RADIUS}${ARC} ${RADIUS} ${-RADIUS}h${CORNER_ARM_LENGTH}`;

function buildRoundedSquarePath(left: number, top: number, size: number): string {
  const side = size - 2 * RADIUS;
  return [
    `M${left + RADIUS} ${top}`,
    `h${side}${ARC} ${RADIUS} ${RADIUS}`,
    `v${side}${ARC} ${-RADIUS} ${RADIUS}`,
    `h${-side}${ARC} ${-RADIUS} ${-RADIUS}`,
    `v${-side}${ARC} ${RADIUS} ${-RADIUS}z`,
  ].join('');
}

interface ViewfinderProps {
  /** The part of the parent in which the frame is centred. */
  area: LayoutRectangle;
  cornerColor: ColorToken;
}

/** Dims its whole parent except for a square frame. */
export function Viewfinder({ area, cornerColor }: ViewfinderProps) {
  const { colors } = useTheme();
  const [parent, setParent] = useState({ width: 0, height: 0 });
  const size = Math.min(MAX_FRAME_SIZE, Math.min(area.width, area.height) - 2 * FRAME_MARGIN);
  const left = area.x + (area.width - size) / 2;
  const top = area.y + (area.height - size) / 2;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={(event) => setParent(event.nativeEvent.layout)}>
      {size > 2 * RADIUS && (
        <Svg width={parent.width} height={parent.height}>
          <Path
            d={`M0 0H${parent.width}V${parent.height}H0z${buildRoundedSquarePath(left, top, size)}`}
            fill={colors.background}
            fillOpacity={SCRIM_OPACITY}
            fillRule="evenodd"
          />
          <G fill="none" stroke={colors[cornerColor]} strokeWidth={5} strokeLinecap="round">
            {[0, 90, 180, 270].map((angle) => (
              <Path
                key={angle}
                d={TOP_LEFT_CORNER_PATH}
                transform={`translate(${left} ${top}) rotate(${angle} ${size / 2} ${size / 2})`}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}
