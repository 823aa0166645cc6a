import { type Href, router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { type Icon, ListRow, RowGroup, Screen, Section, TabHeader } from '@/components';
import { defineTexts } from '@/core/text/texts';
import type { TintName } from '@/tokens';
import { useProfile } from '../profile/hooks';

const PLACES = {
  savedEvents: { href: '/saved-events', icon: Bookmark, tint: 'blue' },
  eventAlerts: { href: '/event-alerts', icon: BellRing, tint: 'amber' },
  news: { href: '/news', icon: Newspaper, tint: 'cyan' },
  interviews: { href: '/interviews', icon: BookOpenText, tint: 'violet' },
  questions: { href: '/questions', icon: MessagesSquare, tint: 'green' },
  inbox: { href: '/inbox', icon: Inbox, tint: 'rose' },
  settings: { href: '/settings', icon: Settings, tint: 'grey' },
  contact: { href: '/contact', icon: Mail, tint: 'grey' },
} satisfies Record<string, { href: Href; icon: Icon; tint: TintName }>;

export function MoreScreen(): ReactNode {
  const t = useText();
  const { email, role } = useProfile();
  return (
    <Screen header={<TabHeader title={t('title')} subtitle={email} />}>
      {role === 'teacher' && <Group title={t('forTeachers')} places={['inbox']} />}
      <Group title={t('plan')} places={['savedEvents', 'eventAlerts']} />
      <Group title={t('learn')} places={['news', 'interviews', 'questions']} />
      <Group title={t('app')} places={['settings', 'contact']} />
    </Screen>
  );
}

function Group({ title, places }: { title: string; places: (keyof typeof PLACES)[] }): ReactNode {
  const t = useText();
  return (
    <Section title={title}>
      <RowGroup>
        {places.map((place) => {
          const { href, ...look } = PLACES[place];
          return (
            <ListRow
              key={place}
              {...look}
              title={t(place)}
              detail={t(`${place}Detail`)}
              onPress={() => router.push(href)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const useText = defineTexts({
  title: { ja: 'その他', en: 'More' },
  forTeachers: { ja: '先生用', en: 'For teachers' },
  plan: { ja: 'イベント', en: 'Plan' },
  learn: { ja: '読む・相談する', en: 'Read and ask' },
  app: { ja: 'アプリ', en: 'App' },
  savedEvents: { ja: '保存したイベント', en: 'Saved events' },
  savedEventsDetail: { ja: '参加予定の確認と、家族との共有', en: 'What you mean to attend' },
  eventAlerts: { ja: 'イベントの通知', en: 'Event alerts' },
  eventAlertsDetail: { ja: '学校やイベントごとにオン・オフ', en: 'On or off for each event' },
  news: { ja: 'ニュース', en: 'News' },
  newsDetail: { ja: 'お気に入り校の新着を毎朝お届け', en: 'From your favourites, every morning' },
  interviews: { ja: '卒業生インタビュー', en: 'Interviews' },
  interviewsDetail: { ja: '大学生になった先輩が語る6年間', en: 'Graduates on their six years' },
  questions: { ja: '受験Q&A', en: 'Q&A' },
  questionsDetail: { ja: '受験の疑問を先生に相談', en: 'Ask a teacher about the exams' },
  inbox: { ja: '先生の受信箱', en: 'Teacher inbox' },
  inboxDetail: { ja: '質問への回答と、受付数の設定', en: 'Answer questions and set your capacity' },
  settings: { ja: '設定', en: 'Settings' },
  settingsDetail: { ja: '最寄り駅、偏差値の基準、通知、言語', en: 'Station, scale, notifications, language' },
  contact: { ja: 'お問い合わせ', en: 'Contact us' },
  contactDetail: { ja: 'ご意見、ご要望、不具合の報告', en: 'Opinions, requests and bug reports' },
});
