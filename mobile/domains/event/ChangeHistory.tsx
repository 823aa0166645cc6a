import { describeChanges } from '@kayoeru/contract/change-words';
import { CapacityStatus, type EventChange } from '@kayoeru/contract/event';
import { timeOf } from '@kayoeru/contract/time';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Card, NothingYet, Section, Text, TimedEntry } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts, useLanguage } from '@/core/text/texts';
import type { TintName } from '@/tokens';
import { CAPACITY_TINTS } from './vocabulary';

export function ChangeHistory({ changes }: { changes: readonly EventChange[] }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const { shortDay } = useFormats();
  return (
    <Section title={t('history')}>
      {changes.length === 0 && <NothingYet message={t('none')} />}
      {Object.entries(groupBy(changes, ({ detectedAt }) => detectedAt)).map(([detectedAt, together]) => (
        <TimedEntry key={detectedAt} when={shortDay(detectedAt)} tint={tintOfChanges(together)}>
          <Card padding="md" gap="xs">
            {describeChanges(together, language).map((words, place) => (
              <Text key={place} variant="small" bold>
                {words}
              </Text>
            ))}
            <Text variant="caption" tone="muted">
              {timeOf(detectedAt)}
            </Text>
          </Card>
        </TimedEntry>
      ))}
    </Section>
  );
}

function tintOfChanges(changes: readonly EventChange[]): TintName {
  const capacity = CapacityStatus.safeParse(changes.find(({ field }) => field === 'capacityStatus')?.newValue);
  return capacity.success ? CAPACITY_TINTS[capacity.data] : 'amber';
}

const useText = defineTexts({
  history: { ja: '変更履歴', en: 'Change history' },
  none: { ja: 'これまでに変更はありません', en: 'Nothing has changed so far.' },
});
