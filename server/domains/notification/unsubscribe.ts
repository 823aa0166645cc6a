import type { Language } from '@kayoeru/contract/language';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { onlyRow } from '../../core/database';
import type { Api } from '../../core/http';
import { notFound } from '../../core/refusal';
import { createSecret } from '../../core/secret';
import { profiles } from '../profile/model';
import { unsubscribeLinks } from './model';

const WORDS = {
  ja: {
    name: 'かよえる',
    ask: 'メール配信を停止しますか？',
    done: 'メール配信を停止しました',
    note: 'アプリの通知はこれまでどおり届きます。メールは、アプリの「設定」からいつでも再開できます。',
    button: '配信を停止する',
  },
  en: {
    name: 'Kayoeru',
    ask: 'Stop alerts by e-mail?',
    done: 'Alerts by e-mail are off',
    note: 'Notifications in the app go on as before. You can turn the e-mails on again in Settings.',
    button: 'Unsubscribe',
  },
};

/** The same for every e-mail to a user, so that an old one's link still works. */
export async function unsubscribeUrl({ db, settings }: Context, userId: string): Promise<string> {
  const { token } = onlyRow(
    await db
      .insert(unsubscribeLinks)
      .values({ userId, token: createSecret() })
      .onConflictDoUpdate({ target: unsubscribeLinks.userId, set: { userId } })
      .returning(),
  );
  return `${settings.PUBLIC_URL}/api/unsubscribe/${token}`;
}

/** Mail scanners open links, so a GET only asks. The page's form posts, as does a mail app's own button. */
export async function unsubscribeRoutes(api: Api, { db }: Context): Promise<void> {
  await api.register(async (forms: Api) => {
    forms.addContentTypeParser('*', { parseAs: 'string' }, (_request, _form, done) => done(null));
    forms.route({
      method: ['GET', 'POST'],
      url: '/unsubscribe/:token',
      config: { access: 'public' },
      schema: { summary: 'Turn off alerts by e-mail', params: z.object({ token: z.string() }) },
      handler: async ({ method, params }, reply) => {
        const [user] = await db
          .select({ id: profiles.id, language: profiles.language, emailFallback: profiles.emailFallback })
          .from(unsubscribeLinks)
          .innerJoin(profiles, eq(profiles.id, unsubscribeLinks.userId))
          .where(eq(unsubscribeLinks.token, params.token));
        if (!user) throw notFound({ en: 'link', ja: 'リンク' });
        if (method === 'POST') await db.update(profiles).set({ emailFallback: false }).where(eq(profiles.id, user.id));
        const isOff = method === 'POST' || !user.emailFallback;
        return reply.type('text/html; charset=utf-8').send(page(user.language, isOff));
      },
    });
  });
}

function page(language: Language, isOff: boolean): string {
  const words = WORDS[language];
  const heading = isOff ? words.done : words.ask;
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${heading}</title>
<style>
  main { max-width: 26rem; margin: 20vh auto 0; padding: 0 16px; font: 16px/1.7 system-ui, sans-serif }
  h1 { margin-top: 8px; font-size: 22px; line-height: 1.4 }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 16px; background: #1d61e7; color: #fff; font: inherit; font-weight: 700 }
</style>
<main>
  <strong>${words.name}</strong>
  <h1>${heading}</h1>
  <p>${words.note}</p>
  ${isOff ? '' : `<form method="post"><button>${words.button}</button></form>`}
</main>
</html>`;
}
