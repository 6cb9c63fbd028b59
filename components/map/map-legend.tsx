import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { layout } from '@/components/ui/layout';
import { createStyleHook } from '@/components/ui/use-theme';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import type { BaseMap } from '@/lib/geo/base-map';
import { getScaleBar, MIN_GRID_ZOOM } from '@/lib/geo/grid';
import { findNearestLocality, type NearestLocality } from '@/lib/geo/nearest-locality';
import type { Viewport } from '@/lib/geo/viewport';
import { joinDetails } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface MapLegendProps {
  baseMap: BaseMap | undefined;
  viewport: Viewport;
}

/** The scale bar, north, and the locality nearest to the centre of the map. */
export function MapLegend({ baseMap, viewport }: MapLegendProps) {
  const { t, formatDistance } = useLocalizer();
  const styles = useStyles();
  const scaleBar = getScaleBar(viewport);
  const locality =
    baseMap && viewport.zoom >= MIN_GRID_ZOOM
      ? findNearestLocality(baseMap, viewport.center)
      : null;

  function describeLocality({ name, distanceKm, direction }: NearestLocality): string {
    if (distanceKm === 0) return t('map.localityNearby', { name });
    return t('map.localityDistance', {
      name,
      distance: distanceKm,
      direction: t(`map.directions.${direction}`),
    });
  }

  return (
    <View style={[layout.ignoresTouches, styles.legend]}>
      <AppText variant="footnote" style={[styles.distance, { minWidth: scaleBar.length }]}>
        {formatDistance(scaleBar.distanceM)}
      </AppText>
      <View style={[styles.scaleBar, { width: scaleBar.length }]} />
      <AppText variant="footnote">
        {joinDetails([`↑ ${t('map.directions.N')}`, locality && describeLocality(locality)])}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  legend: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.page,
    right: MIN_TOUCH_TARGET + spacing.lg,
    alignItems: 'flex-start',
  },
  distance: { fontWeight: '600', textAlign: 'center' },
  scaleBar: {
    height: 6,
    marginBottom: spacing.xs,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.onSurface,
  },
}));
