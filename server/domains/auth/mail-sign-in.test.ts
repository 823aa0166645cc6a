import { randomUUID } from 'node:crypto';
import { apiClient } from '@kayoeru/dev/testing/api-client';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { readSignInMail } from '@kayoeru/dev/testing/sign-in-mail';
import { eq } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { sessions, signInCodes } from './model';
import { pruneSignIns } from './prune';

const server = await startTestServer({
  environment: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: 'AA:01, BB:02' },
});
afterAll(() => server.close());
afterEach(() => {
  server.clock.set(null);
  vi.restoreAllMocks();
});

const newAddress = () => `${randomUUID()}@kayoeru.test`;
const askForMail = (email, headers?) => server.stranger.post('/auth/email-link', { email }, headers);
const verify = (proof, headers?) => server.stranger.post('/auth/email-link/verify', proof, headers);
const profileOf = ({ token }) => apiClient(server.url, token).get('/profile');

async function receiveMail(email = newAddress(), headers?) {
  await askForMail(email, headers);
  return { email, ...readSignInMail(server.mailbox, email) };
}

describe('a sign-in mail', () => {
  test('signs a newcomer in by its link, in their language', async () => {
    const japanese = { 'accept-language': 'ja' };
    const mail = await receiveMail(newAddress(), japanese);
    expect(mail.subject).toBe('【かよえる】ログインのご案内');
    expect(mail.link).toBe(`${server.url}/sign-in?code=${mail.linkCode}`);

    const session = (await verify({ code: mail.linkCode }, japanese)).body;
    expect((await profileOf(session)).body).toMatchObject({
      id: session.userId,
      email: mail.email,
      role: 'parent',
      language: 'ja',
      homeStationId: null,
      schoolStartTime: '08:15',
    });
  });

  test('reaches one account however the address and the code are typed', async () => {
    const known = await server.signIn({ email: 'hanako@kayoeru.test' });
    const typed = ' Ｈａｎａｋｏ＠Kayoeru.test ';
    await askForMail(typed);
    const { shortCode } = readSignInMail(server.mailbox, known.email);
    const code = `${shortCode.slice(0, 4)}　${shortCode.slice(4)}`.toLowerCase();
    expect((await verify({ email: typed, code })).body.userId).toBe(known.id);
  });

  test('works once, and its link and code are used up together', async () => {
    const { email, linkCode, shortCode } = await receiveMail();
    const proofs = [{ code: linkCode }, { email, code: shortCode }];
    const replies = await Promise.all([...proofs, ...proofs].map((proof) => verify(proof)));
    expect(countBy(replies, ({ body }) => body.code ?? 'signed_in')).toEqual({ signed_in: 1, spent_code: 3 });
  });

  test('expires after 15 minutes', async () => {
    server.clock.set('2027-05-01T10:00:00+09:00');
    const [early, late] = [await receiveMail(), await receiveMail()];
    server.clock.set('2027-05-01T10:14:59+09:00');
    expect((await verify({ code: early.linkCode })).status).toBe(200);
    server.clock.set('2027-05-01T10:15:00+09:00');
    for (const proof of [{ code: late.linkCode }, { email: late.email, code: late.shortCode }]) {
      expect(await verify(proof)).toMatchObject({ status: 400, body: { code: 'spent_code' } });
    }
  });

  test('has a short code that works only with its own address', async () => {
    const [mine, theirs] = [await receiveMail(), await receiveMail()];
    expect((await verify({ code: mine.shortCode })).status).toBe(400);
    expect((await verify({ email: theirs.email, code: mine.shortCode })).body.code).toBe('wrong_code');
  });

  test('is acknowledged alike for a known and an unknown address', async () => {
    const [known, unknown] = [await askForMail((await server.signIn()).email), await askForMail(newAddress())];
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test.each(['', 'hanako', 'a@b', 'a@kayoeru.test, b@kayoeru.test', 'a@kayoeru.test\r\nBcc: b@kayoeru.test'])(
    'is not sent to %j',
    async (address) => {
      const before = server.mailbox.mails.length;
      expect((await askForMail(address)).body.message).toBe('email: Enter a valid e-mail address.');
      expect(server.mailbox.mails).toHaveLength(before);
    },
  );

  test('that the mail server turns down is reported, and does not count', async () => {
    const email = newAddress();
    vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('421 Try later'));
    vi.spyOn(server.context.log, 'error').mockReturnValue();
    expect(await askForMail(email)).toMatchObject({ status: 502, body: { code: 'mail_not_sent' } });
    expect(await server.db.$count(signInCodes, eq(signInCodes.email, email))).toBe(0);
  });
});

describe('caps', () => {
  test('an address gets five mails at a time, and those go on working', async () => {
    const email = newAddress();
    const replies = await Promise.all(Array.from({ length: 8 }, () => askForMail(email)));
    expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 5, 429: 3 });
    expect(server.mailbox.mails.filter(({ to }) => to === email)).toHaveLength(5);
    expect((await verify({ code: readSignInMail(server.mailbox, email).linkCode })).status).toBe(200);
  });

  test('five wrong codes end the short code, and leave the link', async () => {
    const { email, linkCode, shortCode } = await receiveMail();
    const replies = await Promise.all(Array.from({ length: 7 }, () => verify({ email, code: 'AAAAAAAA' })));
    expect(countBy(replies, ({ body }) => body.code)).toEqual({ wrong_code: 5, too_many_tries: 2 });
    expect((await verify({ email, code: shortCode })).status).toBe(429);
    expect((await verify({ code: linkCode })).status).toBe(200);
  });
});

describe('a session', () => {
  test('is stored only as a hash, as codes are', async () => {
    const { linkCode, shortCode, email } = await receiveMail();
    const { token, id } = await server.signIn();
    const stored = JSON.stringify([
      await server.db.select().from(signInCodes),
      await server.db.select().from(sessions),
    ]);
    expect([email, id, linkCode, shortCode, token].filter((text) => stored.includes(text))).toEqual([email, id]);
  });

  test('ends at sign-out, on that device alone', async () => {
    const phone = await server.signIn();
    const tablet = (await verify({ code: (await receiveMail(phone.email)).linkCode })).body;
    await phone.delete('/auth/session');
    expect([(await profileOf(phone)).status, (await profileOf(tablet)).status]).toEqual([401, 200]);
  });

  test('lasts while it is used, and is pruned with old codes once it is not', async () => {
    server.clock.set('2027-01-01T00:00:00+09:00');
    const [active, idle] = [await server.signIn(), await server.signIn()];
    const stale = await receiveMail();
    server.clock.set('2027-06-01T00:00:00+09:00');
    await profileOf(active);
    server.clock.set('2027-08-01T00:00:00+09:00');
    const fresh = await receiveMail();
    expect((await profileOf(idle)).body.code).toBe('signed_out');

    await pruneSignIns(server.context);
    expect(await server.db.$count(sessions, eq(sessions.userId, idle.id))).toBe(0);
    expect(await server.db.$count(signInCodes, eq(signInCodes.email, stale.email))).toBe(0);
    expect([(await profileOf(active)).status, (await verify({ code: fresh.linkCode })).status]).toEqual([200, 200]);
  });
});

test('the association files hand sign-in links to the app', async () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.jp.kayoeru.app'], components: [{ '/': '/sign-in' }] },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'jp.kayoeru.app', sha256_cert_fingerprints: ['AA:01', 'BB:02'] } },
  ]);
});

test('without client ids Google is neither offered nor trusted', async () => {
  expect((await server.stranger.get('/auth/methods')).body).toEqual({ google: null });
  expect((await server.stranger.post('/auth/google', { idToken: 'a.b.c' })).status).toBe(401);
});
