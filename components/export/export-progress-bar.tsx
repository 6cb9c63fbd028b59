import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { createStyleHook } from '@/components/ui/use-theme';
import type { ExportProgress } from '@/lib/data/exports';
import { useLocalizer } from '@/lib/i18n/use-localizer';

/** Also keeps the screen awake, because locking the phone would suspend a long export. */
export function ExportProgressBar({ completedFraction, isCancelling }: ExportProgress) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useLocalizer();
  const styles = useStyles();
  const label = t(isCancelling ? 'exporting.cancelling' : 'exporting.preparing');
  const percent = Math.round(100 * completedFraction);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.divider },
  bar: { height: '100%', backgroundColor: colors.primary },
}));
