import type { Context } from '../../core/context';
import type { Api } from '../../core/http';

export async function notificationRoutes(_api: Api, _context: Context): Promise<void> {
  // UNBUILT
}
