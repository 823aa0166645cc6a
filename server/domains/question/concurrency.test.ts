import { startPostgres } from '@kayoeru/dev/testing/postgres';
import { hasPostgres } from '@kayoeru/dev/testing/requirements';
import { type TestServer, startTestServer } from '@kayoeru/dev/testing/server';
import { AN_ANSWER, addTeacher, questionFor } from '@kayoeru/dev/testing/teachers';
import { countBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { createLog } from '../../core/log';
import { openPostgres } from '../../core/postgres';

const atOnce = (length, act) => Promise.all(Array.from({ length }, (_, index) => act(index)));
const inboxOf = async (teacher) => (await teacher.get('/teacher/inbox')).body;

describe.runIf(hasPostgres())('on real PostgreSQL', () => {
  let server: TestServer;
  beforeAll(async () => {
    const postgres = await startPostgres();
    server = await startTestServer({
      database: await openPostgres(await postgres.createDatabase(), createLog('error')),
    });
    return async () => {
      await server.close();
      await postgres.remove();
    };
  });

  test('of 50 simultaneous questions to a teacher with three places, exactly three are accepted', async () => {
    const teacher = await addTeacher(server, { capacity: 3 });
    const parents = await atOnce(50, () => server.signIn());
    const replies = await atOnce(50, (index) => parents[index].post('/questions', questionFor(teacher)));

    expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 3, 409: 47 });
    expect(await inboxOf(teacher)).toMatchObject({ teacher: { openCount: 3, remaining: 0 }, questions: [{}, {}, {}] });
  });

  test('retries that overtake each other make one question', async () => {
    const [parent, teacher] = [await server.signIn(), await addTeacher(server)];
    const question = questionFor(teacher);
    const replies = await atOnce(10, () => parent.post('/questions', question));

    const inbox = await inboxOf(teacher);
    expect(inbox).toMatchObject({ teacher: { openCount: 1 }, questions: [question] });
    expect(countBy(replies, ({ body }) => body.id)).toEqual({ [inbox.questions[0].id]: 10 });
  });

  test('answering and withdrawing at once frees one place', async () => {
    const [parent, teacher] = [await server.signIn(), await addTeacher(server, { capacity: 40 })];
    const asked = await atOnce(40, () => parent.post('/questions', questionFor(teacher)));
    await atOnce(20, async (index) => {
      const { id } = asked[index].body;
      const replies = await Promise.all([
        teacher.post(`/teacher/questions/${id}/answer`, AN_ANSWER),
        parent.post(`/questions/${id}/withdraw`),
      ]);
      expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 1, 409: 1 });
    });
    expect((await inboxOf(teacher)).teacher.openCount).toBe(20);
  });

  test('parents who delete their accounts together free all their places', async () => {
    const teachers = await atOnce(4, () => addTeacher(server, { capacity: 30 }));
    const parents = await atOnce(30, () => server.signIn());
    for (const [index, parent] of parents.entries()) {
      const inOwnOrder = index % 2 ? teachers : teachers.toReversed();
      for (const teacher of inOwnOrder) await parent.post('/questions', questionFor(teacher));
    }
    const replies = await atOnce(30, (index) => parents[index].delete('/account'));

    expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 30 });
    for (const teacher of teachers) expect((await inboxOf(teacher)).teacher.openCount).toBe(0);
  });
});
