import { FormField, OptionCard, Stack } from '../../../components';
import { StepIntro } from './StepIntro';

const ROLE_OPTIONS = [
  {
    role: 'player',
    icon: 'run-fast',
    title: "I'm a player",
    subtitle: 'Book fields, join teams and find opponents.',
  },
  {
    role: 'owner',
    icon: 'stadium-variant',
    title: "I'm an owner",
    subtitle: 'List your fields, take deposits and run tournaments.',
  },
];

export function RoleStep({ form }) {
  return (
    <>
      <StepIntro icon="soccer" title="Welcome to Kickslot">
        How will you use it? You can't change this later.
      </StepIntro>
      <FormField form={form} name="role">
        {({ value, onChange }) => (
          <Stack gap="md" role="radiogroup" aria-label="Role">
            {ROLE_OPTIONS.map(({ role, ...option }) => (
              <OptionCard
                key={role}
                {...option}
                isSelected={role === value}
                onPress={() => onChange(role)}
              />
            ))}
          </Stack>
        )}
      </FormField>
    </>
  );
}
