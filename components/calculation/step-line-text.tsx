import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { StepLine } from '@/lib/calculation/calculation-steps';

/** One line of a calculation step, with the table's coefficients emphasised. */
export function StepLineText({ line }: { line: StepLine }) {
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
}

const styles = StyleSheet.create({ coefficient: { fontWeight: '700' } });
