import type { Inbox, NewQuestion, Question, Teacher } from '@kayoeru/contract/question';
import { type SQL, eq, ne } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { type Db, onlyRow } from '../../core/database';
import { Refusal, notFound } from '../../core/refusal';
import { announceAnswer } from '../notification/announce';
import { questions, teachers } from './model';
import { changePlaces, closeQuestion, readQuestions, readTeachers } from './repository';

/** The same words to the same teacher are one question, so a submission is safe to repeat. */
export function askQuestion({ db, clock }: Context, userId: string, asked: NewQuestion): Promise<Question> {
  return changePlaces(db, async (tx) => {
    const readSame = (): Promise<Question[]> =>
      readQuestions(
        tx,
        eq(questions.userId, userId),
        eq(questions.teacherId, asked.teacherId),
        eq(questions.title, asked.title),
        eq(questions.body, asked.body),
        ne(questions.status, 'withdrawn'),
      );

    const [earlier] = await readSame();
    if (earlier) return earlier;

    const [teacher] = await readTeachers(tx, eq(teachers.id, asked.teacherId));
    if (!teacher?.remaining) {
      throw new Refusal(409, 'not_accepting', {
        en: 'This teacher is not accepting questions now.',
        ja: 'この先生は現在、質問を受け付けていません。',
      });
    }
    await tx.insert(questions).values({ ...asked, userId, createdAt: clock.now() });
    return onlyRow(await readSame());
  });
}

export async function withdrawQuestion(db: Db, userId: string, id: string): Promise<Question> {
  const isOwn = eq(questions.userId, userId);
  await changePlaces(db, (tx) => closeQuestion(tx, id, isOwn, { status: 'withdrawn' }));
  const question = await requireQuestion(db, id, isOwn);
  if (question.status !== 'withdrawn') throw alreadyClosed(question);
  return question;
}

export function answerQuestion({ db, clock }: Context, userId: string, id: string, answer: string): Promise<Question> {
  return changePlaces(db, async (tx) => {
    const isOwn = eq(questions.teacherId, (await requireTeacher(tx, userId)).id);
    const wasOpen = await closeQuestion(tx, id, isOwn, { status: 'answered', answer, answeredAt: clock.now() });
    const question = await requireQuestion(tx, id, isOwn);
    if (question.answer !== answer) throw alreadyClosed(question);
    if (wasOpen) await announceAnswer(tx, id);
    return question;
  });
}

/** The question that has waited longest comes first. */
export async function readInbox(db: Db, userId: string): Promise<Inbox> {
  const teacher = await requireTeacher(db, userId);
  const open = await readQuestions(db, eq(questions.teacherId, teacher.id), eq(questions.status, 'open'));
  return { teacher, questions: open.reverse() };
}

export async function requireTeacher(db: Db, userId: string): Promise<Teacher> {
  const [teacher] = await readTeachers(db, eq(teachers.userId, userId));
  if (!teacher) throw notFound({ en: 'teacher', ja: '先生の登録' });
  return teacher;
}

/** Another's question is as good as none. */
async function requireQuestion(db: Db, id: string, owner: SQL): Promise<Question> {
  const [question] = await readQuestions(db, eq(questions.id, id), owner);
  if (!question) throw notFound({ en: 'question', ja: '質問' });
  return question;
}

function alreadyClosed({ status }: Question): Refusal {
  return status === 'answered'
    ? new Refusal(409, 'already_answered', { en: 'This question has been answered.', ja: 'この質問は回答済みです。' })
    : new Refusal(409, 'withdrawn', { en: 'This question has been withdrawn.', ja: 'この質問は取り下げられました。' });
}
