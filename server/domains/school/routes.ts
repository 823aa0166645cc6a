import type { Api } from '../../core/http';
import type { SchoolService } from './service';
export function schoolRoutes(_api: Api, _schools: SchoolService): void {
  // UNBUILT
}
