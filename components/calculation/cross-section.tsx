import type { PropsWithChildren } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { useThemeColors } from '@/components/ui/use-theme';
import { fontFamilies } from '@/constants/theme';
import type { DiameterName } from '@/lib/calculation/diameter-validation';
import {
  buildCrossSection,
  CROSS_SECTION_VIEW_BOX,
  getCrossSectionRadii,
} from '@/lib/drawing/cross-section';

/** Below this size, in points, the drawing has fewer rings and a thinner bark. */
const THUMBNAIL_SIZE_THRESHOLD = 60;

interface CrossSectionProps extends PropsWithChildren {
  size: number;
  /** D1 / D2. */
  aspectRatio?: number;
  overBark?: boolean;
}

/** The end-grain drawing. Its bark ring is dashed for a stump measured under bark. */
export function CrossSection({
  size,
  aspectRatio = 1.04,
  overBark = true,
  children,
}: CrossSectionProps) {
  const colors = useThemeColors();
  const isThumbnail = size < THUMBNAIL_SIZE_THRESHOLD;
  const { outlinePath, growthRingsPath } = buildCrossSection(aspectRatio, isThumbnail ? 3 : 9);
  const unitsPerPoint = 100 / size;
  const barkWidth = (isThumbnail ? 1.8 : 3.4) * unitsPerPoint;

  return (
    <Svg width={size} height={size} viewBox={CROSS_SECTION_VIEW_BOX} aria-hidden>
      <Path
        d={outlinePath}
        fill={colors.wood}
        stroke={colors.primary}
        strokeWidth={barkWidth}
        strokeDasharray={overBark ? undefined : [barkWidth * 1.8, barkWidth * 1.4]}
      />
      <Path
        d={growthRingsPath}
        fill="none"
        stroke={colors.growthRing}
        strokeWidth={unitsPerPoint}
      />
      {children}
    </Svg>
  );
}

interface DiameterAxesProps {
  aspectRatio: number;
  focusedName: DiameterName | null;
}

/** The two labelled diameters, as children of a CrossSection. */
export function DiameterAxes({ aspectRatio, focusedName }: DiameterAxesProps) {
  const { radiusX, radiusY } = getCrossSectionRadii(aspectRatio);
  return (
    <>
      <DiameterAxis
        label="D1"
        path={`M${-radiusX},0H${radiusX}`}
        labelX={5 - radiusX}
        labelY={-3.5}
        isFocused={focusedName === 'd1Cm'}
      />
      <DiameterAxis
        label="D2"
        path={`M0,${-radiusY}V${radiusY}`}
        labelX={3.5}
        labelY={radiusY * 0.6}
        isFocused={focusedName === 'd2Cm'}
      />
    </>
  );
}

interface DiameterAxisProps {
  label: string;
  path: string;
  labelX: number;
  labelY: number;
  isFocused: boolean;
}

function DiameterAxis({ label, path, labelX, labelY, isFocused }: DiameterAxisProps) {
  const colors = useThemeColors();
  const color = isFocused ? colors.primary : colors.onSurfaceVariant;
  return (
    <>
      <Path d={path} stroke={color} strokeWidth={isFocused ? 2 : 0.8} />
      <Text
        x={labelX}
        y={labelY}
        fill={color}
        fontFamily={fontFamilies.serifSemiBold}
        fontSize={10}
      >
        {label}
      </Text>
    </>
  );
}
