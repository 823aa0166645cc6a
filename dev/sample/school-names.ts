import type { Gender, SchoolType } from '@kayoeru/contract/school';
import type { Random } from 'random-js';
import { chanceFor } from './chance';
import type { SampleStation } from './rail';

/** A part of a name, with its reading. */
type Word = readonly [text: string, kana: string];

export interface SchoolNames {
  name: string;
  kana: string;
  shortName: string;
}

function words(list: string): Word[] {
  return list.split(' ').map((pair) => pair.split(':') as [string, string]);
}

function join(...parts: Word[]): Word {
  return [parts.map(([text]) => text).join(''), parts.map(([, kana]) => kana).join('')];
}

function pairings(heads: string, tails: string): Word[] {
  return words(heads).flatMap((head) => words(tails).map((tail) => join(head, tail)));
}

// Words that real schools leave alone, so that no pairing is a real school's name.
const PLACES = pairings(
  '茜:あかね 楓:かえで 柊:ひいらぎ 燕:つばめ 蛍:ほたる 雫:しずく 椿:つばき 杏:あんず 凪:なぎ 銀杏:いちょう 雲雀:ひばり ' +
    '朝凪:あさなぎ 星見:ほしみ 風見:かざみ 初音:はつね 瑠璃:るり 山吹:やまぶき 木蓮:もくれん 千草:ちぐさ 水鳥:みずどり ' +
    '胡桃:くるみ 花菱:はなびし 虹見:にじみ 鈴懸:すずかけ 萌黄:もえぎ 若鮎:わかあゆ',
  '坂:ざか 野:の の杜:のもり 橋:ばし',
);
const IDEALS = pairings(
  '澄:ちょう 碧:へき 凛:りん 蒼:そう 悠:ゆう 燦:さん 遼:りょう 煌:こう 惟:い 黎:れい 慧:けい 篤:とく 峻:しゅん',
  '嶺:れい 洋:よう 志:し 泉:せん 雲:うん 潮:ちょう',
);

const PRIVATE_STYLES: Record<Gender, Word[]> = {
  boys: words(': 学園:がくえん 学院:がくいん 学舎:がくしゃ'),
  girls: words('女子:じょし 女学院:じょがくいん 女子学園:じょしがくえん 女学館:じょがっかん'),
  coed: words('学園:がくえん 学園:がくえん 学院:がくいん 国際:こくさい 学館:がっかん 大学附属:だいがくふぞく'),
};
const JUNIOR_HIGH: Word = ['中学校', 'ちゅうがっこう'];
const JUNIOR_DIVISION: Word = ['中等部', 'ちゅうとうぶ'];
const NATIONAL_STYLE: Word = ['教育大学附属', 'きょういくだいがくふぞく'];
const PUBLIC_ENDINGS = words(
  '中等教育学校:ちゅうとうきょういくがっこう 高等学校附属中学校:こうとうがっこうふぞくちゅうがっこう',
);
const FOUNDERS: Record<SampleStation['prefecture'], Word> = {
  tokyo: ['東京都立', 'とうきょうとりつ'],
  kanagawa: ['神奈川県立', 'かながわけんりつ'],
  chiba: ['千葉県立', 'ちばけんりつ'],
  saitama: ['埼玉県立', 'さいたまけんりつ'],
  ibaraki: ['茨城県立', 'いばらきけんりつ'],
  tochigi: ['栃木県立', 'とちぎけんりつ'],
};

interface Named {
  type: SchoolType;
  gender: Gender;
  station: SampleStation;
}

/** Gives a function that names schools one after another, never using a stem twice. */
export function schoolNamer(): (school: Named, chance: Random) => SchoolNames {
  const unused = chanceFor('stems').shuffle([...PLACES, ...IDEALS]);

  return ({ type, gender, station }, chance) => {
    const next = unused.findIndex((word) => type === 'private' || PLACES.includes(word));
    const stem = join(...unused.splice(next, 1));
    if (type === 'national') return namesOf(join(stem, NATIONAL_STYLE, JUNIOR_HIGH), `${stem[0]}教大附属`);
    if (type === 'public') {
      const founder = FOUNDERS[station.prefecture];
      return namesOf(join(founder, stem, chance.pick(PUBLIC_ENDINGS)), founder[0].slice(-2) + stem[0]);
    }
    const short = join(stem, chance.pick(PRIVATE_STYLES[gender]));
    return namesOf(
      join(short, /学[園院]$/.test(short[0]) && chance.bool(0.3) ? JUNIOR_DIVISION : JUNIOR_HIGH),
      short[0],
    );
  };
}

function namesOf([name, kana]: Word, shortName: string): SchoolNames {
  return { name, kana, shortName };
}
