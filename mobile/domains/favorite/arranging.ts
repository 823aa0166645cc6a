import { useAppDispatch } from '@/core/store/hooks';
import { useFavoriteActions } from './hooks';
import { type FavoriteEntry, favoritesOrdered } from './repository';

interface Arranging {
  move: (schoolId: string, place: number) => void;
  /** Undoing it puts the school back in its place. */
  remove: (favorite: FavoriteEntry) => void;
}

export function useArranging(favorites: readonly FavoriteEntry[]): Arranging {
  const dispatch = useAppDispatch();
  const { remove } = useFavoriteActions();
  const order = favorites.map(({ schoolId }) => schoolId);
  return {
    move: (schoolId, place) => {
      const schoolIds = order.filter((id) => id !== schoolId);
      schoolIds.splice(place, 0, schoolId);
      dispatch(favoritesOrdered({ schoolIds }));
    },
    remove: (favorite) => remove(favorite, () => dispatch(favoritesOrdered({ schoolIds: order }))),
  };
}
