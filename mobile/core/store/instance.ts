import { once } from 'es-toolkit/function';
import { createAppStore } from './store';

/** The one store that the screens and background tasks share. */
export const openAppStore = once(createAppStore);
