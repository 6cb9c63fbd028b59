import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text, type TextProps } from 'react-native-svg';

import { useThemeColors } from '@/components/ui/use-theme';
import { fontFamilies } from '@/constants/theme';
import type { StumpCalculation } from '@/lib/calculation/calculate-stump';
import type { SpeciesGroup } from '@/lib/coefficients/coefficient-table';
import { toPolylinePath } from '@/lib/drawing/svg-path';
import { buildVolumeCurve, getAxisDiameter, type VolumePoint } from '@/lib/drawing/volume-curve';
import { useLayoutSize } from '@/lib/hooks/use-layout-size';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const CHART_HEIGHT = 140;
const PLOT = { left: 34, top: 18, bottom: 118, rightInset: 8 };
const DIAMETER_TICK_FRACTIONS = [0.2, 0.4, 0.6, 0.8];
const MARKER_LABEL_WIDTH = 72;

interface VolumeChartProps {
  group: SpeciesGroup;
  /** The stump to mark on the curve. */
  calculation: StumpCalculation | null;
}

/** Hidden from screen readers, because the steps below it state the same figures. */
export function VolumeChart({ group, calculation }: VolumeChartProps) {
  const [size, handleLayout] = useLayoutSize();
  const axisDiameterCm = getAxisDiameter(Number(calculation?.overBarkDiameterCm ?? 0));
  return (
    <View style={styles.chart} aria-hidden onLayout={handleLayout}>
      {size && (
        <Plot
          group={group}
          calculation={calculation}
          width={size.width}
          axisDiameterCm={axisDiameterCm}
        />
      )}
    </View>
  );
}

interface PlotProps extends VolumeChartProps {
  width: number;
  axisDiameterCm: number;
}

function Plot({ group, calculation, width, axisDiameterCm }: PlotProps) {
  const curve = buildVolumeCurve(group, axisDiameterCm);
  const scale = createScale(width, axisDiameterCm, curve.axisVolumeM3);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Curve points={curve.points} scale={scale} />
      {calculation && <StumpMarker calculation={calculation} scale={scale} />}
    </Svg>
  );
}

type Scale = ReturnType<typeof createScale>;

function createScale(width: number, axisDiameterCm: number, axisVolumeM3: number) {
  const right = width - PLOT.rightInset;
  return {
    right,
    axisDiameterCm,
    axisVolumeM3,
    toX: (diameterCm: number) => PLOT.left + (diameterCm / axisDiameterCm) * (right - PLOT.left),
    toY: (volumeM3: number) => PLOT.bottom - (volumeM3 / axisVolumeM3) * (PLOT.bottom - PLOT.top),
  };
}

/** The curve and the axes, which a keystroke does not redraw. */
function Curve({ points, scale }: { points: VolumePoint[]; scale: Scale }) {
  const { right, axisDiameterCm, axisVolumeM3, toX, toY } = scale;
  const { formatDecimal } = useLocalizer();
  const colors = useThemeColors();
  const curvePath = toPolylinePath(
    points.map((point) => ({ x: toX(point.diameterCm), y: toY(point.volumeM3) })),
  );
  const volumeTicks = [0, axisVolumeM3 / 2, axisVolumeM3];
  const diameterTicks = DIAMETER_TICK_FRACTIONS.map((fraction) =>
    Math.round(fraction * axisDiameterCm),
  );

  return (
    <>
      <Path d={`${curvePath}V${PLOT.bottom}H${PLOT.left}Z`} fill={colors.primaryContainer} />
      <Path
        d={volumeTicks.map((tick) => `M${PLOT.left},${toY(tick)}H${right}`).join('')}
        stroke={colors.divider}
      />
      <Path
        d={curvePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {volumeTicks.map((tick) => (
        <AxisLabel key={tick} x={PLOT.left - 6} y={toY(tick) + 4} textAnchor="end">
          {formatDecimal(tick)}
        </AxisLabel>
      ))}
      {diameterTicks.map((tick) => (
        <AxisLabel key={tick} x={toX(tick)} y={PLOT.bottom + 17} textAnchor="middle">
          {formatDecimal(tick)}
        </AxisLabel>
      ))}
      <AxisLabel x={PLOT.left + 4} y={PLOT.top + 15}>
        m³
      </AxisLabel>
      <AxisLabel x={right} y={PLOT.bottom + 17} textAnchor="end">
        cm
      </AxisLabel>
    </>
  );
}

function AxisLabel(textProps: TextProps) {
  const colors = useThemeColors();
  return (
    <Text
      fill={colors.onSurfaceVariant}
      fontFamily={fontFamilies.serifMedium}
      fontSize={13}
      {...textProps}
    />
  );
}

function StumpMarker({ calculation, scale }: { calculation: StumpCalculation; scale: Scale }) {
  const { formatVolume } = useLocalizer();
  const colors = useThemeColors();
  const x = scale.toX(Number(calculation.overBarkDiameterCm));
  const y = scale.toY(Number(calculation.tableVolume.unroundedVolumeM3));
  const label = `${formatVolume(calculation.volumeM3, calculation.parameters.volumeDecimalPlaces)} m³`;
  const labelEndX = Math.max(x - 8, PLOT.left + MARKER_LABEL_WIDTH);
  return (
    <>
      <Path
        d={`M${PLOT.left},${y}H${x}V${PLOT.bottom}`}
        fill="none"
        stroke={colors.primary}
        strokeDasharray={[3, 3]}
      />
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth={2}
      />
      <Text
        x={labelEndX}
        y={Math.max(y - 10, 12)}
        textAnchor="end"
        fill={colors.primary}
        fontFamily={fontFamilies.serifSemiBold}
        fontSize={14}
      >
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
