import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useSearchFieldsInfiniteQuery } from '../../../api';
import {
  Chip,
  ChipScroller,
  EmptyState,
  IconButton,
} from '../../../components';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { useServices } from '../../../services/ServicesContext';
import { selectPosition } from '../../../store/sessionSlice';
import { joinDetails } from '../../../utils/text';
import { useAccount } from '../../account/useAccount';
import {
  EMPTY_FILTERS,
  FILTER_NAMES,
  FILTER_TITLES,
  MAX_RADIUS_KM,
  formatFilters,
  formatRadius,
  hasActiveFilter,
} from '../searchFilters';
import { FieldCard } from './FieldCard';
import { FieldList } from './FieldList';
import { FieldMap } from './FieldMap';
import { FilterSheet } from './FilterSheet';

// The API's largest page.
const MAP_FIELD_LIMIT = 100;

function FilterChips({ labels, favouritesOnly, onPress, onToggleFavourites }) {
  return (
    <ChipScroller>
      <Chip
        role="checkbox"
        label="Favourites"
        aria-label="Favourites"
        icon={favouritesOnly ? 'heart' : 'heart-outline'}
        isSelected={favouritesOnly}
        onPress={onToggleFavourites}
      />
      {FILTER_NAMES.map(name => (
        <Chip
          key={name}
          label={labels[name] ?? FILTER_TITLES[name]}
          aria-label={`${FILTER_TITLES[name]}: ${labels[name] ?? 'any'}`}
          isSelected={Boolean(labels[name])}
          trailingIcon={labels[name] ? undefined : 'chevron-down'}
          onPress={() => onPress(name)}
        />
      ))}
    </ChipScroller>
  );
}

function NoFields({ regionName, filters, onChange }) {
  const clearFilters = () => onChange(EMPTY_FILTERS);
  const { favouritesOnly, ...otherFilters } = filters;
  if (favouritesOnly && !hasActiveFilter(otherFilters)) {
    return (
      <EmptyState
        icon="heart-outline"
        title="No favourites yet"
        message="Open a field and tap its heart to keep it here."
        actionLabel="Show all fields"
        onAction={clearFilters}
      />
    );
  }
  return hasActiveFilter(filters) ? (
    <EmptyState
      icon="magnify"
      title="No fields match"
      message="Try another day, a wider time window or fewer filters."
      actionLabel="Clear filters"
      onAction={clearFilters}
    />
  ) : (
    <EmptyState
      icon="soccer-field"
      title="No fields here yet"
      message={`No venue in ${regionName} takes bookings yet. Look further away, or change your region in Settings.`}
      actionLabel={`Search within ${formatRadius(MAX_RADIUS_KM)}`}
      onAction={() => onChange({ ...filters, radius: MAX_RADIUS_KM })}
    />
  );
}

/**
 * The filters with their results, as a list or a map. It fills a Screen.
 *
 * @param {object} props
 * @param {(header: {areaLabel: string, actions: object}) => object} props.renderHeader
 * @param {(field: {fieldId: string, date?: string, distanceKm: number}) => void} props.onFieldPress
 * @param {(period: {fieldId: string, start: string, end: string}) => void} props.onSlotPress
 */
export function FieldSearch({ renderHeader, onFieldPress, onSlotPress }) {
  const { MapView } = useServices();
  const { region } = useAccount();
  const position = useSelector(selectPosition);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isMapShown, setIsMapShown] = useState(false);
  const sheet = useSheetSelection(FILTER_NAMES);
  const query = useSearchFieldsInfiniteQuery({
    ...filters,
    ...position,
    limit: isMapShown ? MAP_FIELD_LIMIT : undefined,
  });
  const labels = formatFilters(filters);
  const toggleFavourites = () =>
    setFilters({
      ...filters,
      favouritesOnly: filters.favouritesOnly ? undefined : true,
    });

  const renderCard = field => (
    <FieldCard
      field={field}
      date={filters.date}
      isCompact={isMapShown}
      onPress={() =>
        onFieldPress({
          fieldId: field.id,
          date: filters.date,
          distanceKm: field.distanceKm,
        })
      }
      onSlotPress={({ start, end }) =>
        onSlotPress({ fieldId: field.id, start, end })
      }
    />
  );
  const empty = (
    <NoFields
      regionName={region.name}
      filters={filters}
      onChange={setFilters}
    />
  );
  const actions = (
    <>
      {MapView && (
        <IconButton
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          label={isMapShown ? 'Show list' : 'Show map'}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      )}
      <IconButton
        icon="tune-variant"
        label="Filters"
        variant={hasActiveFilter(filters) ? 'primary' : 'default'}
        onPress={() => sheet.open(FILTER_NAMES)}
      />
    </>
  );

  return (
    <>
      {renderHeader({
        areaLabel: joinDetails(region.name, labels.radius),
        actions,
      })}
      <FilterChips
        labels={labels}
        favouritesOnly={filters.favouritesOnly}
        onPress={name => sheet.open([name])}
        onToggleFavourites={toggleFavourites}
      />
      {isMapShown ? (
        <FieldMap
          query={query}
          centre={position ?? region.centre}
          renderCard={renderCard}
          empty={empty}
        />
      ) : (
        <FieldList
          query={query}
          hasTimeFilter={Boolean(labels.date || labels.time)}
          renderCard={renderCard}
          empty={empty}
        />
      )}
      <FilterSheet
        names={sheet.item}
        isVisible={sheet.isVisible}
        filters={filters}
        onChange={changes => setFilters({ ...filters, ...changes })}
        onClose={sheet.close}
      />
    </>
  );
}
