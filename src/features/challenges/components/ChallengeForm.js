import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCreateChallengeMutation } from '../../../api';
import {
  ChipGroup,
  DiscardGuard,
  FormField,
  FormTextField,
  Notice,
  Row,
  ScreenBody,
  Stack,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { LEVEL_OPTIONS } from '../challengeLabels';
import { SlotField } from './SlotField';
import { TeamPicker } from './TeamPicker';

const AGE_INPUTS = [
  { name: 'ageMin', label: 'Youngest age' },
  { name: 'ageMax', label: 'Oldest age' },
];

/** `teams` are the ones that the user captains, and `period` is the chosen slot, if any. */
export function ChallengeForm({ teams, period }) {
  const navigation = useNavigation();
  const [createChallenge] = useCreateChallengeMutation();
  const form = useApiForm({
    defaultValues: {
      teamId: teams[0].id,
      period: null,
      level: 'intermediate',
      ageMin: '20',
      ageMax: '35',
      note: '',
    },
    async onSubmit({ period: chosenPeriod, ...values }) {
      if (!chosenPeriod) {
        form.setError('period', { message: 'Pick a field and a time.' });
        return;
      }
      const challenge = await createChallenge({
        challengeRequest: { ...values, ...chosenPeriod },
      }).unwrap();
      navigation.replace('ChallengeMandate', { challengeId: challenge.id });
    },
  });
  const { setValue, clearErrors } = form;
  const { errors } = form.formState;

  useEffect(() => {
    if (period) {
      setValue('period', period, { shouldDirty: true });
      clearErrors();
    }
  }, [clearErrors, period, setValue]);

  return (
    <>
      <ScreenBody>
        <Stack gap="xl">
          <FormField form={form} name="teamId" label="Your team">
            {input => <TeamPicker teams={teams} {...input} />}
          </FormField>
          <FormField form={form} name="level" label="Level">
            {input => (
              <ChipGroup label="Level" options={LEVEL_OPTIONS} {...input} />
            )}
          </FormField>
          <Row gap="md" align="flex-start">
            {AGE_INPUTS.map(input => (
              <Stack fill key={input.name}>
                <FormTextField
                  selectTextOnFocus
                  form={form}
                  keyboardType="number-pad"
                  maxLength={2}
                  {...input}
                />
              </Stack>
            ))}
          </Row>
          <Stack gap="md">
            <SlotField period={period} error={errors.period?.message} />
            <Notice
              tone="accent"
              icon="timer-outline"
              message="The slot is held for up to 24 hours, and you pay nothing now. Next you authorise your half, which is charged only when a team accepts."
            />
          </Stack>
          <FormTextField
            multiline
            form={form}
            name="note"
            label="Note (optional)"
            placeholder="Friendly game, we bring the bibs"
          />
        </Stack>
      </ScreenBody>
      <SubmitFooter form={form} label="Post challenge" />
      <DiscardGuard form={form} />
    </>
  );
}
