import {
  useRequestEmailCodeMutation,
  useSignInWithEmailMutation,
} from '../../../api';
import { Button, Screen, ScreenHeader } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { DarkThemeProvider } from '../../../theme/ThemeProvider';
import { EmailCodeForm } from '../components/EmailCodeForm';
import { useSignIn } from '../useSignIn';

export function EmailCodeScreen({ route }) {
  const { email } = route.params;
  const signIn = useSignIn();
  const [signInWithEmail] = useSignInWithEmailMutation();
  const [requestEmailCode] = useRequestEmailCodeMutation();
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
        <EmailCodeForm
          form={form}
          email={email}
          onComplete={form.submitForm}
          onRequestCode={() =>
            requestEmailCode({ emailCodeRequest: { email } }).unwrap()
          }
        >
          <Button
            label="Continue"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </EmailCodeForm>
      </Screen>
    </DarkThemeProvider>
  );
}
