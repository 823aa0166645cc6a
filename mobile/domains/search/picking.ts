import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { tick } from '@/core/haptics';
import { showToast } from '@/core/toast';
import { COMPARED } from '../compare/links';
import { useSearchText } from './texts';

export interface Picking {
  /** Null until picking starts. Picks outlast a change of filters. */
  picked: readonly string[] | null;
  start: () => void;
  toggle: (schoolId: string) => void;
  stop: () => void;
}

/** Choosing schools to compare. */
export function usePicking(): Picking {
  const t = useSearchText();
  const [picked, setPicked] = useState<readonly string[] | null>(null);
  return {
    picked,
    start: () => setPicked([]),
    stop: () => setPicked(null),
    toggle: (schoolId) => {
      const next = xor(picked ?? [], [schoolId]);
      if (next.length > COMPARED.max) return showToast({ message: t('tooManyPicked', { count: COMPARED.max }) });
      tick();
      setPicked(next);
    },
  };
}
