import type { ReactNode } from 'react';
import { BackHeader, ListRow, Notice, RowGroup, Screen, Section, Text } from '@/components';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { useOpenLink } from '../browser/links';
import { CREDITS } from './sources';

export function CreditsScreen(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const openLink = useOpenLink();
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <Notice message={t('caution')} />
      {CREDITS.map(({ title, note, sources }) => (
        <Section key={title.en} title={title[language]}>
          <Text variant="small" tone="muted">
            {note[language]}
          </Text>
          <RowGroup>
            {sources.map(({ name, terms, url }) => (
              <ListRow key={url} role="link" title={name[language]} detail={terms} onPress={() => openLink(url)} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: 'データの出典', en: 'Data sources and credits' },
  caution: {
    ja: '偏差値の権利は各模試の主催者にあります。イベントとニュースは各校の公式サイトから取得しています。出願や予約の前に、必ず学校の最新の案内をご確認ください。',
    en: "Scores belong to the four exam companies. Events and news come from each school's own site. Check with the school before you apply or book.",
  },
});
