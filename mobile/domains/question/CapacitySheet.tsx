import { LARGEST_CAPACITY } from '@kayoeru/contract/question';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ActionButton, FailureNotice, RoundButton, Row, Sheet, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { questionApi } from './repository';

export function CapacitySheet({ current, onClose }: { current: number; onClose: () => void }): ReactNode {
  const t = useText();
  const [capacity, setCapacity] = useState(current);
  const [saveCapacity, { isLoading, error }] = questionApi.useSetCapacityMutation();

  async function save(): Promise<void> {
    if ((await saveCapacity({ capacity })).data) onClose();
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={<ActionButton label={t('save')} busy={isLoading} onPress={() => void save()} />}
    >
      <Row justify="space-evenly">
        <RoundButton
          icon={Minus}
          label={t('fewer')}
          disabled={capacity === 0}
          onPress={() => setCapacity(capacity - 1)}
        />
        <Text variant="display" aria-live="polite">
          {capacity}
        </Text>
        <RoundButton
          icon={Plus}
          label={t('more')}
          disabled={capacity === LARGEST_CAPACITY}
          onPress={() => setCapacity(capacity + 1)}
        />
      </Row>
      <Text variant="small" tone="muted">
        {t('meaning')}
      </Text>
      <FailureNotice error={error} />
    </Sheet>
  );
}

const useText = defineTexts({
  title: { ja: '受付の上限', en: 'Capacity' },
  fewer: { ja: '1件減らす', en: 'One fewer' },
  more: { ja: '1件増やす', en: 'One more' },
  meaning: {
    ja: '同時に受け持つ質問の数です。0にすると新しい質問の受付を止めます。届いている質問はそのまま残ります。',
    en: 'How many open questions you take at a time. 0 stops new ones. Those that you have stay.',
  },
  save: { ja: '保存', en: 'Save' },
});
