import { FormTextField } from '../../../components';

export function CustomerFields({ form, hasUsername = true }) {
  return (
    <>
      <FormTextField
        form={form}
        name="customerName"
        label="Customer name"
        placeholder="A person or a team"
        autoCapitalize="words"
        maxLength={60}
      />
      <FormTextField
        form={form}
        name="customerPhone"
        label="Phone"
        hint="You can leave this empty for a walk-in."
        keyboardType="phone-pad"
        maxLength={30}
      />
      {hasUsername && (
        <FormTextField
          form={form}
          name="username"
          label="Kickslot username (optional)"
          hint="We'll invite them to add it to their bookings."
          icon="at"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={30}
        />
      )}
    </>
  );
}
