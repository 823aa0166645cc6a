import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import { ALERT_TOPICS, type Silence, outlookOf, silenceOf } from '@kayoeru/contract/outlook';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Column, Notice, RowGroup, SwitchRow } from '@/components';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { PermissionNotice } from '../notification/PermissionNotice';
import { CategoryRemedy, FavoriteRemedy } from './Remedies';
import { useAlertSituation, useSwitchChange } from './hooks';
import { describeOutlook, useSilenceText } from './outlook-words';
import { TOPIC_LOOKS } from './topic-looks';
import { useTopicDetail, useTopicName } from './vocabulary';

/** Reasons that quiet one kind and not the rest, so its own row gives them. */
const OWN_REASONS = new Set<Silence | null>(['booked', 'called_off', 'category_off']);
/** Reasons under which a kind's switch would change nothing. */
const OVERRULING_REASONS = new Set<Silence | null>(['booked', 'called_off']);

/** An event's switch and its three kinds, with what will come next or what stands in the way. */
export function AlertSwitches({ event, now }: { event: SchoolEvent; now: Date }): ReactNode {
  const t = useText();
  const topicName = useTopicName();
  const topicDetail = useTopicDetail();
  const silenceText = useSilenceText();
  const change = useSwitchChange(event);
  const situation = useAlertSituation(event, now);
  const outlook = outlookOf(situation);
  const line = describeOutlook(outlook, now, useLanguage());

  if (isPast(event, now)) return <Notice icon={BellOff} message={line} />;
  return (
    <Column gap="sm">
      {!situation.isFavorite && <FavoriteRemedy schoolId={event.schoolId} />}
      <RowGroup>
        <SwitchRow
          bold
          title={t('alerts')}
          detail={line}
          checked={event.pref.notify}
          onChange={(notify) => change({ notify })}
        />
        {ALERT_TOPICS.map((topic) => {
          const reason = silenceOf(topic, situation);
          return (
            <SwitchRow
              key={topic}
              {...TOPIC_LOOKS[topic]}
              title={topicName(topic)}
              detail={reason && OWN_REASONS.has(reason) ? silenceText(reason) : topicDetail(topic)}
              disabled={!event.pref.notify || OVERRULING_REASONS.has(reason)}
              checked={event.pref[topic]}
              onChange={(isOn) => change({ [topic]: isOn })}
            />
          );
        })}
      </RowGroup>
      <CategoryRemedy topics={ALERT_TOPICS.filter((topic) => silenceOf(topic, situation) === 'category_off')} />
      {outlook.next !== 'nothing' && <PermissionNotice />}
    </Column>
  );
}

const useText = defineTexts({ alerts: { ja: 'このイベントの通知', en: 'Alerts for this event' } });
