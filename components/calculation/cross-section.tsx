import type { PropsWithChildren } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/components/ui/use-theme';
import { buildCrossSection, CROSS_SECTION_VIEW_BOX } from '@/lib/drawing/cross-section';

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
