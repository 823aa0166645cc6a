import type { SchoolName } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { Text } from '@/components';
import { defineTexts } from '@/core/text/texts';

/** Says so when any of the schools on a screen is made up. */
export function FictionNotice({ schools }: { schools: readonly SchoolName[] }): ReactNode {
  const t = useText();
  if (!schools.some(({ fictional }) => fictional)) return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {t('notice')}
    </Text>
  );
}

const useText = defineTexts({
  notice: {
    ja: 'サンプルの学校とその情報は、すべて架空です',
    en: 'Sample schools and all their data are fictional.',
  },
});
