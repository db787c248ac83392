import { useGetAppConfigQuery } from '../../../api';
import { Button, Notice, Text } from '../../../components';
import { useSocialSignIn } from '../useSocialSignIn';

const BRAND_ICONS = ['apple', 'facebook', 'google', 'microsoft'];

function ProviderButton({ provider }) {
  const { startSignIn, isPending, errorMessage } = useSocialSignIn(provider);
  return (
    <>
      <Button
        label={`Continue with ${provider.name}`}
        variant="secondary"
        icon={BRAND_ICONS.includes(provider.id) ? provider.id : 'key-outline'}
        isLoading={isPending}
        requiresNetwork
        onPress={startSignIn}
      />
      <Notice message={errorMessage} />
    </>
  );
}

export function SocialSignInButtons() {
  const providers = useGetAppConfigQuery().data?.signInProviders ?? [];
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <Text variant="detail" color="muted" align="center">
        or
      </Text>
      {providers.map(provider => (
        <ProviderButton key={provider.id} provider={provider} />
      ))}
    </>
  );
}
