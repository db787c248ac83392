import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useRequestEmailCodeMutation } from '../../../api';
import {
  Button,
  Card,
  FormTextField,
  Notice,
  Screen,
  ScreenBody,
  Scrim,
  Stack,
  Text,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing } from '../../../theme';
import { illustrations } from '../../../theme/illustrations';
import { DarkThemeProvider } from '../../../theme/ThemeProvider';
import { LegalLinks } from '../components/LegalLinks';
import { Logo } from '../components/Logo';
import { SocialSignInButtons } from '../components/SocialSignInButtons';
import { useSignIn } from '../useSignIn';

export function SignInScreen({ navigation }) {
  const { SignInFooter } = useServices();
  const { height } = useWindowDimensions();
  const signIn = useSignIn();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const form = useApiForm({
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestEmailCode({ emailCodeRequest: { email } }).unwrap();
      navigation.navigate('EmailCode', { email: email.trim() });
    },
  });

  return (
    <DarkThemeProvider>
      <Screen isEdgeToEdge>
        <ScreenBody isFlush>
          <View style={[styles.hero, { height: height * 0.44 }]}>
            <Image source={illustrations.night} style={styles.image} />
            <Scrim bottomOpacity={1} />
          </View>
          <Stack gap="lg" style={styles.content}>
            <Logo />
            <Text variant="input" color="muted">
              Book a field, find an opponent and climb your city's table.
            </Text>
            <Card style={styles.card}>
              <FormTextField
                form={form}
                name="email"
                label="Email"
                icon="email-outline"
                placeholder="you@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="send"
                onSubmitEditing={form.submitForm}
              />
              <Notice message={form.formError} />
              <Button
                label="Send me a code"
                isLoading={form.isSubmitting}
                onPress={form.submitForm}
              />
              <SocialSignInButtons />
            </Card>
            <LegalLinks />
            {SignInFooter && <SignInFooter onSignIn={signIn} />}
          </Stack>
        </ScreenBody>
      </Screen>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -96 },
  image: { width: '100%', height: '100%' },
  content: { paddingHorizontal: spacing.lg },
  card: { padding: spacing.lg, borderRadius: radii.xl },
});
