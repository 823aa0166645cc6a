import { LANGUAGES } from '@kayoeru/contract/language';
import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { BackHeader, ListRow, OfflineNotice, RowGroup, Screen, Section, Segmented, optionsOf } from '@/components';
import { languageChosen } from '@/core/store/device';
import { useAppDispatch } from '@/core/store/hooks';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { AccountSettings } from '../account/AccountSettings';
import { NotificationSettings } from '../notification/NotificationSettings';
import { LANGUAGE_NAMES } from '../profile/language';
import { ViewpointSettings } from './ViewpointSettings';

export function SettingsScreen(): ReactNode {
  const t = useText();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <OfflineNotice />
      <Section title={t('viewpoint')}>
        <ViewpointSettings />
      </Section>
      <Section title={t('notifications')}>
        <NotificationSettings />
      </Section>
      <Section title={t('language')}>
        <Segmented
          label={t('language')}
          options={optionsOf(LANGUAGES, (each) => LANGUAGE_NAMES[each])}
          value={language}
          onChange={(chosen) => dispatch(languageChosen(chosen))}
        />
      </Section>
      <Section title={t('support')}>
        <RowGroup>
          <ListRow icon={Mail} tint="cyan" title={t('contact')} onPress={() => router.push('/contact')} />
          <ListRow icon={Database} tint="grey" title={t('credits')} onPress={() => router.push('/credits')} />
        </RowGroup>
      </Section>
      <Section title={t('account')}>
        <AccountSettings />
      </Section>
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: '設定', en: 'Settings' },
  viewpoint: { ja: '通学と偏差値', en: 'Commute and scores' },
  notifications: { ja: '通知', en: 'Notifications' },
  language: { ja: '言語', en: 'Language' },
  support: { ja: 'サポート', en: 'Support' },
  contact: { ja: 'お問い合わせ', en: 'Contact us' },
  credits: { ja: 'データの出典', en: 'Data sources and credits' },
  account: { ja: 'アカウント', en: 'Account' },
});
