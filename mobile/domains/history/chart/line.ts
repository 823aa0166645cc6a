import type { TintName } from '@/tokens';
import { type LineLook, lineLooks } from '@/tokens/chart';
import type { Series } from '../series';

export interface Line extends Series {
  tint: TintName;
  look: LineLook;
}

export function nthLook(index: number): LineLook {
  return lineLooks[index] ?? lineLooks[0];
}
