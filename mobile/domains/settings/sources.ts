import type { Localized } from '@kayoeru/contract/language';

interface Source {
  name: Localized;
  terms?: string;
  url: string;
}

interface Subject {
  title: Localized;
  note: Localized;
  sources: Source[];
}

function named(name: string): Localized {
  return { ja: name, en: name };
}

const MLIT_URL = 'https://nlftp.mlit.go.jp/ksj/';

/** The public data and other work that the app is built on, and the credit that each asks for. */
export const CREDITS: readonly Subject[] = [
  {
    title: { ja: '学校', en: 'Schools' },
    note: {
      ja: '次のデータを加工して作成しています。よみがな・略称・男女の別には、AIモデルが付けたものを含みます。',
      en: 'Processed from these sources. Readings, short names and most gender labels are model-labelled.',
    },
    sources: [
      {
        name: { ja: '文部科学省「学校コード」', en: 'School codes, Ministry of Education (MEXT)' },
        url: 'https://www.mext.go.jp/b_menu/toukei/mext_01087.html',
      },
      {
        name: { ja: '国土交通省「国土数値情報 学校データ」', en: 'National Land Numerical Information: schools, MLIT' },
        terms: 'CC BY 4.0',
        url: MLIT_URL,
      },
      {
        name: { ja: '国土地理院「指定緊急避難場所データ」', en: 'Designated emergency evacuation sites, GSI' },
        url: 'https://www.gsi.go.jp/',
      },
      {
        name: { ja: 'Geolonia 住所データ', en: 'Japanese addresses, Geolonia' },
        terms: 'CC BY 4.0',
        url: 'https://github.com/geolonia/japanese-addresses',
      },
      {
        name: named('WakaRoute Web, RECEIPTROLLER Inc.'),
        terms: 'Apache-2.0',
        url: 'https://www.apache.org/licenses/LICENSE-2.0',
      },
    ],
  },
  {
    title: { ja: '駅・路線・時刻表', en: 'Stations, lines and timetables' },
    note: {
      ja: '次のデータを加工して作成しています。通学時間は平日のダイヤによる計算で、遅れや改正は反映されないことがあります。内容について鉄道各社へのお問い合わせはご遠慮ください。',
      en: 'Processed from these sources. Commutes follow a weekday timetable, and may miss delays and revisions. Please do not ask the railways about them.',
    },
    sources: [
      {
        name: named('station_database, Seo-4d696b75'),
        terms: 'CC BY-SA 4.0',
        url: 'https://github.com/Seo-4d696b75/station_database',
      },
      {
        name: { ja: '公共交通オープンデータセンター', en: 'Public Transportation Open Data Center' },
        url: 'https://www.odpt.org/',
      },
      { name: named('Mini Tokyo 3D, Akihiko Kusanagi'), terms: 'MIT', url: 'https://github.com/nagix/mini-tokyo-3d' },
    ],
  },
  {
    title: { ja: '地図', en: 'Map' },
    note: { ja: '陸地の形は、次のデータを簡略化して描いています。', en: 'The land is simplified from these sources.' },
    sources: [
      { name: { ja: '国土交通省「国土数値情報」', en: 'National Land Numerical Information, MLIT' }, url: MLIT_URL },
      { name: named('japan-topography, SmartNews'), url: 'https://github.com/smartnews-smri/japan-topography' },
    ],
  },
  {
    title: { ja: '書体とアイコン', en: 'Typeface and icons' },
    note: { ja: 'アプリに同梱しています。', en: 'These are bundled with the app.' },
    sources: [
      { name: named('Noto Sans JP'), terms: 'SIL OFL 1.1', url: 'https://github.com/notofonts/noto-cjk' },
      { name: named('Lucide'), terms: 'ISC', url: 'https://lucide.dev/' },
    ],
  },
];
