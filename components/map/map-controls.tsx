import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { createStyleHook, useThemeColors } from '@/components/ui/use-theme';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/geo/viewport';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface MapControlsProps {
  zoom: number;
  isLocating: boolean;
  onZoom: (zoom: number) => void;
  onFitAll: () => void;
  onLocate: () => void;
}

/** The floating buttons. On a short map they wrap into a second column. */
export function MapControls({ zoom, isLocating, onZoom, onFitAll, onLocate }: MapControlsProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="plus"
        label={t('map.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        style={styles.button}
        onPress={() => onZoom(zoom + 1)}
      />
      <IconButton
        icon="minus"
        label={t('map.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        style={styles.button}
        onPress={() => onZoom(zoom - 1)}
      />
      <IconButton
        icon="maximize"
        label={t('map.fitAll')}
        style={styles.button}
        onPress={onFitAll}
      />
      {isLocating ? (
        <View style={[layout.centered, styles.button]}>
          <ActivityIndicator aria-label={t('location.capturing')} color={colors.primary} />
        </View>
      ) : (
        <IconButton
          icon="navigation"
          label={t('map.goToPosition')}
          style={styles.button}
          onPress={onLocate}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
