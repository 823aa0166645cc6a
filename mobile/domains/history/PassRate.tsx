import { type PassRateSum, TOP_CATEGORY } from '@kayoeru/contract/history';
import type { SchoolDetail } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { Card, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useSchoolWord } from '../school/vocabulary';
import { useHistoryText } from './texts';
import { useUnits } from './units';

/** The top-university pass rate, and where it comes from. */
export function PassRate({ school: { topUniPassRate, passRateSum } }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const history = useHistoryText();
  const word = useSchoolWord();
  const units = useUnits();
  const { number } = useFormats();
  if (topUniPassRate === null) return null;

  const sumText = ({ year, passes, graduates }: PassRateSum): string =>
    t('sum', {
      year,
      category: TOP_CATEGORY,
      passes: units.passes.full(passes),
      graduates: history('graduateCount', { figure: number(graduates) }),
    }) + (passes > graduates ? t('capped') : '');

  return (
    <Card quiet accessible padding="md" testID="pass-rate">
      <Row>
        <Text variant="small" bold grow>
          {word('passRate')}
        </Text>
        <Text variant="title">{units.share.full(topUniPassRate)}</Text>
      </Row>
      <Text variant="caption" tone="muted">
        {passRateSum ? sumText(passRateSum) : t('entered')}
      </Text>
    </Card>
  );
}

const useText = defineTexts({
  sum: {
    ja: '{{year}}年 {{category}} {{passes}} ÷ {{graduates}}',
    en: '{{year}} {{category}}: {{passes}} ÷ {{graduates}}',
  },
  capped: { ja: '（上限100%）', en: ' (capped at 100%)' },
  entered: { ja: '運営が登録した値です', en: 'As entered by the operator' },
});
