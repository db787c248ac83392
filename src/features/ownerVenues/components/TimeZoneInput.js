import { useState } from 'react';
import { useListTimeZonesQuery } from '../../../api';
import {
  BottomSheet,
  OptionCard,
  QueryState,
  SelectField,
  Stack,
  Text,
  TextField,
} from '../../../components';

const MAX_VISIBLE_COUNT = 6;

const formatTimeZone = timeZone =>
  timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');

function TimeZoneSearch({ value, onSelect }) {
  const query = useListTimeZonesQuery();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const isMatch = timeZone =>
    searchTerm
      ? formatTimeZone(timeZone).toLowerCase().includes(searchTerm)
      : timeZone === value;
  return (
    <>
      <TextField
        aria-label="Search time zones"
        placeholder="Search for a city"
        icon="magnify"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState query={query}>
        {({ items }) => (
          <Stack gap="sm" role="radiogroup">
            {items
              .filter(isMatch)
              .slice(0, MAX_VISIBLE_COUNT)
              .map(timeZone => (
                <OptionCard
                  key={timeZone}
                  title={formatTimeZone(timeZone)}
                  isSelected={timeZone === value}
                  onPress={() => onSelect(timeZone)}
                />
              ))}
            {!items.some(isMatch) && (
              <Text color="muted" align="center">
                No match. Try the largest city that shares your time.
              </Text>
            )}
          </Stack>
        )}
      </QueryState>
    </>
  );
}

export function TimeZoneInput({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Time zone"
        icon="earth"
        valueText={formatTimeZone(value)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title="Time zone"
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <TimeZoneSearch
          value={value}
          onSelect={timeZone => {
            onChange(timeZone);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
