import { useState } from 'react';
import { asFailure } from '@/core/network/failure';
import { profileApi } from '../profile/repository';
import { authApi } from './repository';

export interface SignInMail {
  /** The address last tried or, at first, that of a sign-in that has expired. */
  email: string;
  isSent: boolean;
  isSending: boolean;
  error: unknown;
  /** Says whether a new mail went out. */
  send: (email: string) => Promise<boolean>;
  startOver: () => void;
}

export function useSignInMail(): SignInMail {
  const { data: lastProfile } = profileApi.endpoints.profile.useQueryState();
  const [email, setEmail] = useState(lastProfile?.email ?? '');
  const [isSent, setSent] = useState(false);
  const [sendMail, { isLoading, error, reset }] = authApi.useSendSignInMailMutation();

  async function send(address: string): Promise<boolean> {
    const result = await sendMail({ email: address });
    const failure = asFailure(result.error);
    setEmail(address);
    // At the cap, the mails that were already sent still work.
    if (result.data || (failure.kind === 'refused' && failure.code === 'too_many_mails')) setSent(true);
    return result.data !== undefined;
  }

  function startOver(): void {
    reset();
    setSent(false);
  }

  return { email, isSent, isSending: isLoading, error, send, startOver };
}
