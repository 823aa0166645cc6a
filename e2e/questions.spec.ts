import { addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer } from '@kayoeru/dev/testing/server';
import { AN_ANSWER, addTeacher, questionFor } from '@kayoeru/dev/testing/teachers';
import type { Page } from '@playwright/test';
import { KEEPS_APP, restartOffline } from './support/offline';
import { button } from './support/page';
import { expect, test } from './support/test';

const OFFLINE = 'Offline — try again when connected.';

async function addPeople(server: TestServer) {
  const home = { homeStationId: (await addStation(server.db)).id };
  return { home, parent: await server.signIn(home), teacher: await addTeacher(server, { capacity: 3 }, home) };
}

async function writeQuestion(page: Page, title: string) {
  await button(page, 'つるかめ先生').click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Your question').fill('図をかかずに式だけで解いてしまいます。');
}

test('Acceptance check 10: Teacher capacity', async ({ server, openApp }) => {
  const { home, parent, teacher } = await addPeople(server);
  const other = await server.signIn(home);
  for (const question of [questionFor(teacher), questionFor(teacher)]) await other.post('/questions', question);
  const page = await openApp(parent, '/questions');
  const late = await openApp(other, '/questions');
  await expect(button(page, '1 place left')).toBeEnabled();
  await writeQuestion(late, '間に合わない質問');

  await writeQuestion(page, '速さの問題');
  await expect(page.getByText('19 / 1,000')).toBeVisible();
  await button(page, 'Send question').click();
  await expect(button(page, '速さの問題')).toContainText('Open');
  await page.getByRole('radio', { name: 'Ask a teacher' }).click();
  await expect(button(page, '0 places left')).toBeDisabled();

  await button(late, 'Send question').click();
  await expect(late.getByText('This teacher is not accepting questions now.', { exact: true })).toBeVisible();

  await page.getByRole('radio', { name: 'My questions' }).click();
  await button(page, '速さの問題').click();
  await button(page, 'Withdraw this question').click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(page.getByText('This question was withdrawn.')).toBeVisible();

  await late.reload();
  await button(late, '1 place left').click();
  await expect(late.getByLabel('Title')).toHaveValue('間に合わない質問');
});

test('Acceptance check 11: Answer links', async ({ server, openApp }) => {
  const { parent, teacher } = await addPeople(server);
  const { id } = (await parent.post('/questions', { ...questionFor(teacher), title: '<b>太字</b>' })).body;
  const answer = '詳しくはhttps://example.com/a?b=1をご覧ください。<a href="javascript:alert(1)">こちら</a>';
  await teacher.post(`/teacher/questions/${id}/answer`, { answer });

  const page = await openApp(parent, `/questions/${id}`);
  await expect(page.getByText('<b>太字</b>')).toBeVisible();
  await expect(page.getByText(answer)).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['https://example.com/a?b=1']);

  await page.getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'example.com' })).toBeVisible();
  await expect(page.getByTitle('Web page')).toHaveAttribute('src', 'https://example.com/a?b=1');
});

test('a parent asks, the teacher answers, and the parent is told', async ({ server, openApp }) => {
  const { parent, teacher } = await addPeople(server);
  await server.runJobs();
  const page = await openApp(parent, '/questions', KEEPS_APP);
  await writeQuestion(page, '速さの問題');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await button(page, 'Send question').click();
  await expect(page.getByRole('dialog').getByText(OFFLINE, { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Send question').click();
  await button(page, 'Back').click();

  const desk = await openApp(teacher, '/more', KEEPS_APP);
  await button(desk, 'Teacher inbox').click();
  await button(desk, '速さの問題').click();
  await desk.getByLabel('Your answer').fill('線分図から。');
  await button(desk, 'Send answer').click();
  await expect(desk.getByText('Use at least 20 characters.')).toBeVisible();
  await restartOffline(desk, /(?=.*"endpointName":"inbox")(?=.*線分図から。)/);
  await button(desk, 'draft kept').click();
  await expect(desk.getByLabel('Your answer')).toHaveValue('線分図から。');
  await desk.context().setOffline(false);
  await desk.getByLabel('Your answer').fill(AN_ANSWER.answer);
  await button(desk, 'Send answer').click();
  await expect(desk.getByText('No open questions')).toBeVisible();

  await button(desk, 'Change capacity').click();
  await button(desk, 'One more').click();
  await desk.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(async () => (await parent.get('/teachers')).body.teachers).toMatchObject([{ remaining: 4 }]);

  await button(page, 'Notifications, 1 unread').click();
  await page.getByRole('link', { name: 'つるかめ先生 has answered' }).click();
  await expect(page.getByText(AN_ANSWER.answer)).toBeVisible();

  await restartOffline(page, AN_ANSWER.answer);
  await expect(page.getByText(AN_ANSWER.answer)).toBeVisible();
  await page.goto('/questions');
  await expect(page.getByText(OFFLINE, { exact: true }).filter({ visible: true })).toBeVisible();
});
