import type { SearchFilters } from '../hooks';

export interface FieldProps extends SearchFilters {
  /** The filter's name, which also heads the field. */
  name: string;
}
