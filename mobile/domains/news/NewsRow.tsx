import type { NewsItem } from '@kayoeru/contract/news';
import type { ReactNode } from 'react';
import { ListRow, type ListRowContent } from '@/components';
import { useOpenLink } from '../browser/links';

export function NewsRow({
  item,
  ...content
}: { item: NewsItem } & Pick<ListRowContent, 'detail' | 'leading'>): ReactNode {
  const openLink = useOpenLink();
  return <ListRow {...content} role="link" title={item.title} onPress={() => openLink(item.url)} />;
}
