import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { MapPin } from '../../components/MapPin';

const KM_PER_DEGREE = 111;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function computeRegion(centre, radiusKm) {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((centre.lat * Math.PI) / 180);
  return { ...toLatLng(centre), latitudeDelta, longitudeDelta };
}

export function MapView({ centre, radiusKm, markers, onMarkerPress, onPress }) {
  const mapRef = useRef(null);
  const previousCentreRef = useRef(centre);
  const { dark } = useTheme();
  const { lat, lng } = centre;

  // A new centre keeps the user's zoom level. At mount, `animateCamera` would copy a zoom level
  // that `initialRegion` may not have set yet.
  useEffect(() => {
    const previous = previousCentreRef.current;
    if (previous.lat !== lat || previous.lng !== lng) {
      previousCentreRef.current = { lat, lng };
      mapRef.current.animateCamera({ center: toLatLng({ lat, lng }) });
    }
  }, [lat, lng]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <NativeMapView
      // The region and, on Android, the colour scheme are read only at creation.
      key={`${radiusKm}-${dark}`}
      ref={mapRef}
      initialRegion={computeRegion(centre, radiusKm)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={handlePress}
      style={styles.map}
    >
      {markers.map(
        ({ id, location, label, accessibilityLabel, isSelected }) => (
          <Marker
            key={id}
            coordinate={toLatLng(location)}
            anchor={CENTRE_ANCHOR}
            zIndex={isSelected ? 1 : 0}
            accessibilityLabel={accessibilityLabel}
            stopPropagation
            onPress={() => onMarkerPress?.(id)}
          >
            <MapPin label={label} isSelected={isSelected} />
          </Marker>
        ),
      )}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
