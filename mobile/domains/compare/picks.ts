import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { tick } from '@/core/haptics';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { COMPARED } from './links';

export interface Picks {
  ids: readonly string[];
  toggle: (schoolId: string) => void;
  clear: () => void;
  /** For the button that compares them. */
  button: { label: string; disabled: boolean };
}

/** The schools that are ticked for comparing. */
export function usePicks(initial: readonly string[]): Picks {
  const t = useText();
  const [ids, setIds] = useState(initial);
  const disabled = ids.length < COMPARED.min;
  return {
    ids,
    toggle: (schoolId) => {
      const next = xor(ids, [schoolId]);
      if (next.length > COMPARED.max) return showToast({ message: t('tooMany', COMPARED) });
      tick();
      setIds(next);
    },
    clear: () => setIds([]),
    button: { label: disabled ? t('pick', COMPARED) : t('compare', { count: ids.length }), disabled },
  };
}

const useText = defineTexts({
  pick: { ja: '{{min}}〜{{max}}校を選ぶ', en: 'Pick {{min}} to {{max}} schools' },
  compare: { ja: '{{count}}校を比べる', en: 'Compare {{count}} schools' },
  tooMany: { ja: '一度に比べられるのは{{max}}校までです', en: 'Up to {{max}} schools can be compared at once' },
});
