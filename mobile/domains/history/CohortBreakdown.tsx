import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { space } from '@/tokens';
import { chartSize } from '@/tokens/chart';
import type { Category } from './categories';
import { Swatch } from './chart/Fill';
import { type Cohort, figureOf } from './placements';
import { useHistoryText } from './texts';
import { useUnits } from './units';

/** One year's passes by category and, where the operator listed them so, by university. */
export function CohortBreakdown({
  cohort,
  categories,
}: {
  cohort: Cohort;
  categories: readonly Category[];
}): ReactNode {
  const t = useHistoryText();
  const { number } = useFormats();
  const title = t('breakdown', { year: cohort.year });
  return (
    <Card role="group" aria-label={title} padding="md" gap="sm">
      <Row wrap justify="space-between">
        <Text bold>{title}</Text>
        {cohort.graduates !== null && (
          <Text variant="caption" tone="muted">
            {t('graduateCount', { figure: number(cohort.graduates) })}
          </Text>
        )}
      </Row>
      {categories.map((category) => (
        <CategoryPasses key={category.id} cohort={cohort} category={category} />
      ))}
    </Card>
  );
}

function CategoryPasses({ cohort, category }: { cohort: Cohort; category: Category }): ReactNode {
  const t = useHistoryText();
  const units = useUnits();
  const passes = figureOf(cohort, [category.id], 'passes');
  const share = figureOf(cohort, [category.id], 'share');
  const universities = cohort.records.find((record) => record.category === category.id)?.universities ?? [];
  return (
    <Column accessible>
      <Row>
        <Swatch fill={category.fill} />
        <Text variant="small" grow>
          {category.name}
        </Text>
        <Text variant="small" bold={passes !== null} tone={passes === null ? 'muted' : 'text'}>
          {passes === null ? t('noData') : units.passes.full(passes)}
        </Text>
        {share !== null && (
          <Text variant="caption" tone="muted" align="right" style={styles.share}>
            {units.share.full(share)}
          </Text>
        )}
      </Row>
      <Row wrap gap="none" style={styles.universities}>
        {universities.map(({ name, count }) => (
          <Text key={name} variant="caption" tone="muted" style={styles.university}>
            {name} {units.passes.brief(count)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  university: { marginRight: space.md },
  share: { minWidth: space.huge },
  universities: { paddingLeft: chartSize.swatch + space.sm },
});
