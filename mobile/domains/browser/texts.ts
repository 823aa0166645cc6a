import { defineTexts } from '@/core/text/texts';

export const useBrowserText = defineTexts({
  page: { ja: 'ウェブページ', en: 'Web page' },
  handOver: { ja: 'ブラウザで開く', en: 'Open in browser' },
  insecure: { ja: '保護されていない通信', en: 'Not secure' },
  ifBlank: { ja: 'ページが表示されないときは', en: 'Page not showing?' },
  newTab: { ja: '新しいタブで開く', en: 'Open in a new tab' },
  unopenable: { ja: 'このリンクは開けません', en: 'This link cannot be opened' },
});
