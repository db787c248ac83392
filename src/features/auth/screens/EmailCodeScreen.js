import { StyleSheet } from 'react-native';
import { useSignInWithEmailMutation } from '../../../api';
import {
  Button,
  FormField,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
  Text,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { spacing } from '../../../theme';
import { DarkThemeProvider } from '../../../theme/ThemeProvider';
import { CodeInput } from '../components/CodeInput';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { StepIntro } from '../components/StepIntro';
import { useSignIn } from '../useSignIn';

export function EmailCodeScreen({ route }) {
  const { email } = route.params;
  const signIn = useSignIn();
  const [signInWithEmail] = useSignInWithEmailMutation();
  const form = useApiForm({
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const emailSignInRequest = { email, code };
      await signIn(await signInWithEmail({ emailSignInRequest }).unwrap());
    },
  });

  return (
    <DarkThemeProvider>
      <Screen>
        <ScreenHeader title="Sign in" />
        <ScreenBody style={styles.body}>
          <StepIntro icon="email-fast-outline" title="Check your email">
            We sent a 6-digit code to <Text>{email}</Text>. It works for 10
            minutes.
          </StepIntro>
          <FormField form={form} name="code">
            {input => (
              <CodeInput
                {...input}
                isInvalid={Boolean(form.formState.errors.code)}
                onComplete={form.submitForm}
              />
            )}
          </FormField>
          <Stack gap="md">
            <Notice message={form.formError} />
            <Button
              label="Continue"
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
            <ResendCodeButton email={email} onResent={form.reset} />
          </Stack>
        </ScreenBody>
      </Screen>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl } });
