import { onlyRow } from '@kayoeru/server/core/database';
import { teachers } from '@kayoeru/server/domains/question/model';
import type { TestServer } from './server';

/** A signed-in teacher, made as the operator makes one: by a row in `teachers`. */
export async function addTeacher(
  server: Pick<TestServer, 'db' | 'signIn'>,
  fields: Partial<typeof teachers.$inferInsert> = {},
  profile?: Parameters<TestServer['signIn']>[0],
) {
  const user = await server.signIn(profile);
  const teacher = { userId: user.id, alias: 'つるかめ先生', subjects: ['算数'], capacity: 3, ...fields };
  const { id: teacherId } = onlyRow(await server.db.insert(teachers).values(teacher).returning());
  return { ...user, teacherId };
}

let serial = 0;

/** A question that differs from every other. */
export function questionFor({ teacherId }: { teacherId: string }) {
  return { teacherId, title: `過去問について ${++serial}`, body: '過去問はいつから始めればよいでしょうか。' };
}

export const AN_ANSWER = { answer: '六年生の九月から、第一志望の古い年度を週に一回ずつ解きましょう。' };
