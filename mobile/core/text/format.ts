import { FORMATS, type Formats } from '@kayoeru/contract/format';
import { useLanguage } from './texts';

/** Stands where a figure is not known. */
export const NO_FIGURE = '—';

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
