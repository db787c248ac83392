import { ChipGroup } from '../../../components';
import { listEntries } from '../tournamentLabels';

/** Chooses one of the admitted teams. `value` is its id. */
export function TeamChips({ tournament, value, onChange }) {
  const options = listEntries(tournament, 'admitted').map(({ team }) => ({
    value: team.id,
    label: team.name,
  }));
  return (
    <ChipGroup
      label="Team"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
