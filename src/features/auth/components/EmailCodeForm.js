import { StyleSheet } from 'react-native';
import {
  FormField,
  Notice,
  ScreenBody,
  Stack,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntro } from './StepIntro';

/**
 * The `code` input of `form`, above its submit button in `children`. `onComplete` is called at the
 * last digit, and `onRequestCode` sends another code.
 */
export function EmailCodeForm({
  form,
  email,
  onComplete,
  onRequestCode,
  children,
}) {
  return (
    <ScreenBody style={styles.body}>
      <StepIntro icon="email-fast-outline" title="Check your email">
        We sent a 6-digit code to <Text>{email}</Text>. It works for 10 minutes.
      </StepIntro>
      <FormField form={form} name="code">
        {input => (
          <CodeInput
            {...input}
            isInvalid={Boolean(form.formState.errors.code)}
            onComplete={onComplete}
          />
        )}
      </FormField>
      <Stack gap="md">
        <Notice message={form.formError} />
        {children}
        <ResendCodeButton onRequestCode={onRequestCode} onResent={form.reset} />
      </Stack>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl } });
