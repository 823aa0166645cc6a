import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LIFETIME_MINUTES, SHORT_CODE_LENGTH, type TypedCode } from '@kayoeru/contract/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { type SQL, and, eq, gt, sql } from 'drizzle-orm';
import type { Clock } from '../../core/clock';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { createSecret, hashSecret } from '../../core/secret';
import { signInCodes } from './model';

type Store = Pick<Context, 'db' | 'clock'>;

export interface MailCodes {
  link: string;
  short: string;
}

// Only mails that still work count, so a stranger who uses up the cap cannot lock the owner out.
const MOST_LIVE_MAILS = 5;
const MOST_TRIES = 5;

// No two look alike, and without vowels they spell no word.
const ALPHABET = 'CDFGHJKMPQRTVWXY23456789';

/** Makes the codes for one sign-in mail. */
export async function issueCodes({ db, clock }: Store, email: string): Promise<MailCodes> {
  const link = createSecret();
  const short = Array.from({ length: SHORT_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const hashes = { linkHash: hashSecret(link), shortHash: await hashShortCode({ email, code: short }) };

  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sign-in'), hashtext(${email}))`);
    if ((await tx.$count(signInCodes, and(eq(signInCodes.email, email), isLive(clock)))) >= MOST_LIVE_MAILS) {
      throw new Refusal(429, 'too_many_mails', {
        en: `Several mails have just been sent. Use the newest, or try again in ${CODE_LIFETIME_MINUTES} minutes.`,
        ja: `続けてメールをお送りしています。最新のメールをお使いいただくか、${CODE_LIFETIME_MINUTES}分後にもう一度お試しください。`,
      });
    }
    const expiresAt = addMinutes(clock.now(), CODE_LIFETIME_MINUTES);
    await tx.insert(signInCodes).values({ ...hashes, email, expiresAt });
  });
  return { link, short };
}

export async function cancelCodes(store: Store, { link }: MailCodes): Promise<void> {
  await store.db.delete(signInCodes).where(eq(signInCodes.linkHash, hashSecret(link)));
}

/** Uses a mail up by its link, and gives the address that it proves. */
export function redeemLink(store: Store, code: string): Promise<string> {
  return redeem(store, hashSecret(code));
}

/** Uses a mail up by its short code, and gives the address that it proves. */
export async function redeemShortCode(store: Store, typed: TypedCode): Promise<string> {
  // The try is counted before it is checked, so that guesses sent together are all counted.
  const mails = await store.db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(eq(signInCodes.email, typed.email), isLive(store.clock)))
    .returning();
  if (mails.length === 0) throw spentCode();

  const candidates = mails.filter(({ tries }) => tries <= MOST_TRIES);
  if (candidates.length === 0) {
    throw new Refusal(429, 'too_many_tries', {
      en: 'Too many wrong codes. Use the link in the mail, or ask for a new mail.',
      ja: '入力できる回数を超えました。メールのリンクを開くか、メールを再送してください。',
    });
  }

  const shortHash = await hashShortCode(typed);
  const mail = candidates.find((candidate) => candidate.shortHash === shortHash);
  if (!mail) {
    throw new Refusal(400, 'wrong_code', {
      en: 'That is not the code. Check the newest mail.',
      ja: 'コードが正しくありません。最新のメールをご確認ください。',
    });
  }
  return redeem(store, mail.linkHash);
}

async function redeem({ db, clock }: Store, linkHash: string): Promise<string> {
  const [mail] = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.linkHash, linkHash), isLive(clock)))
    .returning();
  if (!mail) throw spentCode();
  return mail.email;
}

// A fast hash of so short a code could be guessed from a copy of the database before it expires.
async function hashShortCode({ email, code }: TypedCode): Promise<string> {
  const hash = await promisify<string, string, number, Buffer>(scrypt)(code, email, 32);
  return hash.toString('base64url');
}

function isLive(clock: Clock): SQL {
  return gt(signInCodes.expiresAt, clock.now());
}

function spentCode(): Refusal {
  return new Refusal(400, 'spent_code', {
    en: 'This link or code has expired or has been used. Ask for a new mail.',
    ja: 'このリンクとコードは、期限切れか使用済みです。メールを再送してください。',
  });
}
