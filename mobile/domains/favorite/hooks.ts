import type { SchoolSummary } from '@kayoeru/contract/school';
import { tick } from '@/core/haptics';
import type { Remote } from '@/core/network/api';
import { useAppDispatch } from '@/core/store/hooks';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { briefName } from '../school/identity';
import {
  type FavoriteEntry,
  favoriteApi,
  favoriteSwitched,
  findFavorite,
  newFavorite,
  useFavoritesWithEdits,
} from './repository';

/** Favourites in order, with any edits that are waiting. Every row of a list may call it, so it fetches nothing anew. */
export function useFavorites(): Remote<FavoriteEntry[]> {
  return useFavoritesWithEdits(favoriteApi.useFavoritesQuery(undefined, { refetchOnMountOrArgChange: false }));
}

export function useFavorite(schoolId: string): FavoriteEntry | undefined {
  return findFavorite(useFavorites().data, schoolId);
}

interface FavoriteActions {
  add: (school: SchoolSummary) => void;
  /** Offers undo. */
  remove: (favorite: FavoriteEntry, onUndo?: () => void) => void;
}

export function useFavoriteActions(): FavoriteActions {
  const dispatch = useAppDispatch();
  const common = useCommonText();
  const t = useText();
  function turn(favorite: FavoriteEntry, isOn: boolean): void {
    tick();
    dispatch(favoriteSwitched({ favorite, isOn }));
  }
  return {
    add: (school) => turn(newFavorite(school), true),
    remove: (favorite, onUndo) => {
      const undo = (): void => {
        turn(favorite, true);
        onUndo?.();
      };
      turn(favorite, false);
      showToast({
        message: t('removed', { school: briefName(favorite.school) }),
        action: { label: common('undo'), onPress: undo },
      });
    },
  };
}

const useText = defineTexts({
  removed: { ja: '{{school}}をお気に入りから外しました', en: '{{school}} removed from favourites' },
});
