import { Pressable, StyleSheet, View } from 'react-native';
import { MapPin } from '../../src/components/MapPin';

const KM_PER_DEGREE = 111;

/** A grid in place of map tiles, with the markers at their relative positions. */
export function MapView({ centre, radiusKm, markers, onMarkerPress, onPress }) {
  const latSpan = (2 * radiusKm) / KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((centre.lat * Math.PI) / 180);

  function handleClick({ clientX, clientY, currentTarget }) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPress?.({
      lat: centre.lat + (0.5 - (clientY - top) / height) * latSpan,
      lng: centre.lng + ((clientX - left) / width - 0.5) * lngSpan,
    });
  }

  const getMarkerPosition = ({ lat, lng }) => ({
    top: `${50 - ((lat - centre.lat) / latSpan) * 100}%`,
    left: `${50 + ((lng - centre.lng) / lngSpan) * 100}%`,
  });

  return (
    <View style={styles.map}>
      <div className="map-grid" data-testid="map" onClick={handleClick} />
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
          style={[styles.marker, getMarkerPosition(marker.location)]}
        >
          <MapPin label={marker.label} isSelected={marker.isSelected} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
});
