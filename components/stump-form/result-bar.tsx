import { StyleSheet, View } from 'react-native';

import { StumpKeyFigures } from '@/components/calculation/stump-key-figures';
import { Button, IconButton } from '@/components/ui/button';
import { ButtonRow, layout, Row } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useAppNavigation } from '@/lib/navigation/routes';

import { useStumpForm } from './stump-form-context';
import { useDiameterFieldProps } from './use-diameter-field-props';
import { useLiveCalculation } from './use-live-calculation';

interface ResultBarProps {
  isSaving: boolean;
  onSave: () => void;
  onSaveAndNext: () => void;
}

/** The live figures and the save buttons. */
export function ResultBar({ isSaving, onSave, onSaveAndNext }: ResultBarProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { inventory, savedStump } = useStumpForm();
  const { diameters } = useDiameterFieldProps().validation;
  const calculation = useLiveCalculation(diameters);
  const isInvalid = calculation === null;

  return (
    <>
      <Row>
        <View style={layout.fill}>
          <StumpKeyFigures calculation={calculation} currency={inventory.currency} />
        </View>
        <IconButton
          icon="info"
          label={t('calculation.title')}
          style={styles.infoButton}
          onPress={() => navigation.navigate('Breakdown')}
        />
      </Row>
      {savedStump ? (
        <Button label={t('common.save')} disabled={isInvalid} isBusy={isSaving} onPress={onSave} />
      ) : (
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('common.save')}
            disabled={isInvalid}
            style={styles.saveButton}
            onPress={onSave}
          />
          <Button
            label={t('stump.saveAndNext')}
            disabled={isInvalid}
            isBusy={isSaving}
            style={styles.nextButton}
            onPress={onSaveAndNext}
          />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  infoButton: { marginRight: -spacing.md },
  saveButton: { flexGrow: 1 },
  nextButton: { flexGrow: 2, maxWidth: '100%' },
});
