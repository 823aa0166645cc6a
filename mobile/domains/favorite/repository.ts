import { type Favorite, type FavoriteList, type MemoEdit, arrangeFavorites } from '@kayoeru/contract/favorite';
import { SchoolSummary } from '@kayoeru/contract/school';
import { api, keptOffline } from '@/core/network/api';
import { path } from '@/core/network/client';
import { defineEdit } from '@/core/offline/outbox';
import { defineOverlay } from '@/core/offline/overlay';

/** A favourite as the app holds it, where its place in the list is its order. */
export type FavoriteEntry = Omit<Favorite, 'order' | 'updatedAt'>;

export const favoriteApi = api.injectEndpoints({
  endpoints: (build) => ({
    favorites: build.query<FavoriteEntry[], void>({
      query: () => ({ url: '/favorites' }),
      transformResponse: ({ favorites }: FavoriteList) => favorites,
      ...keptOffline('Favorite', 'Viewpoint'),
    }),
  }),
});

export function newFavorite(school: SchoolSummary): FavoriteEntry {
  // Parsing drops the rest of a school's detail, which the queue need not store.
  return {
    schoolId: school.id,
    school: SchoolSummary.parse(school),
    memo: '',
    memoEditedAt: null,
    displacedMemo: null,
  };
}

export const favoriteSwitched = defineEdit<{ favorite: FavoriteEntry; isOn: boolean }>('favorite/switched', {
  subject: ({ favorite }) => favorite.schoolId,
  request: ({ favorite: { schoolId }, isOn }) =>
    isOn
      ? { url: '/favorites', method: 'PUT', data: { schoolIds: [schoolId] } }
      : { url: path`/favorites/${schoolId}`, method: 'DELETE' },
  refreshes: ['Favorite', 'FavoriteSet'],
});

export const favoritesOrdered = defineEdit<{ schoolIds: string[] }>('favorite/ordered', {
  subject: () => 'list',
  request: (data) => ({ url: '/favorites/order', method: 'PUT', data }),
  refreshes: ['Favorite'],
});

export const memoWritten = defineEdit<{ school: SchoolSummary; edit: MemoEdit }>('favorite/memoWritten', {
  subject: ({ school }) => school.id,
  // The server never saw the older edit, so the newer one rests on what that rested on.
  merge: (older, { school, edit }) => ({ school, edit: { ...edit, basedOn: older.edit.basedOn } }),
  request: ({ school, edit }) => ({ url: path`/favorites/${school.id}/memo`, method: 'PUT', data: edit }),
  refreshes: ['Favorite'],
});

export const displacedMemoDiscarded = defineEdit<{ schoolId: string }>('favorite/displacedMemoDiscarded', {
  subject: ({ schoolId }) => schoolId,
  request: ({ schoolId }) => ({ url: path`/favorites/${schoolId}/displaced-memo`, method: 'DELETE' }),
  refreshes: ['Favorite'],
});

export const useFavoritesWithEdits = defineOverlay<FavoriteEntry[]>(favoriteApi.endpoints.favorites, (edits) =>
  edits
    .addCase(favoriteSwitched, (list, { payload: { favorite, isOn } }) => {
      if (!isOn) return list.filter(({ schoolId }) => schoolId !== favorite.schoolId);
      return findFavorite(list, favorite.schoolId) ? list : [...list, favorite];
    })
    .addCase(favoritesOrdered, (list, { payload: { schoolIds } }) => {
      const current = list.map(({ schoolId }) => schoolId);
      return arrangeFavorites(current, schoolIds).flatMap((id) => findFavorite(list, id) ?? []);
    })
    .addCase(memoWritten, (list, { payload: { school, edit } }) => {
      const written = { memo: edit.memo, memoEditedAt: edit.editedAt };
      const favorite = findFavorite(list, school.id);
      if (favorite) Object.assign(favorite, written);
      else list.push({ ...newFavorite(school), ...written });
    })
    .addCase(displacedMemoDiscarded, (list, { payload: { schoolId } }) => {
      const favorite = findFavorite(list, schoolId);
      if (favorite) favorite.displacedMemo = null;
    }),
);

export function findFavorite<Entry extends FavoriteEntry>(
  list: readonly Entry[] | undefined,
  schoolId: string,
): Entry | undefined {
  return list?.find((favorite) => favorite.schoolId === schoolId);
}
