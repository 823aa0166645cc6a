import type { TeacherAlias } from './teachers';

export interface SampleQuestion {
  teacher: TeacherAlias;
  hoursAgo: number;
  title: string;
  body: string;
  /** `{site}` stands for the site of the family's first favourite. */
  answer?: string[];
}

export const FAMILY_QUESTIONS: readonly SampleQuestion[] = [
  {
    teacher: 'コンパス先生',
    hoursAgo: 50,
    title: '2月1日の午後入試は入れるべきでしょうか',
    body: '第一志望は1日の午前です。娘は疲れると計算ミスが増えるタイプで、午後も受けさせるか迷っています。2日の午前には第二志望を受ける予定です。',
    answer: [
      '午後入試のいちばんの価値は、1日の夜に「合格」をひとつ持って眠れることです。ですから受けるなら、持ち偏差値より5ほど余裕のある学校にしてください。挑戦校を入れると、疲れだけが残ります。',
      '判断の目安は3つです。\n1. 午前の学校から40分以内で移動できる\n2. 2科以下で、18時までに終わる\n3. 当日中に発表がある',
      '模試の日の午後に過去問を1年分解いて、体力を確かめておくと安心です。午前の終了時刻は面接の有無で変わるので、学校のお知らせ（{site}）も見ておいてください。',
    ],
  },
  {
    teacher: 'しおり先生',
    hoursAgo: 220,
    title: '物語文の記述が空欄のままです',
    body: '選択問題はできるのですが、「気持ちを説明しなさい」という記述になると手が止まります。家でできる練習はありますか。',
    answer: [
      '選択問題ができるなら、読めてはいます。最初から満点の文を書こうとして止まっているのでしょう。',
      'まず口頭で「どんな気持ち？」「何があったから？」の2つだけ聞いて、答えをそのまま「〜ので、〜気持ち。」の形に書かせてください。これで半分の点が入ります。1日1問、直しは1か所だけ。2週間もすれば、空欄はなくなるはずです。',
    ],
  },
  {
    teacher: 'つるかめ先生',
    hoursAgo: 5,
    title: '速さの問題で図をかきたがりません',
    body: '旅人算になると、式だけで解こうとして間違えます。線分図とダイヤグラムのどちらから練習させるとよいでしょうか。',
  },
];

/** Another family's questions, which wait in the teachers' inboxes. */
export const NEIGHBOUR_QUESTIONS: readonly SampleQuestion[] = [
  {
    teacher: 'つるかめ先生',
    hoursAgo: 27,
    title: '過去問で時間が足りなくなります',
    body: '大問1から順に解いて、最後の2題に手がつきません。飛ばす問題の見分け方を、どう教えればよいでしょうか。',
  },
  {
    teacher: 'プリズム先生',
    hoursAgo: 9,
    title: '月の満ち欠けが覚えられません',
    body: '図を丸暗記しているようで、時刻や方角を聞かれると答えられません。家でできる実験があれば教えてください。',
  },
];
