import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedArea } from '@/components/ui/font-scale';
import { Column, useSurfaceStyles } from '@/components/ui/layout';
import { createStyleHook } from '@/components/ui/use-theme';
import { spacing } from '@/constants/theme';
import { useBaseMap } from '@/lib/data/base-map';
import type { Point, Size } from '@/lib/drawing/geometry';
import {
  createPinIndex,
  expandCluster,
  type ClusterMarker,
  type MapPin,
  type PinIndex,
} from '@/lib/geo/clustering';
import {
  CARD_CLEARANCE,
  createProjection,
  createViewport,
  fitViewport,
  transformViewport,
} from '@/lib/geo/viewport';
import { useLayoutSize } from '@/lib/hooks/use-layout-size';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { Coordinates } from '@/lib/model/stump';

import { BaseLayer } from './base-layer';
import { CaptureFailureMessage } from './capture-failure-message';
import { GestureLayer } from './gesture-layer';
import { MapControls } from './map-controls';
import { MapLegend } from './map-legend';
import { MarkerLayer } from './marker-layer';
import { useMapViewport } from './use-map-viewport';

/** One point is at most 1.2 m. At a coarser scale a tap cannot identify a spot in a forest. */
const MIN_PICKING_ZOOM = 17;
const TAP_ZOOM_STEP = 3;

interface MapViewProps {
  pins: MapPin[];
  /** Drawn filled, with its accuracy circle. It need not be one of `pins`. */
  selectedPin: MapPin | null;
  /** Where the map opens. By default it fits `pins`. */
  initialPosition?: Coordinates | null;
  /** Receives one pin, or several that are too close together to be drawn apart. */
  onPressPins?: (pins: MapPin[]) => void;
  /** Receives a tapped position. Below MIN_PICKING_ZOOM a tap zooms in instead. */
  onPickPosition?: (position: Coordinates) => void;
  /** Renders the card at the bottom edge. */
  renderCard: (state: { canPickPosition: boolean }) => ReactNode;
}

/** An offline map that fills its parent. */
export function MapView(props: MapViewProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const hasBaseMapFailed = useBaseMap().isError;
  const pinIndex = createPinIndex(props.pins);
  return (
    <FixedArea>
      <View
        role="group"
        aria-label={t('map.label')}
        style={[styles.map, !hasBaseMapFailed && styles.land]}
        onLayout={handleLayout}
      >
        {size && <MapContent {...props} pinIndex={pinIndex} size={size} />}
      </View>
    </FixedArea>
  );
}

function MapContent({
  pins,
  selectedPin,
  initialPosition,
  onPressPins,
  onPickPosition,
  renderCard,
  pinIndex,
  size,
}: MapViewProps & { pinIndex: PinIndex; size: Size }) {
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const baseMap = useBaseMap().data;
  const pinPositions = pins.map((pin) => pin.location);
  const { viewport, setViewport, userFix, capture, goToUserPosition } = useMapViewport(
    initialPosition ? [initialPosition] : pinPositions,
    size,
  );
  const [gestureCount, setGestureCount] = useState(0);
  const projection = createProjection(viewport, size);
  const canPickPosition = viewport.zoom >= MIN_PICKING_ZOOM;

  function handleTap(point: Point) {
    const position = projection.toCoordinates(point);
    if (canPickPosition) onPickPosition?.(position);
    else setViewport(createViewport(position, viewport.zoom + TAP_ZOOM_STEP));
  }

  function handlePinPress(pin: MapPin) {
    const overlap = projection.toPoint(pin.location).y - (size.height - CARD_CLEARANCE);
    if (overlap > 0) setViewport(transformViewport(projection, { x: 0, y: -overlap, scale: 1 }));
    onPressPins?.([pin]);
  }

  function handleClusterPress(cluster: ClusterMarker) {
    const expansion = expandCluster(pinIndex, cluster, size);
    if (expansion.viewport) setViewport(expansion.viewport);
    else onPressPins?.(expansion.pins);
  }

  return (
    <>
      <GestureLayer
        key={gestureCount}
        size={size}
        onTap={onPickPosition && handleTap}
        onTransformEnd={(transform) => {
          setViewport(transformViewport(projection, transform));
          setGestureCount(gestureCount + 1);
        }}
      >
        <BaseLayer baseMap={baseMap} projection={projection} />
        <MarkerLayer
          pinIndex={pinIndex}
          projection={projection}
          selectedPin={selectedPin}
          userFix={userFix}
          onPressPin={onPressPins && handlePinPress}
          onPressCluster={handleClusterPress}
        />
      </GestureLayer>
      <MapLegend baseMap={baseMap} viewport={viewport} />
      <Column style={[StyleSheet.absoluteFill, styles.overlay]}>
        <MapControls
          zoom={viewport.zoom}
          isLocating={capture.isCapturing}
          onZoom={(zoom) => setViewport(createViewport(viewport.center, zoom))}
          onFitAll={() =>
            setViewport(fitViewport(pinPositions.concat(selectedPin?.location ?? []), size))
          }
          onLocate={goToUserPosition}
        />
        {capture.failure && !userFix && (
          <View style={[surfaces.card, surfaces.cardPadding]}>
            <CaptureFailureMessage failure={capture.failure} messageGroup="map" />
          </View>
        )}
        {renderCard({ canPickPosition })}
      </Column>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  map: { flex: 1, overflow: 'hidden' },
  // Fills the area that a gesture uncovers before the redraw.
  land: { backgroundColor: colors.primaryContainer },
  overlay: { padding: spacing.md, pointerEvents: 'box-none' },
}));
