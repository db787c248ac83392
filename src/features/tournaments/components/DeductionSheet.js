import { useDeductPointsMutation } from '../../../api';
import { FormTextField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { FormSheet } from './FormSheet';
import { StepperField } from './StepperField';

/** `selection` is a `useSheetSelection` of a team. */
export function DeductionSheet({ tournament, selection }) {
  const [deductPoints] = useDeductPointsMutation();
  const form = useApiForm({
    defaultValues: { points: 1, reason: '' },
    async onSubmit(values) {
      await deductPoints({
        tournamentId: tournament.id,
        pointDeductionRequest: { ...values, teamId: selection.item.id },
      }).unwrap();
      form.reset();
      selection.close();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Deduct from ${selection.item?.name}`}
      submitLabel="Deduct points"
      isVisible={selection.isVisible}
      onClose={selection.close}
    >
      <StepperField form={form} name="points" label="Points" min={1} max={99} />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Fielded an unregistered player"
        hint="Everyone sees it under the table."
      />
    </FormSheet>
  );
}
