import type { SchoolEvent } from '@kayoeru/contract/event';
import { outlookOf } from '@kayoeru/contract/outlook';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components';
import { tick } from '@/core/haptics';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { briefName } from '../school/identity';
import { useAlertSituation, useSwitchChange } from './hooks';
import { openEvent } from './links';
import { describeOutlook } from './outlook-words';

/** An event's main switch, on its row. It rings only if an alert can really come. */
export function EventBell({ event, now }: { event: SchoolEvent; now: Date }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const change = useSwitchChange(event);
  const whenOn = outlookOf(useAlertSituation({ ...event, pref: { ...event.pref, notify: true } }, now));
  const canRing = whenOn.next !== 'nothing';
  const iconWhenOn = canRing ? BellRing : Bell;
  const isOn = event.pref.notify;

  function toggle(): void {
    tick();
    change({ notify: !isOn });
    if (isOn || canRing) return;
    const action = { label: t('review'), onPress: () => openEvent(event.id) };
    showToast({ message: describeOutlook(whenOn, now, language), action });
  }

  return (
    <RoundButton
      bare
      icon={isOn ? iconWhenOn : BellOff}
      tone={isOn && canRing ? 'accent' : 'muted'}
      label={t('alerts', { school: briefName(event.school), title: event.title })}
      checked={isOn}
      onPress={toggle}
    />
  );
}

const useText = defineTexts({
  alerts: { ja: '通知：{{title}}（{{school}}）', en: 'Alerts: {{title}}, {{school}}' },
  review: { ja: '確認する', en: 'Review' },
});
