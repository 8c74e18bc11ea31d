import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { OAUTH_REDIRECT_PATH } from './oauthRedirect';

/** Runs Google's authorisation code flow with PKCE in the system browser. */
export async function requestGoogleIdToken(clientId: string): Promise<string> {
  const redirectUri = `${applicationId}:${OAUTH_REDIRECT_PATH}`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  });

  const result = await request.promptAsync(discovery);
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
    throw new Error(`Google sign-in ended with result "${result.type}" and no code.`);
  }

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    discovery,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return idToken;
}
