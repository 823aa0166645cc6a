import { type GoogleClient, SIGN_IN_PATH } from '@kayoeru/contract/auth';
import { nanoid } from '@reduxjs/toolkit';
import { Prompt, ResponseType, exchangeCodeAsync, makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { Platform } from 'react-native';
import { PHONE_REDIRECT } from './google-redirect';

// On the web the app loads again inside Google's pop-up, and hands the reply to the page that opened it.
maybeCompleteAuthSession();

export function clientIdFor({ webClientId }: GoogleClient): string | undefined {
  return Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_IOS,
    android: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_ANDROID,
    web: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_WEB || webClientId,
  });
}

/** Gives a function that asks Google for an ID token, and resolves to null if the user backs out. */
export function useGooglePrompt(issuer: GoogleClient, clientId: string): () => Promise<string | null> {
  const [nonce] = useState(nanoid);
  const isWeb = Platform.OS === 'web';
  const client = { clientId, redirectUri: isWeb ? makeRedirectUri({ path: SIGN_IN_PATH }) : PHONE_REDIRECT };
  // A web client cannot exchange a code without a secret, so it asks for the token itself.
  const flow = isWeb && { responseType: ResponseType.IdToken, usePKCE: false, extraParams: { nonce } };
  const [request, , prompt] = useAuthRequest(
    { ...client, ...flow, scopes: ['openid', 'email'], prompt: Prompt.SelectAccount },
    issuer,
  );

  async function exchange(code: string): Promise<string | undefined> {
    const extraParams = { code_verifier: request?.codeVerifier ?? '' };
    return (await exchangeCodeAsync({ ...client, code, extraParams }, issuer)).idToken;
  }

  return async () => {
    const reply = await prompt();
    if (!('params' in reply) || reply.params.error === 'access_denied') return null;
    if (reply.error) throw reply.error;
    const idToken = reply.params.code ? await exchange(reply.params.code) : reply.params.id_token;
    if (!idToken) throw new Error('Google sent no ID token.');
    return idToken;
  };
}
