import { useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InputHandle } from '@/components/ui/input-box';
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

import { DiameterErrorMessage } from './diameter-error-message';
import { DIAMETER_LABELS, DiameterInput } from './diameter-input';
import { LiveCrossSection } from './live-cross-section';

const DIAMETER_NAMES = ['d1Cm', 'd2Cm'] as const;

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
  const secondInputRef = useRef<InputHandle>(null);
  const [focusedName, setFocusedName] = useState<DiameterName | null>(null);
  const { diameters, errors, exceedsRatio } = validation;
  const isInRow = !crossSection;

  return (
    <Column>
      <Row gap="md">
        <View style={[styles.inputs, isInRow && layout.row]}>
          <DiameterInput
            ref={firstInputRef}
            autoFocus={autoFocus}
            name="d1Cm"
            text={texts.d1Cm}
            isInRow={isInRow}
            onChangeText={onChangeText}
            setFocusedName={setFocusedName}
            onNext={() => secondInputRef.current?.focus()}
          />
          <DiameterInput
            ref={secondInputRef}
            name="d2Cm"
            text={texts.d2Cm}
            isInRow={isInRow}
            onChangeText={onChangeText}
            setFocusedName={setFocusedName}
          />
        </View>
        {crossSection && (
          <LiveCrossSection
            diameters={diameters}
            overBark={crossSection.overBark}
            focusedName={focusedName}
          />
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
});
