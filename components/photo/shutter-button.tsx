import { ActivityIndicator, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { createStyleHook, useThemeColors } from '@/components/ui/use-theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const SHUTTER_SIZE = 80;

interface ShutterButtonProps {
  disabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ disabled, isBusy, onPress }: ShutterButtonProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Touchable
      aria-label={t('photo.camera.shutter')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.ring, disabled && styles.disabled]}
      onPress={onPress}
    >
      <View style={[layout.centered, styles.disc]}>
        {isBusy && <ActivityIndicator color={colors.background} aria-hidden />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  disc: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: colors.onSurface },
  disabled: { opacity: 0.35 },
}));
