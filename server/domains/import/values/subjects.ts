import { EXAM_SUBJECTS, type ExamSubject } from '@kayoeru/contract/exam';
import type { PlainKind } from './kind';
import { phrase, splitList } from './text';
import { oneOf } from './words';

const examSubject = oneOf<ExamSubject>({
  two: '2科 2 2科目 2教科 二科',
  four: '4科 4 4科目 4教科 四科',
  aptitude: '適性検査 適性検査型 適性 適性型 適検',
  other: 'その他 他 1科 1科目 1教科 3科 3科目 3教科 面接 作文 総合 思考力 プレゼン',
});

/** The choices of papers that a sitting offers. */
export const examSubjects: PlainKind<ExamSubject[]> = {
  expected: `${examSubject.expected}, or several with /`,
  read: (text) => {
    const named = splitList(separateChoices(phrase.read(text) ?? '')).map(readChoice);
    if (named.length === 0 || named.includes(undefined)) return undefined;
    return EXAM_SUBJECTS.filter((subject) => named.includes(subject));
  },
};

/** A choice by its name, or by its papers: 国算, 算1科. */
function readChoice(choice: string): ExamSubject | undefined {
  const [, papers] = /^([国算理社英]+)(?:の?\d(?:科目?|教科)|のみ)?$/.exec(choice) ?? [];
  if (!papers) return examSubject.read(choice);
  if (new Set(papers).size < papers.length) return undefined;
  if (/^[国算]{2}$/.test(papers)) return 'two';
  return /^[国算理社]{4}$/.test(papers) ? 'four' : 'other';
}

// A choice's own papers and marks, and what every candidate does besides.
const DETAILS =
  /(?<=科目?) ?\([国算理社英各点分\d・、,+ ]+\)|(?<=適性|検査|型) ?\(.*?\)|[・、,+] ?(?:面接|報告書|調査書|(?:体育)?実技)/g;

/** 2科・4科 is two choices, but 国語・算数 and 適性検査Ⅰ・Ⅱ are the papers of one. */
function separateChoices(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/国語|算数|理科|社会|英語/g, (paper) => paper.charAt(0))
    .replace(DETAILS, '')
    .replace(/^(?:[国算理社]\/){3}[国算理社]$/, '4科')
    .replace(/(?<=[国算理社英])[・、,+ ]+(?=[国算理社英])/g, '')
    .replace(/(?<=適性|検査) ?[I1][I1-3・、,]*(?![科教\d])/g, '/')
    .replace(/または|又は|(?<![a-z])or(?![a-z])|\(?選択\)?|(?<=科目?) ?(?=\d)/g, '/');
}
