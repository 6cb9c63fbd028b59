import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { CaptureFailureMessage } from '@/components/map/capture-failure-message';
import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { ButtonRow, Column, Row } from '@/components/ui/layout';
import { Message } from '@/components/ui/message';
import { MAX_GOOD_ACCURACY_M } from '@/constants/limits';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useLiveFix, type LocationCapture } from '@/lib/data/location';
import { joinDetails } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { isInaccurateFix } from '@/lib/model/stump';
import { useAppNavigation } from '@/lib/navigation/routes';

import { useStumpForm } from './stump-form-context';

const MIN_BUTTON_WIDTH = 130;

export function LocationField({ capture }: { capture: LocationCapture }) {
  const { t, describeAccuracy, formatCoordinates } = useLocalizer();
  const navigation = useAppNavigation();
  const { form } = useStumpForm();
  const location = useWatch({ control: form.control, name: 'location' });
  const buttonStyle = {
    paddingHorizontal: spacing.sm,
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
  };
  const isInaccurate = location !== null && isInaccurateFix(location);

  function removeLocation() {
    capture.cancel();
    form.setValue('location', null, { shouldDirty: true });
  }

  function openPicker() {
    capture.cancel();
    Keyboard.dismiss();
    navigation.navigate('LocationPicker');
  }

  return (
    <Column>
      <Row style={styles.header}>
        <AppText variant="caption">{t('location.title')}</AppText>
        {location ? (
          <>
            <AppText variant="secondary" color="onSurface" style={styles.value}>
              {formatCoordinates(location)} ·{' '}
              <AppText
                variant="secondary"
                color={isInaccurate ? 'warning' : 'primary'}
                style={styles.accuracy}
              >
                {describeAccuracy(location)}
              </AppText>
            </AppText>
            <IconButton
              icon="x-circle"
              label={t('location.remove')}
              color="onSurfaceVariant"
              style={styles.removeButton}
              onPress={removeLocation}
            />
          </>
        ) : (
          <AppText variant="secondary" style={styles.value}>
            {t('location.notCaptured')}
          </AppText>
        )}
      </Row>
      <ButtonRow>
        <Button
          variant="outlined"
          icon="crosshair"
          label={t(capture.isCapturing ? 'location.capturing' : 'location.capture')}
          isBusy={capture.isCapturing}
          style={buttonStyle}
          onPress={capture.start}
        />
        <Button
          variant="outlined"
          icon="map-pin"
          label={t('location.setOnMap')}
          style={buttonStyle}
          onPress={openPicker}
        />
      </ButtonRow>
      {capture.failure && (
        <CaptureFailureMessage failure={capture.failure} messageGroup="location" />
      )}
      {isInaccurate && (
        <Message
          severity="warning"
          text={t('location.poorAccuracy', { limit: MAX_GOOD_ACCURACY_M })}
        />
      )}
      <LiveFixText hasCaptured={capture.hasCaptured} />
    </Column>
  );
}

/** The only part of the form that a new fix re-renders. */
function LiveFixText({ hasCaptured }: { hasCaptured: boolean }) {
  const { t, describeAccuracy, formatCoordinates } = useLocalizer();
  const fix = useLiveFix(hasCaptured);
  if (!fix) return null;
  return (
    <AppText variant="footnote">
      {t('location.liveFix', {
        fix: joinDetails([formatCoordinates(fix), describeAccuracy({ ...fix, source: 'gps' })]),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // As tall as the remove button, so the buttons below do not move when a fix arrives.
  header: { minHeight: MIN_TOUCH_TARGET, marginTop: -spacing.md, marginBottom: -spacing.sm },
  value: { flex: 1, textAlign: 'right' },
  accuracy: { fontWeight: '600' },
  removeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
