import { useDeferredValue, useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

import { CrossSection, DiameterAxes } from './cross-section';
import { DiameterErrorMessage } from './diameter-error-message';
import { DIAMETER_LABELS, DiameterInput } from './diameter-input';

const DIAMETER_NAMES = ['d1Cm', 'd2Cm'] as const;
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
  const isInRow = !crossSection;
  // Deferred, so that a keystroke updates the figures first and the drawing right after them.
  const aspectRatio = useDeferredValue(
    diameters ? Number(diameters.d1Cm) / Number(diameters.d2Cm) : 1,
  );
  const crossSectionSize = Math.min(MAX_CROSS_SECTION_SIZE, (windowWidth * 0.37) / fontScale);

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
});
