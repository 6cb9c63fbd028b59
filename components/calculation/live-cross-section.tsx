import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { Path, Text } from 'react-native-svg';

import { useThemeColors } from '@/components/ui/use-theme';
import { fontFamilies } from '@/constants/theme';
import type { Diameters } from '@/lib/calculation/calculate-stump';
import type { DiameterName } from '@/lib/calculation/diameter-validation';
import { getCrossSectionRadii } from '@/lib/drawing/cross-section';

import { CrossSection } from './cross-section';

const MAX_SIZE = 144;
const WINDOW_WIDTH_FRACTION = 0.37;

interface LiveCrossSectionProps {
  /** Null draws a circle. */
  diameters: Diameters | null;
  overBark: boolean;
  focusedName: DiameterName | null;
}

/** The cross-section in the proportions being typed, with its two labelled diameters. */
export function LiveCrossSection({ diameters, overBark, focusedName }: LiveCrossSectionProps) {
  const { width, fontScale } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, (width * WINDOW_WIDTH_FRACTION) / fontScale);
  // Deferred, so that a keystroke updates the figures first and the drawing right after them.
  const aspectRatio = useDeferredValue(
    diameters ? Number(diameters.d1Cm) / Number(diameters.d2Cm) : 1,
  );
  const { radiusX, radiusY } = getCrossSectionRadii(aspectRatio);
  return (
    <CrossSection size={size} aspectRatio={aspectRatio} overBark={overBark}>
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
        labelY={Math.min(radiusX, radiusY) * 0.6}
        isFocused={focusedName === 'd2Cm'}
      />
    </CrossSection>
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
