import type { Question } from '@kayoeru/contract/question';
import type { ReactNode } from 'react';
import { Badge } from '@/components';
import { defineTexts } from '@/core/text/texts';

const TINTS = { open: 'amber', answered: 'green', withdrawn: 'grey' } as const;

export function QuestionState({ status }: Pick<Question, 'status'>): ReactNode {
  const t = useText();
  return <Badge label={t(status)} tint={TINTS[status]} />;
}

const useText = defineTexts({
  open: { ja: '回答待ち', en: 'Open' },
  answered: { ja: '回答あり', en: 'Answered' },
  withdrawn: { ja: '取り下げ', en: 'Withdrawn' },
});
