import { useState } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/map/map-view';
import { OfflineBanner } from '@/components/map/offline-banner';
import { useStumpForm } from '@/components/stump-form/stump-form-context';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { layout, useSurfaceStyles } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/query-content';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useOtherPins } from '@/lib/data/stumps';
import type { MapPin } from '@/lib/geo/clustering';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { StumpLocation } from '@/lib/model/stump';
import { useAppNavigation } from '@/lib/navigation/routes';

export function LocationPickerScreen() {
  const { form, inventory } = useStumpForm();
  return (
    <QueryScreen query={useOtherPins(inventory.id, form.getValues('id'))}>
      {(otherPins) => <LocationPicker otherPins={otherPins} />}
    </QueryScreen>
  );
}

function LocationPicker({ otherPins }: { otherPins: MapPin[] }) {
  const { t, formatCoordinates } = useLocalizer();
  const surfaces = useSurfaceStyles();
  const navigation = useAppNavigation();
  const { form } = useStumpForm();
  const [stump] = useState(() => form.getValues());
  const [pickedLocation, setPickedLocation] = useState<StumpLocation | null>(null);
  const releaseGuard = useDiscardGuard(pickedLocation !== null);
  const location = pickedLocation ?? stump.location;

  function confirmLocation() {
    form.setValue('location', pickedLocation, { shouldDirty: true });
    releaseGuard();
    navigation.popTo('StumpForm');
  }

  return (
    <Screen>
      <ScreenHeader title={t('location.setOnMap')} exit="close" />
      <OfflineBanner />
      <MapView
        pins={otherPins}
        selectedPin={location && { id: stump.id, number: stump.number, location }}
        initialPosition={stump.location}
        onPickPosition={(position) =>
          setPickedLocation({ ...position, source: 'map', accuracyM: null })
        }
        renderCard={({ canPickPosition }) => (
          <View style={[surfaces.card, surfaces.cardPadding, layout.centered]}>
            {location && <AppText variant="heading">{formatCoordinates(location)}</AppText>}
            <AppText variant="secondary" style={layout.centeredText}>
              {t(canPickPosition ? 'map.picker.tapHint' : 'map.picker.zoomHint')}
            </AppText>
          </View>
        )}
      />
      <ScreenFooter>
        <Button
          label={t('map.picker.confirm')}
          disabled={!pickedLocation}
          onPress={confirmLocation}
        />
      </ScreenFooter>
    </Screen>
  );
}
