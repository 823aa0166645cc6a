import { DONE, Done } from '@kayoeru/contract/refusal';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { deleteAccount } from './repository';

export function accountRoutes(api: Api, { db }: Context): void {
  api.delete(
    '/account',
    { schema: { summary: 'Delete the account and all that belongs to it', response: { 200: Done } } },
    async ({ user }) => {
      await deleteAccount(db, user);
      return DONE;
    },
  );
}
