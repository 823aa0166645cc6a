import type { Context } from '../../core/context';
import type { Api } from '../../core/http';

export function accountRoutes(_api: Api, _context: Context): void {
  // UNBUILT
}
