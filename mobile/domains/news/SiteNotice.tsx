import type { SiteReading, SiteStatus } from '@kayoeru/contract/news';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactNode, useState } from 'react';
import { Glyph, ListRow, RowGroup } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useOpenLink } from '../browser/links';
import { briefName } from '../school/identity';
import { newsApi } from './repository';

type PageKind = 'events' | 'news';

const MOST_UNFOLDED = 2;

/** Tells "the school has announced nothing" from "we could not look". */
export function useSiteState(kind: PageKind, schoolId: string): SiteReading['state'] | undefined {
  return newsApi.useNewsQuery(schoolId).data?.sites[0]?.[kind].state;
}

/** Lists the sites, of one school or of the favourites, whose pages are not up to date here, and links to them. */
export function SiteNotice({ kind, schoolId }: { kind: PageKind; schoolId?: string }): ReactNode {
  const t = useText();
  const [isFolded, setFolded] = useState(true);
  const behind = newsApi.useNewsQuery(schoolId).data?.sites.filter((site) => site[kind].state !== 'ok') ?? [];
  if (behind.length === 0) return null;
  return (
    <RowGroup quiet>
      {behind.length > MOST_UNFOLDED && isFolded ? (
        <ListRow
          icon={CloudAlert}
          tint="amber"
          title={t('several', { count: behind.length })}
          trailing={<Glyph icon={ChevronDown} tone="muted" />}
          onPress={() => setFolded(false)}
        />
      ) : (
        behind.map((site) => <SiteRow key={site.school.id} site={site} reading={site[kind]} />)
      )}
    </RowGroup>
  );
}

function SiteRow({
  site: { school, url },
  reading: { state, lastSuccessAt },
}: {
  site: SiteStatus;
  reading: SiteReading;
}): ReactNode {
  const t = useText();
  const openLink = useOpenLink();
  const { dayWithYear } = useFormats();
  const unread = t(state === 'not_read' ? 'notRead' : 'unreadable');
  const detail = lastSuccessAt ? t('lastUpdated', { date: dayWithYear(lastSuccessAt) }) : unread;
  return (
    <ListRow
      role="link"
      icon={CloudAlert}
      tint={state === 'not_read' ? 'grey' : 'amber'}
      title={t('site', { school: briefName(school) })}
      detail={url || lastSuccessAt ? detail : t('noAddress')}
      onPress={url ? () => openLink(url) : undefined}
    />
  );
}

const useText = defineTexts({
  several: { ja: '{{count}}校のサイトを読み取れていません', en: '{{count}} sites are not up to date here' },
  site: { ja: '{{school}}の公式サイト', en: 'Official site of {{school}}' },
  notRead: { ja: 'まだ読み込んでいません。直接ご確認ください', en: 'Not read yet. Check the site itself.' },
  unreadable: {
    ja: '自動で読み取れません。直接ご確認ください',
    en: 'This site cannot be read. Check the site itself.',
  },
  lastUpdated: { ja: '現在読み取れません（最終更新 {{date}}）', en: 'Cannot be read now; last updated {{date}}' },
  noAddress: { ja: 'サイトのアドレスが登録されていません', en: 'Its address is not on record.' },
});
