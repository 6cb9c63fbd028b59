import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { createStyleHook } from '@/components/ui/use-theme';
import type { StepLine } from '@/lib/calculation/calculation-steps';

/**
 * One line of a calculation step, with the table's coefficients emphasised. A keystroke rebuilds
 * every line and changes few, so lines are compared by value.
 */
export const StepLineText = memo(function StepLineText({ line }: { line: StepLine }) {
  const styles = useStyles();
  return (
    <AppText variant="secondary">
      {line.map((segment, index) =>
        typeof segment === 'string' ? (
          segment
        ) : (
          <Text key={index} style={styles.coefficient}>
            {segment.coefficient}
          </Text>
        ),
      )}
    </AppText>
  );
}, isEqual);

const useStyles = createStyleHook((colors) => ({
  coefficient: { fontWeight: '700', color: colors.primary },
}));
