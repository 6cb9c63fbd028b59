import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, layout } from '@/components/ui/layout';
import { createStyleHook } from '@/components/ui/use-theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useServices } from '@/lib/services/services-context';

interface PhotoImageProps {
  path: string;
  /** Sets the size. The image is cropped to fill it. */
  style: StyleProp<ViewStyle>;
  /** Adds words to the placeholder, where there is room for them. */
  isLarge?: boolean;
}

/** A stored image, or a placeholder if its file is missing. */
export function PhotoImage({ path, style, isLarge = false }: PhotoImageProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const { photoStorage } = useServices();
  // A path and not a flag, because lists recycle this component for other photos.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View style={[layout.centered, styles.frame, style]}>
      {failedPath === path ? (
        <Column accessible role="img" aria-label={t('photo.missing')} style={layout.centered}>
          <Icon name="camera-off" size={isLarge ? 34 : 20} color="onSurfaceVariant" />
          {isLarge && <AppText variant="secondary">{t('photo.missing')}</AppText>}
        </Column>
      ) : (
        <Image
          source={{ uri: photoStorage.getUri(path) }}
          accessibilityLabel=""
          recyclingKey={path}
          // A disk cache would keep copies of deleted photos.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedPath(path)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
