import type { GoogleClient } from '@kayoeru/contract/auth';
import { type ReactNode, useState } from 'react';
import { ActionButton, FailureNotice, Notice } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { clientIdFor, useGooglePrompt } from './google';
import { GoogleLogo } from './GoogleLogo';
import { useSignIn } from './hooks';
import { authApi } from './repository';

/** Shows only where both the server and this platform's build are set up for Google. */
export function GoogleButton(): ReactNode {
  const issuer = authApi.useSignInMethodsQuery().data?.google;
  const clientId = issuer && clientIdFor(issuer);
  return clientId ? <ConfiguredButton issuer={issuer} clientId={clientId} /> : null;
}

function ConfiguredButton({ issuer, clientId }: { issuer: GoogleClient; clientId: string }): ReactNode {
  const t = useText();
  const askGoogle = useGooglePrompt(issuer, clientId);
  const { signIn, error } = useSignIn();
  const [stage, setStage] = useState<'idle' | 'busy' | 'failed'>('idle');

  function start(): void {
    setStage('busy');
    askGoogle()
      .then((idToken) => (idToken ? signIn({ idToken }) : undefined))
      .then(() => setStage('idle'))
      .catch(() => setStage('failed'));
  }

  return (
    <>
      <ActionButton kind="plain" icon={GoogleLogo} label={t('continue')} busy={stage === 'busy'} onPress={start} />
      {stage === 'failed' ? <Notice tint="rose" message={t('failed')} /> : <FailureNotice error={error} />}
    </>
  );
}

const useText = defineTexts({
  continue: { ja: 'Googleで続ける', en: 'Continue with Google' },
  failed: {
    ja: 'Googleでログインできませんでした。もう一度試すか、メールでログインしてください。',
    en: 'Signing in with Google did not finish. Try again, or sign in by e-mail.',
  },
});
