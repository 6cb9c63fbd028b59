import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { layout } from '@/components/ui/layout';
import { useThemeColors } from '@/components/ui/use-theme';
import { buildPinPath } from '@/lib/drawing/pin-shape';
import { toCirclePath } from '@/lib/drawing/svg-path';
import type { ClusterMarker, PinMarker } from '@/lib/geo/clustering';
import { getMetersPerPoint, type MapProjection } from '@/lib/geo/viewport';
import type { LocationFix } from '@/lib/model/stump';

const USER_POSITION_RADIUS = 7;

interface MarkerShapesProps {
  projection: MapProjection;
  pinMarkers: PinMarker[];
  clusterMarkers: ClusterMarker[];
  selectedMarker: PinMarker | null;
  userFix: LocationFix | null;
}

/** The outlines of the pins and clusters, the accuracy circle and the user's position. */
export function MarkerShapes({
  projection,
  pinMarkers,
  clusterMarkers,
  selectedMarker,
  userFix,
}: MarkerShapesProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, layout.ignoresTouches]}>
      <Svg {...projection.size} stroke={colors.primary} strokeWidth={1.5} strokeLinejoin="round">
        {selectedMarker && (
          <Path
            d={buildAccuracyPath(selectedMarker, projection.zoom)}
            fill={colors.primary}
            fillOpacity={0.12}
            strokeOpacity={0.35}
          />
        )}
        {userFix && (
          <Path
            d={toCirclePath(projection.toPoint(userFix), USER_POSITION_RADIUS)}
            fill={colors.userPosition}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
        <Path d={clusterMarkers.map(buildClusterPath).join('')} fill={colors.wood} />
        <Path d={pinMarkers.map(buildMarkerPath).join('')} fill={colors.surface} />
        {selectedMarker && <Path d={buildMarkerPath(selectedMarker)} fill={colors.primary} />}
      </Svg>
    </View>
  );
}

function buildMarkerPath({ pin, point }: PinMarker): string {
  return buildPinPath(point, String(pin.number).length);
}

function buildClusterPath({ pinCount, point }: ClusterMarker): string {
  return toCirclePath(point, 13 + 2.5 * String(pinCount).length);
}

function buildAccuracyPath({ pin: { location }, point }: PinMarker, zoom: number): string {
  if (location.accuracyM === null) return '';
  return toCirclePath(
    point,
    Math.round(location.accuracyM / getMetersPerPoint(location.latitude, zoom)),
  );
}
