import { defineTexts } from './texts';

export const useCommonText = defineTexts({
  appName: { ja: 'かよえる', en: 'Kayoeru' },
  back: { ja: '戻る', en: 'Back' },
  close: { ja: '閉じる', en: 'Close' },
  cancel: { ja: 'キャンセル', en: 'Cancel' },
  clear: { ja: 'クリア', en: 'Clear' },
  done: { ja: '完了', en: 'Done' },
  undo: { ja: '元に戻す', en: 'Undo' },
  retry: { ja: 'もう一度試す', en: 'Try again' },
  seeAll: { ja: 'すべて見る', en: 'See all' },
  loading: { ja: '読み込み中', en: 'Loading' },
  unknown: { ja: '不明', en: 'Unknown' },
  estimate: { ja: '目安', en: 'estimate' },
  offline: { ja: 'オフラインです。接続後にもう一度お試しください。', en: 'Offline — try again when connected.' },
  noConnection: { ja: '接続できません', en: 'No connection' },
  showingSaved: {
    ja: 'オフライン：保存済みの内容を表示中',
    en: 'Offline. Showing what is saved on this device.',
  },
  timedOut: {
    ja: '応答がありませんでした。もう一度お試しください。',
    en: 'The server took too long. Please try again.',
  },
  failed: { ja: '問題が発生しました。もう一度お試しください。', en: 'Something went wrong. Please try again.' },
  loadFailed: { ja: '読み込めませんでした', en: 'This could not be loaded' },
  crashed: { ja: '画面を表示できませんでした', en: 'This screen could not be shown' },
});
