import { clamp } from 'es-toolkit/math';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { InputBox } from '@/components/ui/input-box';
import { layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/message';
import { ScreenHeader } from '@/components/ui/screen-header';
import { MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { useStumpForm } from './stump-form-context';

const EMPTY_BOX_WIDTH = 68;
const DIGIT_WIDTH = 11;

/** The title and the stump number. The number's error is here too, so it is always in view. */
export function StumpFormHeader() {
  const { t } = useLocalizer();
  const { form, savedStump } = useStumpForm();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.display);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'number' });
  const width = (EMPTY_BOX_WIDTH + clamp(value.length, 3, 7) * DIGIT_WIDTH) * fontScale;

  return (
    <View>
      <ScreenHeader title={t(savedStump ? 'stump.editTitle' : 'stump.newTitle')} exit="close">
        <InputBox
          ref={ref}
          label={t('stump.number')}
          prefix={t('stump.numberShort')}
          variant="heading"
          keyboardType="number-pad"
          selectTextOnFocus
          value={value}
          hasError={Boolean(error)}
          style={[styles.numberInput, { width }]}
          onChangeText={onChange}
        />
      </ScreenHeader>
      {error?.message && (
        <View style={[layout.pageMargin, styles.error]}>
          <Message severity="error" text={error.message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  numberInput: { marginRight: spacing.md },
  error: { paddingBottom: spacing.sm },
});
