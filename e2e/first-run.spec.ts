import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { apiClient } from '@kayoeru/dev/testing/api-client';
import { stayOnLoopback } from '@kayoeru/dev/testing/device';
import { test as base, expect } from '@playwright/test';

interface Run {
  /** What the command printed after a label. */
  printed: (label: string) => string;
  stop: () => Promise<unknown[]>;
}

const test = base.extend<{ start: (environment: object, ...args: string[]) => Promise<Run> }>({
  /** Runs what `npm start` runs once it has built the app. */
  start: async ({ context }, provide) => {
    await stayOnLoopback(context);
    const stops: Run['stop'][] = [];
    await provide(async (environment, ...args) => {
      const env = { PORT: '0', ...environment };
      const command = spawn(process.execPath, ['--import=tsx', 'dev/start.ts', ...args], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const ended = once(command, 'exit');
      const stop = () => (command.kill('SIGINT'), ended);
      stops.push(stop);
      let output = '';
      command.stdout.setEncoding('utf8').on('data', (text) => (output += text));
      await expect.poll(() => output, { timeout: 150_000 }).toContain('Database');
      return { printed: (label) => output.match(`  ${label} +(.+)`)![1], stop };
    });
    await Promise.all(stops.map((stop) => stop()));
  },
});

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });
test.slow();

test('a newcomer signs in with one click, sees an alert arrive, and finds their mail', async ({ page, start }) => {
  const { printed } = await start({ DEV_DATABASE: 'memory' });
  await page.goto(printed('Start here'));
  const app = page.getByTitle('The app').contentFrame();

  await page.getByRole('button', { name: 'Parent with favourites' }).click();
  for (const name of ['Booking opens today', 'Booking opens tomorrow', /news/i]) {
    await expect(app.getByRole('region', { name })).toContainText(/月見坂|葵野|こもれび|汐見野|白樺|みなも/);
  }

  await page.getByRole('button', { name: 'Add an event' }).click();
  await expect(app.getByText('月見坂女子: a new event')).toBeVisible();
  const added = page.getByRole('listitem').filter({ hasText: '第1回 追加説明会' });
  await added.getByRole('button', { name: 'Fill' }).click();
  await added.getByRole('button', { name: 'Reopen' }).click();
  await app.getByText('月見坂女子: a seat has opened').click();
  await expect(app.getByRole('heading', { name: '第1回 追加説明会' })).toBeVisible();
  await added.getByRole('button', { name: 'Move a week' }).click();
  await expect(app.getByText('月見坂女子: an event has changed')).toBeVisible();
  await page.getByRole('button', { name: 'Run the morning jobs now' }).click();
  await expect(page.getByRole('status')).toContainText('have gone out');

  await page.getByRole('button', { name: 'Teacher' }).click();
  await expect(app.getByText('過去問で時間が足りなくなります')).toBeVisible();
  await page.getByRole('button', { name: 'New parent' }).click();
  await expect(app.getByText('Your home station')).toBeVisible();

  await apiClient(printed('App')).post('/auth/email-link', { email: 'someone@kayoeru.test' });
  const mail = page.getByRole('region', { name: 'Mailbox' }).getByRole('group').filter({ hasText: 'someone@' });
  await expect(mail.locator('a')).toHaveAttribute('href', /sign-in\?code=/);
  expect((await new AxeBuilder({ page }).include('body > main').analyze()).violations).toEqual([]);
});

test('what a user saves on a data folder is there after a restart', async ({ start }, { outputDir }) => {
  await mkdir(outputDir, { recursive: true });
  await writeFile(
    `${outputDir}/schools.csv`,
    'id,name,prefecture,type,lat,lng\nown,本物中学校,tokyo,private,35.61,139.67',
  );
  const first = await start({}, '--data', outputDir);
  const { signIn } = await (await fetch(`${first.printed('Start here')}/sign-in/family`, { method: 'POST' })).json();
  const memo = { memo: '駅から近い', editedAt: new Date().toISOString() };
  await apiClient(first.printed('App'), signIn.session.token).put('/favorites/own/memo', memo);
  expect(await first.stop()).toEqual([0, null]);

  const second = await start({}, '--data', outputDir);
  const { body } = await apiClient(second.printed('App'), signIn.session.token).get('/favorites');
  await second.stop();
  await rm(second.printed('Database'), { recursive: true });
  expect(body.favorites).toMatchObject([{ schoolId: 'own', memo: '駅から近い' }]);
});
