import { useState } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { listPageItems } from '../../../api';
import { QueryState, Stack } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatShortMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { getLowestPrice } from '../slots';

const MIN_RADIUS_KM = 1;
// Keeps the farthest marker off the map's edge.
const RADIUS_MARGIN = 1.2;

/** One marker per complex, with its lowest hourly price. */
function buildMarkers(fields, selectedComplexId) {
  const complexIds = new Set(fields.map(field => field.complex.id));
  return Array.from(complexIds, id => {
    const complexFields = fields.filter(field => field.complex.id === id);
    const [{ complex, currency }] = complexFields;
    const price = Math.min(...complexFields.map(getLowestPrice));
    const label = formatShortMoney(price, currency);
    return {
      id,
      label,
      location: complex.location,
      accessibilityLabel: `${complex.name}, ${formatCount(complexFields.length, 'field')} from ${label}`,
      isSelected: id === selectedComplexId,
    };
  });
}

/** `fields` is not empty, and is ordered by distance. */
function MapWithCards({ fields, centre, renderCard }) {
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const [pressedComplexId, setPressedComplexId] = useState(null);
  const { complex } =
    fields.find(field => field.complex.id === pressedComplexId) ?? fields[0];
  const complexFields = fields
    .filter(field => field.complex.id === complex.id)
    .sort((first, second) => getLowestPrice(first) - getLowestPrice(second));
  // With several fields, the next card's edge shows that the row scrolls.
  const cardWidth =
    width - 2 * spacing.lg - (complexFields.length > 1 ? spacing.lg : 0);
  const farthestKm = fields[fields.length - 1].distanceKm;
  return (
    <Stack fill>
      <MapView
        centre={centre}
        radiusKm={Math.max(MIN_RADIUS_KM, farthestKm * RADIUS_MARGIN)}
        markers={buildMarkers(fields, complex.id)}
        onMarkerPress={setPressedComplexId}
      />
      <FlatList
        key={complex.id}
        horizontal
        data={complexFields}
        renderItem={({ item }) => (
          <View style={{ width: cardWidth }}>{renderCard(item)}</View>
        )}
        snapToInterval={cardWidth + spacing.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.cards}
        contentContainerStyle={styles.cardsContent}
      />
    </Stack>
  );
}

export function FieldMap({ query, empty, ...props }) {
  return (
    <QueryState query={query}>
      {data => {
        const fields = listPageItems(data);
        return fields.length ? (
          <MapWithCards fields={fields} {...props} />
        ) : (
          empty
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 0, flexShrink: 0 },
  cardsContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
