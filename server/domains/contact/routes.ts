import { ContactMessage } from '@kayoeru/contract/contact';
import { DONE, Done } from '@kayoeru/contract/refusal';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { contactMessages } from './model';

export function contactRoutes(api: Api, { db, clock }: Context): void {
  api.post(
    '/contact',
    { schema: { summary: 'Write to the operator', body: ContactMessage, response: { 200: Done } } },
    async ({ user, body }) => {
      await db.insert(contactMessages).values({ ...body, userId: user.id, createdAt: clock.now() });
      return DONE;
    },
  );
}
