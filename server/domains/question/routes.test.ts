import { startTestServer } from '@kayoeru/dev/testing/server';
import { AN_ANSWER, addTeacher, questionFor } from '@kayoeru/dev/testing/teachers';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const inConsole = (statement, ...values) => server.context.database.query(statement, values);

async function withOpenQuestion(capacity = 3) {
  const [parent, teacher] = [await server.signIn(), await addTeacher(server, { capacity })];
  const asked = questionFor(teacher);
  const { id } = (await parent.post('/questions', asked)).body;
  return {
    parent,
    teacher,
    asked,
    id,
    answer: (body = AN_ANSWER) => teacher.post(`/teacher/questions/${id}/answer`, body),
    withdraw: () => parent.post(`/questions/${id}/withdraw`),
    remaining: async (of = teacher) =>
      (await (await server.signIn()).get('/teachers')).body.teachers.find((each) => each.id === of.teacherId)
        ?.remaining,
  };
}

describe('asking', () => {
  test('takes a place, and is refused when none is left', async () => {
    const { parent, teacher, remaining } = await withOpenQuestion(1);
    expect(await remaining()).toBe(0);
    expect(await parent.post('/questions', questionFor(teacher))).toMatchObject({
      status: 409,
      body: { message: 'This teacher is not accepting questions now.' },
    });
  });

  test('again gives the same question, even if it took the last place, until it is withdrawn', async () => {
    const { parent, asked, id, withdraw } = await withOpenQuestion(1);
    expect(await parent.post('/questions', asked)).toMatchObject({ status: 200, body: { id } });
    await withdraw();
    await parent.post('/questions', asked);
    expect((await parent.get('/questions')).body.questions).toMatchObject([{ status: 'open' }, { id }]);
  });

  test.each([
    ['a blank title', { title: '　 ' }, 400],
    ['a title of 101', { title: 'あ'.repeat(101) }, 400],
    ['a body of 9', { body: `${'あ'.repeat(9)} \n` }, 400],
    ['a body of 10', { body: 'あ'.repeat(10) }, 200],
    ['a body of 1,000 emoji', { body: '👨‍👩‍👧'.repeat(1000) }, 200],
    ['a body of 1,001', { body: 'あ'.repeat(1001) }, 400],
    ['a NUL', { title: 'a\0b' }, 400],
    ['a malformed teacher', { teacherId: '1' }, 400],
  ])('with %s', async (_, fields, status) => {
    const [parent, teacher] = [await server.signIn(), await addTeacher(server)];
    expect((await parent.post('/questions', { ...questionFor(teacher), ...fields })).status).toBe(status);
  });
});

describe('closing', () => {
  test('an answer frees the place and tells the asker, once however often it is sent', async () => {
    const { parent, teacher, id, answer, withdraw, remaining } = await withOpenQuestion();
    expect([(await answer()).status, (await answer()).status]).toEqual([200, 200]);
    await server.runJobs();

    expect((await parent.get('/questions')).body.questions).toMatchObject([{ status: 'answered', ...AN_ANSWER }]);
    expect((await parent.get('/notifications')).body.notifications).toMatchObject([{ kind: 'answer', questionId: id }]);
    expect((await teacher.get('/teacher/inbox')).body.questions).toEqual([]);
    expect((await withdraw()).body.code).toBe('already_answered');
    expect((await answer({ answer: 'い'.repeat(20) })).body.code).toBe('already_answered');
    expect(await remaining()).toBe(3);
  });

  test('a withdrawal frees the place once, and ends the question', async () => {
    const { parent, teacher, answer, withdraw, remaining } = await withOpenQuestion();
    await parent.post('/questions', questionFor(teacher));
    expect([(await withdraw()).body.status, (await withdraw()).body.status]).toEqual(['withdrawn', 'withdrawn']);
    expect(await answer()).toMatchObject({ status: 409, body: { code: 'withdrawn' } });
    expect(await remaining()).toBe(2);
  });

  test.each([
    [19, 400],
    [20, 200],
    [3000, 200],
    [3001, 400],
  ])('an answer of %i characters gets %i', async (length, status) => {
    const { answer } = await withOpenQuestion();
    expect((await answer({ answer: 'あ'.repeat(length) })).status).toBe(status);
  });
});

describe('places', () => {
  test('never show below 0 when the capacity is lowered, and the oldest question comes first', async () => {
    const { parent, teacher, id, remaining } = await withOpenQuestion();
    await parent.post('/questions', questionFor(teacher));
    expect((await teacher.put('/teacher/capacity', { capacity: -1 })).status).toBe(400);
    expect((await teacher.put('/teacher/capacity', { capacity: 1 })).body).toMatchObject({ capacity: 1, openCount: 2 });
    expect(await remaining()).toBe(0);
    expect((await teacher.get('/teacher/inbox')).body.questions).toMatchObject([{ id }, {}]);
  });

  test('follow edits in the console', async () => {
    const { parent, id, teacher, remaining } = await withOpenQuestion();
    const other = await addTeacher(server);
    const after = async (statement) => {
      await inConsole(`${statement} where id = $1`, id);
      return [await remaining(teacher), await remaining(other)];
    };
    expect(await after(`update questions set status = 'open', title = '直した題'`)).toEqual([2, 3]);
    expect(await after(`update questions set teacher_id = '${other.teacherId}'`)).toEqual([3, 2]);
    expect(await after(`update questions set status = 'withdrawn'`)).toEqual([3, 3]);
    expect(await after(`update questions set status = 'open'`)).toEqual([3, 2]);
    await expect(after(`update questions set status = 'answered'`)).rejects.toThrow('questions_answer');
    expect(await after('delete from questions')).toEqual([3, 3]);

    await parent.post('/questions', questionFor(teacher));
    await inConsole('truncate questions cascade');
    expect(await remaining()).toBe(3);
  });

  test('are freed when the asker deletes their account', async () => {
    const { parent, remaining } = await withOpenQuestion();
    await parent.delete('/account');
    expect(await remaining()).toBe(3);
  });
});

test.each([
  ['deletes their account', (teacher) => teacher.delete('/account'), 401],
  ['is retired', ({ id }) => inConsole('update teachers set user_id = null where user_id = $1', id), 403],
])('when a teacher %s, open questions are withdrawn and answers stay', async (_, leave, inboxStatus) => {
  const { parent, teacher, answer, remaining } = await withOpenQuestion();
  await answer();
  await parent.post('/questions', questionFor(teacher));
  await leave(teacher);

  expect((await parent.get('/questions')).body.questions).toMatchObject([
    { status: 'withdrawn' },
    { ...AN_ANSWER, teacher: { alias: 'つるかめ先生' } },
  ]);
  expect(await remaining()).toBeUndefined();
  expect((await parent.post('/questions', questionFor(teacher))).body.code).toBe('not_accepting');
  expect((await teacher.get('/teacher/inbox')).status).toBe(inboxStatus);
});
