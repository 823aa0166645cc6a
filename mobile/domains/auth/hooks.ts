import type { GoogleProof, MailProof } from '@kayoeru/contract/auth';
import { callApi } from '@/core/network/client';
import { useAppStore } from '@/core/store/hooks';
import { selectToken, signedIn, signedOut } from '@/core/store/session';
import type { AppStore } from '@/core/store/state';
import { authApi } from './repository';

interface SignIn {
  signIn: (proof: MailProof | GoogleProof) => Promise<void>;
  isBusy: boolean;
  error: unknown;
}

export function useSignIn(): SignIn {
  const store = useAppStore();
  const [startSession, { isLoading, error }] = authApi.useStartSessionMutation();
  async function signIn(proof: MailProof | GoogleProof): Promise<void> {
    const { data: session } = await startSession(proof);
    if (!session) return;
    revokeToken(store);
    store.dispatch(signedIn(session));
  }
  return { signIn, isBusy: isLoading, error };
}

/** Clears the device at once, with or without a connection. */
export function useSignOut(): () => void {
  const store = useAppStore();
  return () => {
    revokeToken(store);
    store.dispatch(signedOut());
  };
}

// It is no mutation, since clearing the store would abort one.
function revokeToken(store: AppStore): void {
  if (selectToken(store.getState())) void callApi({ url: '/auth/session', method: 'DELETE' }, store);
}
