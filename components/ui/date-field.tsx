import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { IsoDate } from '@/lib/model/iso-date';
import { useServices } from '@/lib/services/services-context';

import { AppText } from './app-text';
import { Field, useFieldBoxStyle } from './field';
import { Icon } from './icon';
import { layout } from './layout';
import { Touchable } from './touchable';
import { useThemeColors } from './use-theme';

interface DateFieldProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps) {
  const { language, formatDate } = useLocalizer();
  const { DatePicker } = useServices();
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused: isOpen });

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}, ${formatDate(value)}`}
        aria-expanded={isOpen}
        style={boxStyle}
        onPress={togglePicker}
      >
        <AppText style={layout.fill}>{formatDate(value)}</AppText>
        <Icon name="calendar" color="onSurfaceVariant" />
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value}
          language={language}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
