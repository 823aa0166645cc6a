import { SCORE_SCALES } from '@kayoeru/contract/exam';
import { stationNamed } from './rail';
import type { SampleSchool } from './sample-school';

const USUAL = {
  type: 'private',
  gender: 'coed',
  girlsMargin: 0,
  scales: SCORE_SCALES,
  hasReturneeExam: false,
} as const;

/** The favourites of the sample's family, who have a daughter and live at 武蔵小杉. Each has a different story. */
export const FEATURED_SCHOOLS = [
  {
    ...USUAL,
    id: 'tsukimizaka',
    name: '月見坂女子中学校',
    kana: 'つきみざかじょしちゅうがっこう',
    shortName: '月見坂女子',
    gender: 'girls',
    station: stationNamed('広尾'),
    level: 64,
    story: 'patchy',
    hasReturneeExam: true,
  },
  {
    ...USUAL,
    id: 'aoino',
    name: '葵野学院中学校',
    kana: 'あおいのがくいんちゅうがっこう',
    shortName: '葵野学院',
    station: stationNamed('菊名'),
    level: 62,
    girlsMargin: 3,
    story: 'rising',
    hasReturneeExam: true,
  },
  {
    ...USUAL,
    id: 'komorebi',
    name: 'こもれび学園中等部',
    kana: 'こもれびがくえんちゅうとうぶ',
    shortName: 'こもれび学園',
    station: stationNamed('用賀'),
    level: 56,
    story: 'falling',
  },
  {
    ...USUAL,
    id: 'shiomino',
    name: '神奈川県立汐見野中等教育学校',
    kana: 'かながわけんりつしおみのちゅうとうきょういくがっこう',
    shortName: '汐見野中等',
    type: 'public',
    station: stationNamed('保土ケ谷'),
    level: 59,
    story: 'steady',
  },
  {
    ...USUAL,
    id: 'shirakaba',
    name: '白樺の丘女学院中学校',
    kana: 'しらかばのおかじょがくいんちゅうがっこう',
    shortName: '白樺の丘',
    gender: 'girls',
    station: stationNamed('自由が丘'),
    level: 51,
    story: 'flat',
  },
  {
    ...USUAL,
    id: 'minamo',
    name: 'みなも国際中学校',
    kana: 'みなもこくさいちゅうがっこう',
    shortName: 'みなも国際',
    station: stationNamed('大井町'),
    level: 48,
    story: 'new',
    hasReturneeExam: true,
  },
] as const satisfies readonly SampleSchool[];

export type FeaturedId = (typeof FEATURED_SCHOOLS)[number]['id'];
