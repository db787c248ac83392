import { useState } from 'react';
import { getErrorMessage, useSignInWithSocialCodeMutation } from '../../api';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { createCodeChallenge, createCodeVerifier } from './pkce';
import { useSignIn } from './useSignIn';

function describeRedirectError(error, providerName) {
  return error === 'email_unverified'
    ? `${providerName} hasn't verified your email. Sign in with a code instead.`
    : `We couldn't sign you in with ${providerName}. Try again, or use a code.`;
}

export function useSocialSignIn(provider) {
  const { apiBaseUrl, authBrowser } = useServices();
  const signIn = useSignIn();
  const [signInWithSocialCode] = useSignInWithSocialCodeMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  /** Resolves to the parameters of the server's redirect. */
  async function requestAuthorization(codeVerifier) {
    const query = new URLSearchParams({
      redirectUrl: authBrowser.redirectUrl,
      codeChallenge: createCodeChallenge(codeVerifier),
    });
    const url = await authBrowser.openAuthSession(
      `${apiBaseUrl}/auth/oidc/${provider.id}/authorize?${query}`,
    );
    return new URLSearchParams(url ? url.split(/[?#]/)[1] : 'error=cancelled');
  }

  const [startSignIn, isPending] = useAsyncAction(
    async () => {
      setErrorMessage(null);
      const codeVerifier = createCodeVerifier();
      const parameters = await requestAuthorization(codeVerifier);
      const code = parameters.get('code');
      const error = parameters.get('error');
      if (code) {
        const socialSignInRequest = { code, codeVerifier };
        await signIn(
          await signInWithSocialCode({ socialSignInRequest }).unwrap(),
        );
      } else if (error !== 'cancelled') {
        setErrorMessage(describeRedirectError(error, provider.name));
      }
    },
    error => setErrorMessage(getErrorMessage(error)),
  );

  return { startSignIn, isPending, errorMessage };
}
