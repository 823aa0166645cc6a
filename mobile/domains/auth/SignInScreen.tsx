import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAppSelector } from '@/core/store/hooks';
import { selectToken } from '@/core/store/session';
import { CodeStep } from './CodeStep';
import { LinkStep } from './LinkStep';
import { useSignInMail } from './mail';
import { useLeaveForWantedPage } from './wanted-page';
import { WelcomeStep } from './WelcomeStep';

export function SignInScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const mail = useSignInMail();
  const token = useAppSelector(selectToken);
  const [earlierToken] = useState(token);
  // A link may be for another account, so it is offered to someone who is signed in too.
  const isDone = token !== null && (token !== earlierToken || !code);
  useLeaveForWantedPage(isDone);

  if (isDone) return null;
  if (code) return <LinkStep key={code} code={code} onLeave={() => router.setParams({ code: undefined })} />;
  return mail.isSent ? <CodeStep mail={mail} /> : <WelcomeStep mail={mail} />;
}
