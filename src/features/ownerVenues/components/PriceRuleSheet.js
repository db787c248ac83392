import { useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../../api';
import {
  BottomSheet,
  Button,
  FormField,
  FormTextField,
  Notice,
  Row,
  Stack,
  SubmitButton,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { HourRangeInput } from './HourRangeInput';
import { WeekdayInput } from './WeekdayInput';

const NEW_RULE = {
  weekdays: [1, 2, 3, 4, 5],
  startHour: 18,
  endHour: 22,
  multiplier: '',
};

/** The API validates the whole list, and names an input as `rules.2.multiplier`. */
const removeListPrefix = error => ({
  ...error,
  validationErrors: error.validationErrors?.map(({ field, message }) => ({
    field: field.replace(/^rules\.\d+\./, ''),
    message,
  })),
});

/** Edits `rule`, or a new rule without one. Give each opening a new `key`. */
export function PriceRuleSheet({ rule, isVisible, onSave, onDelete, onClose }) {
  const form = useApiForm({
    defaultValues: rule ?? NEW_RULE,
    onSubmit: values =>
      onSave(values).then(onClose, error =>
        Promise.reject(removeListPrefix(error)),
      ),
  });
  const [deleteRule, isDeleting] = useAsyncAction(
    () => onDelete().then(onClose),
    error => form.setError('root', { message: getErrorMessage(error) }),
  );
  const [startHour, endHour] = useWatch({
    control: form.control,
    name: ['startHour', 'endHour'],
  });

  function changeHours(newStartHour, newEndHour) {
    form.setValue('startHour', newStartHour);
    form.setValue('endHour', newEndHour);
  }

  return (
    <BottomSheet
      title={rule ? 'Edit rule' : 'New rule'}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Notice message={form.formError} />
          <Row>
            {rule && (
              <Button
                requiresNetwork
                variant="danger"
                label="Delete"
                aria-label="Delete rule"
                isLoading={isDeleting}
                isDisabled={form.isSubmitting}
                onPress={deleteRule}
              />
            )}
            <Stack fill>
              <SubmitButton
                form={form}
                label="Save rule"
                isDisabled={isDeleting}
              />
            </Stack>
          </Row>
        </>
      }
    >
      <FormTextField
        form={form}
        name="multiplier"
        label="Multiply the base price by"
        hint="1.5 is 50% more, and 0.8 is 20% off."
        placeholder="From 0.5 to 3"
        inputMode="decimal"
      />
      <FormField form={form} name="weekdays" label="Days">
        {input => <WeekdayInput {...input} />}
      </FormField>
      <HourRangeInput
        startLabel="From"
        endLabel="Until"
        startHour={startHour}
        endHour={endHour}
        onChange={changeHours}
      />
    </BottomSheet>
  );
}
