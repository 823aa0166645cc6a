import { DIGEST_TIME } from '@kayoeru/contract/news';
import { ALERT_TOPICS } from '@kayoeru/contract/outlook';
import type { NotificationCategories } from '@kayoeru/contract/profile';
import { router } from 'expo-router';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { ListRow, type ListRowContent, RowGroup, SwitchRow } from '@/components';
import { useAppDispatch } from '@/core/store/hooks';
import { defineTexts } from '@/core/text/texts';
import { TOPIC_LOOKS } from '../event/topic-looks';
import { useTopicDetail, useTopicName } from '../event/vocabulary';
import { useProfile } from '../profile/hooks';
import { preferencesChanged } from '../profile/repository';
import { PermissionNotice } from './PermissionNotice';
import { KIND_LOOKS } from './kind-looks';
import { systemAlerts } from './system-alerts';

export function NotificationSettings(): ReactNode {
  const t = useText();
  const topicName = useTopicName();
  const topicDetail = useTopicDetail();
  return (
    <>
      <PermissionNotice />
      <RowGroup>
        {ALERT_TOPICS.map((topic) => (
          <Category
            key={topic}
            name={topic}
            {...TOPIC_LOOKS[topic]}
            title={topicName(topic)}
            detail={topicDetail(topic)}
          />
        ))}
        <Category name="notifyNewEvents" {...KIND_LOOKS.event_added} title={t('added')} detail={t('addedDetail')} />
        <Category
          name="digestEnabled"
          {...KIND_LOOKS.digest}
          title={t('digest')}
          detail={t('digestDetail', { time: DIGEST_TIME })}
        />
        <Category name="notifyAnswers" {...KIND_LOOKS.answer} title={t('answers')} detail={t('answersDetail')} />
      </RowGroup>
      <RowGroup>
        <Category name="emailFallback" icon={Mail} tint="grey" title={t('email')} detail={t('emailDetail')} />
        <ListRow icon={BellRing} tint="grey" title={t('byEvent')} onPress={() => router.push('/event-alerts')} />
        {systemAlerts.openAlarmSettings && (
          <ListRow
            icon={AlarmClockCheck}
            tint="grey"
            title={t('onTime')}
            detail={t('onTimeDetail')}
            onPress={systemAlerts.openAlarmSettings}
          />
        )}
      </RowGroup>
    </>
  );
}

function Category({ name, ...content }: ListRowContent & { name: keyof NotificationCategories }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      {...content}
      checked={useProfile()[name]}
      onChange={(isOn) => dispatch(preferencesChanged({ [name]: isOn }))}
    />
  );
}

const useText = defineTexts({
  added: { ja: '新しいイベント', en: 'New events' },
  addedDetail: { ja: 'お気に入り校が発表したとき', en: 'When a favourite announces one' },
  digest: { ja: '朝のニュース', en: 'Morning digest' },
  digestDetail: { ja: '新着がある日の {{time}}', en: 'At {{time}}, when there is news' },
  answers: { ja: '先生からの回答', en: 'Answers' },
  answersDetail: { ja: '質問に回答がついたとき', en: 'When a teacher answers you' },
  email: { ja: '急ぎの通知はメールでも', en: 'Urgent alerts by e-mail' },
  emailDetail: {
    ja: '空席・予約開始・中止が端末に届かなかったとき',
    en: 'When a seat, a reminder or a called-off event reaches no device',
  },
  onTime: { ja: '予約開始を時間どおりに通知', en: 'Reminders on the minute' },
  onTimeDetail: {
    ja: '端末の「アラームとリマインダー」で許可すると遅れません',
    en: 'Allow “Alarms & reminders”, or Android may delay them',
  },
  byEvent: { ja: 'イベントごとの通知', en: 'Alerts for each event' },
});
