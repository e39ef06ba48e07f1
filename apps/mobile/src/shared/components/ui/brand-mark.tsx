import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

const DOT_COUNT = 8;
const ACCENT_DOT_INDEX = 1;
const RING_RADIUS = 38;
const DOT_RADIUS = 11;
const ACCENT_DOT_RADIUS = 14;

interface BrandMarkProps {
  size?: number;
  /** The colour of the seven small dots; the primary colour by default. */
  dotColor?: string;
  accentColor?: string;
}

/** The mark's dots, for an SVG in which they span -50 to 50 on both axes. */
export function BrandDots({ dotColor, accentColor }: Omit<BrandMarkProps, 'size'>) {
  const { colors } = useTheme();

  return Array.from({ length: DOT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DOT_COUNT;
    const isAccent = index === ACCENT_DOT_INDEX;
    return (
      <Circle
        key={index}
        cx={RING_RADIUS * Math.sin(angle)}
        cy={-RING_RADIUS * Math.cos(angle)}
        r={isAccent ? ACCENT_DOT_RADIUS : DOT_RADIUS}
        fill={isAccent ? (accentColor ?? colors.accent) : (dotColor ?? colors.primary)}
      />
    );
  });
}

/** The ring of eight dots, one of them larger and marigold. */
export function BrandMark({ size = 28, ...colorProps }: BrandMarkProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <BrandDots {...colorProps} />
    </Svg>
  );
}
