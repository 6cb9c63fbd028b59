import { useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { InputBox, type InputBoxProps, type InputHandle } from '@/components/ui/input-box';
import { Column, layout, Row } from '@/components/ui/layout';
import { Message } from '@/components/ui/message';
import { spacing } from '@/constants/theme';
import type {
  DiameterLimits,
  DiameterName,
  DiameterTexts,
  DiameterValidation,
} from '@/lib/calculation/diameter-validation';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { CrossSection, DiameterAxes } from './cross-section';
import { DiameterErrorMessage } from './diameter-error-message';

const DIAMETER_NAMES = ['d1Cm', 'd2Cm'] as const;
const DIAMETER_LABELS = { d1Cm: 'D1', d2Cm: 'D2' };
const MAX_CROSS_SECTION_SIZE = 144;

interface DiameterFieldsProps {
  texts: DiameterTexts;
  validation: DiameterValidation;
  limits: DiameterLimits;
  onChangeText: (name: DiameterName, text: string) => void;
  /** When set, the inputs are stacked beside a live cross-section. */
  crossSection?: { overBark: boolean };
  autoFocus?: boolean;
  firstInputRef?: Ref<InputHandle>;
}

/** The D1 and D2 inputs, with their errors and the ratio warning. */
export function DiameterFields({
  texts,
  validation,
  limits,
  onChangeText,
  crossSection,
  autoFocus,
  firstInputRef,
}: DiameterFieldsProps) {
  const { t } = useLocalizer();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const secondInputRef = useRef<InputHandle>(null);
  const [focusedName, setFocusedName] = useState<DiameterName | null>(null);
  const { diameters, errors, exceedsRatio } = validation;
  const aspectRatio = diameters ? Number(diameters.d1Cm) / Number(diameters.d2Cm) : 1;
  const crossSectionSize = Math.min(MAX_CROSS_SECTION_SIZE, (windowWidth * 0.37) / fontScale);

  function getInputProps(name: DiameterName) {
    return {
      label: DIAMETER_LABELS[name],
      prefix: DIAMETER_LABELS[name],
      unit: 'cm',
      // "142.25" does not fit a narrow box at the full size.
      variant: texts[name].length * fontScale > 4 ? 'heading' : 'figure',
      keyboardType: 'decimal-pad',
      value: texts[name],
      style: [styles.input, !crossSection && layout.fill],
      onChangeText: (text: string) => onChangeText(name, text),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName((currentName) => (currentName === name ? null : currentName)),
    } satisfies InputBoxProps;
  }

  return (
    <Column>
      <Row gap="md">
        <View style={[styles.inputs, !crossSection && layout.row]}>
          <InputBox
            {...getInputProps('d1Cm')}
            ref={firstInputRef}
            autoFocus={autoFocus}
            returnKeyType="next"
            submitBehavior="submit"
            inputAccessoryViewButtonLabel={t('common.next')}
            onSubmitEditing={() => secondInputRef.current?.focus()}
          />
          <InputBox {...getInputProps('d2Cm')} ref={secondInputRef} returnKeyType="done" />
        </View>
        {crossSection && (
          <CrossSection
            size={crossSectionSize}
            aspectRatio={aspectRatio}
            overBark={crossSection.overBark}
          >
            <DiameterAxes aspectRatio={aspectRatio} focusedName={focusedName} />
          </CrossSection>
        )}
      </Row>
      {DIAMETER_NAMES.map((name) => (
        <DiameterErrorMessage
          key={name}
          label={DIAMETER_LABELS[name]}
          text={texts[name]}
          error={errors[name]}
          limits={limits}
          isFocused={focusedName === name}
        />
      ))}
      {exceedsRatio && <Message severity="warning" text={t('stump.ratioWarning')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  inputs: { flex: 1, gap: spacing.sm },
  input: { minHeight: 62 },
});
