import { PLACEMENT_CATEGORIES, type PlacementRecord } from '@kayoeru/contract/history';
import { type BarFill, barFills } from '@/tokens/chart';
import { categoriesOf } from './placements';
import { useCategoryName } from './texts';

export interface Category {
  id: string;
  name: string;
  fill: BarFill;
}

const STANDARD: readonly string[] = PLACEMENT_CATEGORIES;

/** A school's categories. The standard ones have the same fill at every school, and an operator's take the rest. */
export function useCategories(history: readonly PlacementRecord[]): Category[] {
  const nameOf = useCategoryName();
  const ids = categoriesOf(history);
  const own = ids.filter((id) => !STANDARD.includes(id));
  const spare = barFills.filter((_, index) => !ids.some((id) => id === STANDARD[index]));
  return ids.map((id) => ({
    id,
    name: nameOf(id),
    fill: barFills[STANDARD.indexOf(id)] ?? spare[own.indexOf(id) % spare.length] ?? barFills[0],
  }));
}
