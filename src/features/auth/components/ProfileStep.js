import {
  CheckboxRow,
  FormField,
  FormTextField,
  Stack,
} from '../../../components';
import { NicknameField } from '../../account/components/NicknameField';
import { LegalLinks } from './LegalLinks';
import { StepIntro } from './StepIntro';

export function ProfileStep({ form }) {
  return (
    <>
      <StepIntro icon="tshirt-crew" title="What do we call you?">
        Others see these names, never your email.
      </StepIntro>
      <NicknameField
        form={form}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        form={form}
        name="username"
        label="Username"
        icon="at"
        hint="Unique to you. People use it to find and invite you."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Stack gap="lg">
        <FormField form={form} name="confirmsAge">
          {input => <CheckboxRow label="I am 14 or over" {...input} />}
        </FormField>
        <FormField form={form} name="acceptsTerms">
          {input => (
            <CheckboxRow
              label="I accept the terms and the privacy policy"
              {...input}
            />
          )}
        </FormField>
        <LegalLinks />
      </Stack>
    </>
  );
}
