import type { Context } from '../../core/context';
import type { Api } from '../../core/http';

export function questionRoutes(_api: Api, _context: Context): void {
  // UNBUILT
}
