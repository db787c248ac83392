import {
  BottomSheet,
  Button,
  ChipGroup,
  Row,
  Stack,
  Text,
} from '../../../components';
import { FORMAT_OPTIONS, SURFACE_OPTIONS } from '../fieldLabels';
import {
  EMPTY_FILTERS,
  FILTER_TITLES,
  MAX_RADIUS_KM,
  formatRadius,
  hasActiveFilter,
} from '../searchFilters';
import { DateFilter } from './DateFilter';
import { TimeFilter } from './TimeFilter';

const OPTIONS_BY_FILTER = {
  surface: [{ label: 'Any surface' }, ...SURFACE_OPTIONS],
  format: [{ label: 'Any format' }, ...FORMAT_OPTIONS],
  radius: [
    { label: 'My region' },
    ...[2, 5, 10, 25, MAX_RADIUS_KM].map(value => ({
      value,
      label: formatRadius(value),
    })),
  ],
};

function FilterInput({ name, filters, onChange }) {
  if (name === 'date') {
    return (
      <DateFilter value={filters.date} onChange={date => onChange({ date })} />
    );
  }
  if (name === 'time') {
    return <TimeFilter value={filters} onChange={onChange} />;
  }
  return (
    <ChipGroup
      label={FILTER_TITLES[name]}
      options={OPTIONS_BY_FILTER[name]}
      value={filters[name]}
      onChange={value => onChange({ [name]: value })}
    />
  );
}

/** Edits the filters in `names`. `onChange` receives the changed values at once. */
export function FilterSheet({ names, isVisible, filters, onChange, onClose }) {
  const hasManyFilters = names.length > 1;
  const closesOnChange = !names.includes('time');

  function applyChanges(changes) {
    onChange(changes);
    if (closesOnChange) {
      onClose();
    }
  }

  const footer = (
    <Row>
      {hasManyFilters && hasActiveFilter(filters) && (
        <Button
          variant="secondary"
          label="Reset"
          aria-label="Reset filters"
          onPress={() => onChange(EMPTY_FILTERS)}
        />
      )}
      <Stack fill>
        <Button label="Show fields" onPress={onClose} />
      </Stack>
    </Row>
  );
  return (
    <BottomSheet
      title={hasManyFilters ? 'Filters' : FILTER_TITLES[names[0]]}
      isVisible={isVisible}
      onClose={onClose}
      footer={closesOnChange ? null : footer}
    >
      {names.map(name => (
        <Stack key={name} gap="sm">
          {hasManyFilters && (
            <Text variant="caption" color="muted">
              {FILTER_TITLES[name]}
            </Text>
          )}
          <FilterInput name={name} filters={filters} onChange={applyChanges} />
        </Stack>
      ))}
    </BottomSheet>
  );
}
