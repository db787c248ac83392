import { Chip, ChipScroller, Row } from '../../../components';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { FilterSheet } from '../../fields/components/FilterSheet';
import { FILTER_TITLES, formatFilters } from '../../fields/searchFilters';
import { LEVEL_OPTIONS } from '../challengeLabels';

const LEVEL_FILTER_OPTIONS = [{ label: 'All levels' }, ...LEVEL_OPTIONS];
const SHEET_FILTER_NAMES = ['date', 'format'];

/** `filters` are `{level?, format?, date?}`, and `onChange` receives the changed ones. */
export function ChallengeFilters({ filters, onChange }) {
  const sheet = useSheetSelection('date');
  const filterTexts = formatFilters(filters);
  return (
    <>
      <ChipScroller>
        <Row role="radiogroup" aria-label="Level">
          {LEVEL_FILTER_OPTIONS.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={filters.level === value}
              onPress={() => onChange({ level: value })}
            />
          ))}
        </Row>
        {SHEET_FILTER_NAMES.map(name => (
          <Chip
            key={name}
            label={filterTexts[name] ?? FILTER_TITLES[name]}
            trailingIcon="chevron-down"
            isSelected={filters[name] !== undefined}
            onPress={() => sheet.open(name)}
          />
        ))}
      </ChipScroller>
      <FilterSheet
        names={[sheet.item]}
        isVisible={sheet.isVisible}
        filters={filters}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
