import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { layout } from '@/components/ui/layout';
import { useThemeColors } from '@/components/ui/use-theme';
import { toCirclePath } from '@/lib/drawing/svg-path';
import type { BaseMap } from '@/lib/geo/base-map';
import { buildBaseMapPaths } from '@/lib/geo/base-map-paths';
import { buildGridPath, MIN_GRID_ZOOM } from '@/lib/geo/grid';
import { listVisibleLabels } from '@/lib/geo/labels';
import type { MapProjection } from '@/lib/geo/viewport';

const LOCALITY_DOT_RADIUS = 2;

interface BaseLayerProps {
  /** Undefined while it loads or if it failed to load. The grid is still drawn. */
  baseMap: BaseMap | undefined;
  projection: MapProjection;
}

/** Everything under the pins. Each SVG element is a native view, so a layer is one Path. */
export function BaseLayer({ baseMap, projection }: BaseLayerProps) {
  const colors = useThemeColors();
  const paths = baseMap && buildBaseMapPaths(baseMap, projection);
  const labels = baseMap ? listVisibleLabels(baseMap, projection) : [];
  const localityDotsPath = labels
    .filter(({ layer }) => layer !== 'counties')
    .map(({ point }) => toCirclePath(point, LOCALITY_DOT_RADIUS))
    .join('');

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, layout.ignoresTouches]}>
      <Svg {...projection.size} fill="none" strokeLinejoin="round">
        {paths && (
          <>
            <Rect {...projection.size} fill={colors.water} />
            <Path d={paths.land} fill={colors.primaryContainer} stroke={colors.primaryContainer} />
            <Path d={paths.countryBorders} stroke={colors.outline} strokeWidth={0.6} />
            <Path
              d={paths.romania}
              fill={colors.primaryContainer}
              stroke={colors.primary}
              strokeWidth={1.4}
            />
            <Path d={paths.countyBorders} stroke={colors.outline} strokeWidth={0.6} />
            <Path d={paths.rivers} stroke={colors.userPosition} strokeOpacity={0.55} />
            <Path d={localityDotsPath} fill={colors.onSurfaceVariant} />
          </>
        )}
        {projection.zoom >= MIN_GRID_ZOOM && (
          <Path d={buildGridPath(projection)} stroke={colors.primary} strokeOpacity={0.14} />
        )}
      </Svg>
      {labels.map(({ layer, name, point, width }, index) => (
        <AppText
          key={index}
          variant={layer === 'counties' ? 'caption' : 'footnote'}
          allowFontScaling={false}
          style={[
            styles.label,
            layer === 'countySeats' && styles.countySeat,
            { left: point.x - width / 2, top: point.y + LOCALITY_DOT_RADIUS, width },
          ]}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 12, textAlign: 'center' },
  countySeat: { fontWeight: '600' },
});
