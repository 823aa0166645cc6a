import type { Mailbox } from '../stand-ins/mailbox';

/** The link and the codes in the newest mail to an address. */
export function readSignInMail({ mails }: Mailbox, email: string) {
  const mail = mails.findLast(({ to }) => to === email);
  if (!mail) throw new Error(`No mail came for ${email}.`);
  const link = new URL(/^http\S+$/m.exec(mail.text)?.[0] ?? '');
  return {
    ...mail,
    link: link.href,
    linkCode: link.searchParams.get('code') ?? '',
    shortCode: /^\w{8}$/m.exec(mail.text)?.[0] ?? '',
  };
}
