import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FixedArea } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { layout, Row } from '@/components/ui/layout';
import { createStyleHook } from '@/components/ui/use-theme';
import { spacing } from '@/constants/theme';
import { useBaseMap } from '@/lib/data/base-map';
import { useIsConnected } from '@/lib/data/connectivity';
import { useLocalizer } from '@/lib/i18n/use-localizer';

/** Shown above a map without a network, or when the base geometry failed to load. */
export function OfflineBanner() {
  const { t } = useLocalizer();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const hasBaseMapFailed = useBaseMap().isError;
  if (isConnected && !hasBaseMapFailed) return null;

  return (
    <FixedArea>
      <Row gap="md" style={[layout.pageMargin, styles.banner]}>
        <Icon name="cloud-off" size={16} color="onSurfaceVariant" />
        <View style={layout.fill}>
          <AppText variant="footnote" color="onSurface" style={styles.title}>
            {t('map.unavailable')}
          </AppText>
          {!hasBaseMapFailed && <AppText variant="footnote">{t('map.builtInOutline')}</AppText>}
        </View>
      </Row>
    </FixedArea>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { paddingVertical: spacing.xs, backgroundColor: colors.surfaceVariant },
  title: { fontWeight: '600' },
}));
