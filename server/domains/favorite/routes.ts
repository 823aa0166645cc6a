import { Favorite, FavoriteList, FavoriteOrder, MemoEdit } from '@kayoeru/contract/favorite';
import { RecordId } from '@kayoeru/contract/input';
import { DONE, Done } from '@kayoeru/contract/refusal';
import { toTimestamp } from '@kayoeru/contract/time';
import { z } from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { notFound } from '../../core/refusal';
import type { User } from '../profile/model';
import type { SchoolService } from '../school/service';
import {
  addAndOrder,
  discardDisplacedMemo,
  orderFavorites,
  readFavorites,
  removeFavorite,
  writeMemo,
} from './repository';

const params = z.object({ schoolId: RecordId });
const SCHOOL = { en: 'school', ja: '学校' };

export function favoriteRoutes(api: Api, { db, clock }: Context, schools: SchoolService): void {
  async function favoritesOf(user: User): Promise<Favorite[]> {
    const [stored, summaryOf] = await Promise.all([readFavorites(db, user.id), schools.summariesFor(user)]);
    return stored.flatMap(({ schoolId, memo, updatedAt }, order) => {
      const school = summaryOf(schoolId);
      if (!school) return [];
      return {
        schoolId,
        order,
        school,
        memo: memo?.text ?? '',
        memoEditedAt: memo && toTimestamp(memo.editedAt),
        displacedMemo: memo?.displacedText ?? null,
        updatedAt: toTimestamp(updatedAt),
      };
    });
  }

  async function requireSchools(user: User, schoolIds: readonly string[]): Promise<void> {
    const summaryOf = await schools.summariesFor(user);
    if (!schoolIds.every((id) => summaryOf(id))) throw notFound(SCHOOL);
  }

  api.get(
    '/favorites',
    { schema: { summary: 'Favourite schools in order, with their memos', response: { 200: FavoriteList } } },
    async ({ user }) => ({ favorites: await favoritesOf(user) }),
  );

  api.put(
    '/favorites',
    {
      schema: {
        summary: 'Add and order favourites. None is removed',
        body: FavoriteOrder,
        response: { 200: FavoriteList },
      },
    },
    async ({ user, body }) => {
      await requireSchools(user, body.schoolIds);
      await addAndOrder(db, user.id, body.schoolIds, clock.now());
      return { favorites: await favoritesOf(user) };
    },
  );

  api.put(
    '/favorites/order',
    {
      schema: {
        summary: 'Order favourites. None is added or removed',
        body: FavoriteOrder,
        response: { 200: FavoriteList },
      },
    },
    async ({ user, body }) => {
      await orderFavorites(db, user.id, body.schoolIds, clock.now());
      return { favorites: await favoritesOf(user) };
    },
  );

  api.delete(
    '/favorites/:schoolId',
    { schema: { summary: 'Remove a favourite. Its memo is kept', params, response: { 200: Done } } },
    async ({ user, params: { schoolId } }) => {
      await removeFavorite(db, user.id, schoolId);
      return DONE;
    },
  );

  api.put(
    '/favorites/:schoolId/memo',
    { schema: { summary: 'Write a memo. The last edit wins', params, body: MemoEdit, response: { 200: Favorite } } },
    async ({ user, params: { schoolId }, body }) => {
      await requireSchools(user, [schoolId]);
      await writeMemo(db, user.id, schoolId, body, clock.now());
      const favorite = (await favoritesOf(user)).find((candidate) => candidate.schoolId === schoolId);
      if (!favorite) throw notFound(SCHOOL);
      return favorite;
    },
  );

  api.delete(
    '/favorites/:schoolId/displaced-memo',
    { schema: { summary: 'Discard the text that lost a conflict', params, response: { 200: Done } } },
    async ({ user, params: { schoolId } }) => {
      await discardDisplacedMemo(db, user.id, schoolId);
      return DONE;
    },
  );
}
