import { useState } from 'react';
import { OptionCard, Stack, Text, TextField } from '../../../components';

const MAX_VISIBLE_COUNT = 6;

const normalizeText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** A radio group of regions. A long list shows its first rows and the selection, and a search. */
export function RegionPicker({ regions, selectedId, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const matchingRegions = regions.filter(({ name, city }) =>
    normalizeText(`${name} ${city}`).includes(normalizeText(searchText)),
  );
  const visibleRegions = matchingRegions.filter(
    ({ id }, index) => index < MAX_VISIBLE_COUNT || id === selectedId,
  );
  return (
    <Stack gap="sm">
      {regions.length > MAX_VISIBLE_COUNT && (
        <TextField
          aria-label="Search cities"
          placeholder="Search cities"
          icon="magnify"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Stack gap="sm" role="radiogroup" aria-label="Region">
        {visibleRegions.map(region => (
          <OptionCard
            key={region.id}
            title={region.name}
            subtitle={region.city === region.name ? null : region.city}
            isSelected={region.id === selectedId}
            onPress={() => onSelect(region)}
          />
        ))}
      </Stack>
      {matchingRegions.length === 0 && (
        <Text color="muted" align="center">
          Kickslot isn't there yet. Try a nearby city.
        </Text>
      )}
      {matchingRegions.length > visibleRegions.length && (
        <Text variant="detail" color="muted" align="center">
          Search to see {matchingRegions.length - visibleRegions.length} more.
        </Text>
      )}
    </Stack>
  );
}
