import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Prompt, Screen } from '@/components';
import { defineTexts } from '@/core/text/texts';

export function NotFoundScreen(): ReactNode {
  const t = useText();
  return (
    <Screen>
      <Prompt
        icon={Signpost}
        title={t('title')}
        message={t('message')}
        action={{ label: t('home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: 'ページが見つかりません', en: 'There is no such page' },
  message: { ja: 'リンクが古いか、途中で切れている可能性があります。', en: 'The link may be old or incomplete.' },
  home: { ja: 'ホームへ', en: 'Go to Home' },
});
