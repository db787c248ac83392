import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Photo, Pill, useTopInset } from '../../../components';
import { radii, spacing } from '../../../theme';

const PHOTO_HEIGHT = 210;
// How far the next card covers the photos.
const CARD_OVERLAP = 56;

export function PhotoGallery({ field }) {
  const { width } = useWindowDimensions();
  const height = PHOTO_HEIGHT + useTopInset();
  const [photoIndex, setPhotoIndex] = useState(0);
  const photos = field.photos.length ? field.photos : [null];
  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        pagingEnabled
        focusable
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Photo
            key={index}
            image={photo}
            size="detail"
            fallbackKey={field.id}
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Pill
          tone="overlay"
          icon="image-multiple-outline"
          label={`${photoIndex + 1} of ${photos.length}`}
          style={styles.counter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    overflow: 'hidden',
    marginBottom: -CARD_OVERLAP,
    borderBottomLeftRadius: radii.xxl,
    borderBottomRightRadius: radii.xxl,
  },
  counter: { position: 'absolute', right: spacing.lg, bottom: CARD_OVERLAP },
});
