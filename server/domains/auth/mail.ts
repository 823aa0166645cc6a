import { CODE_LIFETIME_MINUTES, SIGN_IN_PATH } from '@kayoeru/contract/auth';
import type { Language, Localized } from '@kayoeru/contract/language';
import type { Context } from '../../core/context';
import type { Mail } from '../../core/mailer';
import { Refusal } from '../../core/refusal';
import { cancelCodes, issueCodes } from './codes';

const WORDING: Localized<(url: string, code: string) => Pick<Mail, 'subject' | 'text'>> = {
  ja: (url, code) => ({
    subject: '【かよえる】ログインのご案内',
    text: `次のリンクを開くと、かよえるにログインできます。

${url}

別の端末でログインするときは、アプリに次のコードを入力してください。

${code}

リンクとコードは${CODE_LIFETIME_MINUTES}分間有効で、使えるのは1回だけです。ほかの人には教えないでください。
お心当たりがない場合は、このメールを破棄してください。
`,
  }),
  en: (url, code) => ({
    subject: 'Sign in to Kayoeru',
    text: `Open this link to sign in to Kayoeru:

${url}

To sign in on another device, type this code into the app:

${code}

They work once, within ${CODE_LIFETIME_MINUTES} minutes. Do not pass them on.
If you did not ask for this mail, you can ignore it.
`,
  }),
};

/** It never looks at accounts, so nothing tells a known address from an unknown one. */
export async function sendSignInMail(context: Context, email: string, language: Language): Promise<void> {
  const codes = await issueCodes(context, email);
  const url = `${context.settings.PUBLIC_URL}${SIGN_IN_PATH}?code=${codes.link}`;
  try {
    await context.mailer.send({ to: email, ...WORDING[language](url, codes.short) });
  } catch (error) {
    context.log.error({ err: error }, 'The mail server did not take a sign-in mail');
    await cancelCodes(context, codes);
    throw new Refusal(502, 'mail_not_sent', {
      en: 'The mail could not be sent. Check the address, and try again in a moment.',
      ja: 'メールを送信できませんでした。アドレスをご確認のうえ、しばらくしてからお試しください。',
    });
  }
}
