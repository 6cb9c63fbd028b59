import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layout } from './layout';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, disabled = false, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={disabled}
      style={[layout.row, styles.checkbox]}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'check-square' : 'square'}
        size={24}
        color={isChecked && !disabled ? 'primary' : 'outline'}
      />
      <AppText color={disabled ? 'onSurfaceVariant' : 'onSurface'} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { gap: spacing.md } });
