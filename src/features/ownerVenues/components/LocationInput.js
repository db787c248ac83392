import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Stack } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { radii } from '../../../theme';

/** Sets `value` from a tap on the map or from the device. A build without maps has only the latter. */
export function LocationInput({ region, value, onChange }) {
  const { MapView, geolocation } = useServices();
  // The map follows the device's position, and stays still when it is tapped.
  const [centre, setCentre] = useState(value ?? region.centre);
  const [hasLocatingFailed, setHasLocatingFailed] = useState(false);

  function changeLocation({ lat, lng }) {
    setHasLocatingFailed(false);
    onChange({ lat, lng });
  }

  const [locateDevice, isLocating] = useAsyncAction(async () => {
    const position = await geolocation.getPosition();
    if (position) {
      setCentre(position);
      changeLocation(position);
    } else {
      setHasLocatingFailed(true);
    }
  });

  const marker = {
    id: 'complex',
    location: value,
    accessibilityLabel: 'Your complex',
    isSelected: true,
  };
  return (
    <Stack gap="sm">
      {MapView && (
        <View style={styles.map}>
          <MapView
            centre={centre}
            radiusKm={region.radiusKm / 2}
            markers={value ? [marker] : []}
            onPress={changeLocation}
          />
        </View>
      )}
      {!MapView && value && (
        <Notice
          tone="success"
          icon="map-marker-check"
          message={`Location set: ${value.lat.toFixed(4)}, ${value.lng.toFixed(4)}`}
        />
      )}
      {hasLocatingFailed && (
        <Notice
          tone="warning"
          message={`We couldn't find you. Allow location in your phone's settings${MapView ? ', or tap the map' : ''}.`}
        />
      )}
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label="Use my location"
        isLoading={isLocating}
        onPress={locateDevice}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, overflow: 'hidden', borderRadius: radii.lg },
});
