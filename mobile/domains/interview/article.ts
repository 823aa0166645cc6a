export interface Paragraph {
  text: string;
  isQuestion: boolean;
}

// Japanese magazines lead the interviewer's words with a long dash or a Q.
const QUESTION_MARKER = /^(?:[―—─]+|ーー+|--+|[QＱ][\d０-９]*[.．:：\s])\s*/u;
const CHARACTERS_A_MINUTE = 500;

export function paragraphsOf(body: string): Paragraph[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .map((line) => ({ text: line.replace(QUESTION_MARKER, ''), isQuestion: QUESTION_MARKER.test(line) }))
    .filter(({ text }) => text !== '');
}

export function readingMinutes(body: string): number {
  return Math.ceil(body.length / CHARACTERS_A_MINUTE);
}
