import { useWatch } from 'react-hook-form';
import {
  CheckboxRow,
  ChipGroup,
  FormField,
  OptionCard,
  Stack,
} from '../../../components';
import { TIE_BREAK_DESCRIPTIONS } from '../tournamentLabels';
import { StepperField } from './StepperField';

const FORMAT_OPTIONS = [
  {
    value: 'league',
    icon: 'table',
    title: 'League',
    subtitle: 'Everyone plays everyone. 3 points for a win, 1 for a draw.',
  },
  {
    value: 'knockout',
    icon: 'tournament',
    title: 'Knockout',
    subtitle: 'Winners go through. A draw goes to penalties.',
  },
];
const TIE_BREAK_OPTIONS = [
  { value: 'goal_difference', label: 'Goal difference' },
  { value: 'head_to_head', label: 'Head-to-head' },
];

/** The inputs that are fixed once a tournament starts. */
export function RuleInputs({ form }) {
  const { format, tieBreak } = useWatch({ control: form.control });
  return (
    <>
      <FormField form={form} name="format" label="Format">
        {({ value, onChange }) => (
          <Stack gap="sm" role="radiogroup" aria-label="Format">
            {FORMAT_OPTIONS.map(option => (
              <OptionCard
                key={option.value}
                {...option}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </Stack>
        )}
      </FormField>
      <StepperField
        form={form}
        name="maxTeamCount"
        label="Places for teams"
        min={2}
        max={32}
      />
      {format === 'league' && (
        <>
          <FormField form={form} name="isDoubleRoundRobin">
            {input => (
              <CheckboxRow label="Teams meet twice, home and away" {...input} />
            )}
          </FormField>
          <FormField
            form={form}
            name="tieBreak"
            label="When teams are level on points"
            hint={`By ${TIE_BREAK_DESCRIPTIONS[tieBreak]}.`}
          >
            {input => (
              <ChipGroup
                label="Tie-break"
                options={TIE_BREAK_OPTIONS}
                {...input}
              />
            )}
          </FormField>
        </>
      )}
    </>
  );
}
