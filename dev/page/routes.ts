import { readFile } from 'node:fs/promises';
import type { Context } from '@kayoeru/server/core/context';
import { languageOf } from '@kayoeru/server/core/error-reply';
import type { Api } from '@kayoeru/server/core/http';
import type { Jobs } from '@kayoeru/server/core/jobs';
import { notFound } from '@kayoeru/server/core/refusal';
import { startSession } from '@kayoeru/server/domains/auth/session';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { eq } from 'drizzle-orm';
import { transform } from 'esbuild';
import { z } from 'zod';
import { repeatMorning } from '../morning';
import { SAMPLE_SCHOOLS } from '../sample/schools';
import type { SampleSites } from '../server/sample-sites';
import type { Mailbox } from '../stand-ins/mailbox';
import { EVENT_EDITS, extraEvent } from './event-edits';
import { LOGINS } from './logins';
import { refuseOutsiders } from './loopback';
import type { Outcome } from './outcome';
import { renderEvents, renderMailbox, renderPage } from './views';

export const DEV_PAGE = '/dev';

interface Parts {
  context: Context;
  jobs: Jobs;
  mailbox: Mailbox;
  sites: SampleSites;
}

const HTML = 'text/html; charset=utf-8';
const SchoolParams = z.object({ schoolId: z.enum(SAMPLE_SCHOOLS.map(({ id }) => id)) });
const EventParams = SchoolParams.extend({ key: z.string() });

export async function serveDevPage(app: Api, parts: Parts): Promise<void> {
  await app.register(
    async (page: Api) => {
      page.addHook('onRequest', refuseOutsiders);
      page.addHook('onRoute', (route) => {
        route.schema = { ...route.schema, hide: true };
      });
      viewRoutes(page, parts);
      loginRoutes(page, parts);
      happeningRoutes(page, parts);
    },
    { prefix: DEV_PAGE },
  );
}

function viewRoutes(page: Api, { context, mailbox, sites }: Parts): void {
  const source = (file: string): Promise<string> => readFile(new URL(file, import.meta.url), 'utf8');
  const files: [path: string, type: string, content: () => string | Promise<string>][] = [
    ['/', HTML, renderPage],
    ['/events', HTML, () => renderEvents(context, sites)],
    ['/mailbox', HTML, () => renderMailbox(mailbox)],
    ['/page.css', 'text/css', () => source('page.css')],
    ['/page.js', 'text/javascript', async () => (await transform(await source('browser.ts'), { loader: 'ts' })).code],
  ];
  for (const [path, type, content] of files) {
    page.get(path, async (_, reply) =>
      reply
        .type(type)
        .header('cache-control', 'no-store')
        .send(await content()),
    );
  }
}

function loginRoutes(page: Api, { context, sites }: Parts): void {
  for (const [name, { title, path, findUser }] of Object.entries(LOGINS)) {
    page.post(`/sign-in/${name}`, async (request): Promise<Outcome> => {
      const userId = await findUser(context.db, { now: context.clock.now(), siteOf: sites.urlOf });
      await context.db
        .update(profiles)
        .set({ language: languageOf(request) })
        .where(eq(profiles.id, userId));
      const session = { token: await startSession(context, userId), userId };
      return { message: `Signed in: ${title}.`, signIn: { session, path } };
    });
  }
}

const EDIT_MESSAGES: Record<keyof typeof EVENT_EDITS, string> = {
  fill: 'It is full now. Reopen it to send a seat alert.',
  reopen: 'A seat has opened. Its followers are being told.',
  move: 'It is a week later now. Its followers are being told.',
};

function happeningRoutes(page: Api, { context, jobs, sites }: Parts): void {
  for (const name of Object.keys(EVENT_EDITS) as (keyof typeof EVENT_EDITS)[]) {
    page.post(
      `/events/:schoolId/:key/${name}`,
      { schema: { params: EventParams } },
      async ({ params }): Promise<Outcome> => {
        const event = sites.eventsAt(params.schoolId).find(({ key }) => key === params.key);
        if (!event) throw notFound({ en: 'event', ja: 'イベント' });
        await sites.publish(params.schoolId, EVENT_EDITS[name](event));
        return { message: EDIT_MESSAGES[name] };
      },
    );
  }
  page.post(
    '/events/:schoolId',
    { schema: { params: SchoolParams } },
    async ({ params: { schoolId } }): Promise<Outcome> => {
      await sites.publish(schoolId, extraEvent(sites.eventsAt(schoolId), context.clock.now()));
      return { message: 'The school has added an event, whose booking opens tomorrow.' };
    },
  );
  page.post('/morning', async (): Promise<Outcome> => {
    await repeatMorning(context, jobs);
    return { message: 'Today’s digest and booking reminders have gone out.' };
  });
}
