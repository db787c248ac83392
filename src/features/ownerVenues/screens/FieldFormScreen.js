import { StyleSheet } from 'react-native';
import { useCreateFieldMutation, useUpdateFieldMutation } from '../../../api';
import {
  ChipGroup,
  DiscardGuard,
  FormField,
  FormTextField,
  Notice,
  ScreenBody,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { spacing } from '../../../theme';
import { formatMoneyInput } from '../../../utils/money';
import { FORMAT_OPTIONS, SURFACE_OPTIONS } from '../../fields/fieldLabels';
import { FieldActivationButton } from '../components/FieldActivationButton';
import { VenueScreen } from '../components/VenueScreen';
import { useComplexMutation } from '../useComplexMutation';

function FieldForm({ complex, field, onSaved }) {
  const createField = useComplexMutation(useCreateFieldMutation);
  const updateField = useComplexMutation(useUpdateFieldMutation);
  const form = useApiForm({
    defaultValues: {
      name: field?.name ?? `Field ${complex.fields.length + 1}`,
      surface: field?.surface ?? 'artificial',
      format: field?.format ?? 5,
      basePrice: field
        ? formatMoneyInput(field.basePrice, complex.currency)
        : '',
    },
    onSubmit: async fieldRequest => {
      await (field
        ? updateField({ fieldId: field.id, fieldRequest })
        : createField({ complexId: complex.id, fieldRequest }));
      onSaved();
    },
  });
  return (
    <>
      <ScreenBody style={styles.body}>
        {field?.isActive === false && (
          <Notice
            tone="warning"
            message="This field is inactive and takes no new bookings."
          />
        )}
        <FormTextField
          form={form}
          name="name"
          label="Field name"
          autoCapitalize="words"
          maxLength={40}
        />
        <FormField form={form} name="surface" label="Surface">
          {input => (
            <ChipGroup label="Surface" options={SURFACE_OPTIONS} {...input} />
          )}
        </FormField>
        <FormField form={form} name="format" label="Format">
          {input => (
            <ChipGroup label="Format" options={FORMAT_OPTIONS} {...input} />
          )}
        </FormField>
        <FormTextField
          form={form}
          name="basePrice"
          label={`Price per hour (${complex.currency})`}
          hint={
            field
              ? 'Players pay the management fee on top. Existing bookings keep their price.'
              : "What you earn. Players pay Kickslot's management fee on top."
          }
          inputMode="decimal"
        />
        {field && <FieldActivationButton field={field} />}
      </ScreenBody>
      <SubmitFooter form={form} label="Save field" />
      <DiscardGuard form={form} />
    </>
  );
}

/** Edits the field `fieldId`, or adds one to the complex `complexId`. */
export function FieldFormScreen({ navigation, route }) {
  const { complexId, fieldId } = route.params;
  return (
    <VenueScreen
      title={fieldId ? 'Edit field' : 'New field'}
      complexId={complexId}
      fieldId={fieldId}
    >
      {({ complex, field }) => (
        <FieldForm
          complex={complex}
          field={field}
          onSaved={navigation.goBack}
        />
      )}
    </VenueScreen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.lg } });
