import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import type { CommuteService } from '../commute/service';
export async function mapRoutes(_api: Api, _context: Context, _commutes: CommuteService): Promise<void> {
  // UNBUILT
}
