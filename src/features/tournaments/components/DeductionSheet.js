import { useDeductPointsMutation } from '../../../api';
import { FormField, FormTextField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { FormSheet } from './FormSheet';
import { StepperField } from './StepperField';
import { TeamChips } from './TeamChips';

export function DeductionSheet({ tournament, isVisible, onClose }) {
  const [deductPoints] = useDeductPointsMutation();
  const form = useApiForm({
    defaultValues: { teamId: null, points: 1, reason: '' },
    async onSubmit(pointDeductionRequest) {
      await deductPoints({
        tournamentId: tournament.id,
        pointDeductionRequest,
      }).unwrap();
      form.reset();
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Deduct points"
      submitLabel="Deduct"
      isVisible={isVisible}
      onClose={onClose}
    >
      <FormField form={form} name="teamId" label="Team">
        {input => <TeamChips tournament={tournament} {...input} />}
      </FormField>
      <StepperField form={form} name="points" label="Points" min={1} max={99} />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Unregistered player"
        hint="Everyone sees it under the table."
      />
    </FormSheet>
  );
}
