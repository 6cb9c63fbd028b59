import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { StepLine } from '@/lib/calculation/calculation-steps';

/**
 * One line of a calculation step, with the table's coefficients emphasised. A keystroke rebuilds
 * every line and changes few, so lines are compared by value.
 */
export const StepLineText = memo(function StepLineText({ line }: { line: StepLine }) {
  return (
    <AppText variant="secondary">
      {line.map((segment, index) =>
        typeof segment === 'string' ? (
          segment
        ) : (
          <AppText key={index} variant="secondary" color="primary" style={styles.coefficient}>
            {segment.coefficient}
          </AppText>
        ),
      )}
    </AppText>
  );
}, isEqual);

const styles = StyleSheet.create({ coefficient: { fontWeight: '700' } });
