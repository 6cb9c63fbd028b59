import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { Point } from '@/lib/drawing/geometry';
import { PIN_HEAD_OFFSET } from '@/lib/drawing/pin-shape';
import {
  listVisibleMarkers,
  type ClusterMarker,
  type MapPin,
  type PinIndex,
} from '@/lib/geo/clustering';
import type { MapProjection } from '@/lib/geo/viewport';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { LocationFix } from '@/lib/model/stump';

import { MarkerShapes } from './marker-shapes';

/** Fits six digits. */
const TARGET_WIDTH = 52;

interface MarkerLayerProps {
  pinIndex: PinIndex;
  projection: MapProjection;
  selectedPin: MapPin | null;
  userFix: LocationFix | null;
  /** Without it the markers ignore touches. */
  onPressPin?: (pin: MapPin) => void;
  onPressCluster: (cluster: ClusterMarker) => void;
}

/** The markers in view. Their shapes are shared paths, and each label is its own button. */
export function MarkerLayer({
  pinIndex,
  projection,
  selectedPin,
  userFix,
  onPressPin,
  onPressCluster,
}: MarkerLayerProps) {
  const { t } = useLocalizer();
  const { pinMarkers, clusterMarkers } = listVisibleMarkers(pinIndex, projection);
  const unselectedMarkers = pinMarkers.filter(({ pin }) => pin.id !== selectedPin?.id);
  // The selected pin is drawn even when it belongs to a cluster.
  const selectedMarker = selectedPin && {
    pin: selectedPin,
    point: projection.toPoint(selectedPin.location),
  };
  const isInteractive = onPressPin !== undefined;

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && layout.ignoresTouches]}>
      <MarkerShapes
        projection={projection}
        pinMarkers={unselectedMarkers}
        clusterMarkers={clusterMarkers}
        selectedMarker={selectedMarker}
        userFix={userFix}
      />
      {clusterMarkers.map((cluster) => (
        <Touchable
          key={cluster.clusterId}
          aria-label={t('map.cluster', {
            stumps: t('common.stumpCount', { count: cluster.pinCount }),
          })}
          disabled={!isInteractive}
          style={getTargetStyle(cluster.point)}
          onPress={() => onPressCluster(cluster)}
        >
          <AppText allowFontScaling={false} style={styles.clusterLabel}>
            ×{cluster.pinCount}
          </AppText>
        </Touchable>
      ))}
      {unselectedMarkers.concat(selectedMarker ?? []).map(({ pin, point }) => (
        <Touchable
          key={pin.id}
          aria-label={t('common.stumpTitle', { number: pin.number })}
          disabled={!isInteractive}
          style={getTargetStyle({ x: point.x, y: point.y - PIN_HEAD_OFFSET })}
          onPress={() => onPressPin?.(pin)}
        >
          <AppText
            variant="row"
            color={pin === selectedPin ? 'onPrimary' : 'primary'}
            allowFontScaling={false}
            style={styles.pinLabel}
          >
            {pin.number}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function getTargetStyle(center: Point) {
  const position = { left: center.x - TARGET_WIDTH / 2, top: center.y - MIN_TOUCH_TARGET / 2 };
  return [layout.centered, styles.target, position];
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET_WIDTH },
  clusterLabel: { fontSize: 12, fontWeight: '600' },
  pinLabel: { fontSize: 15 },
});
