import { FORMAT_VERSIONS, type Fixture, STORED_AT, openFixture } from '@kayoeru/dev/formats/fixture';
import { expect, test as base } from './support/test';

const READABLE = {
  '/favorites': ['電車の中で書いたメモ', /若中|若葉台中等教育学校/],
  '/saved-events': ['学校説明会', '暁祭'],
  '/events/briefing': ['体育館'],
  '/schools/A': ['暁成中学校', '67.5'],
  '/news': ['体育祭を行いました'],
  '/interviews': ['六年間の部活動'],
  '/questions/00000000-0000-4000-8000-000000000001': ['九月から始めれば十分です'],
  '/notifications': ['学校説明会'],
};

for (const version of FORMAT_VERSIONS) {
  const test = base.extend<{ format: string; fixture: Fixture }>({
    format: version,
    fixture: async ({ format }, provide) => {
      const fixture = await openFixture(format);
      await provide(fixture);
      await fixture.close();
    },
    server: ({ fixture }, provide) => provide(fixture.server),
  });

  test(`device storage of format ${version} is readable with no server, and its edits are then sent`, async ({
    fixture: { server, storage, parent },
    openApp,
  }) => {
    const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
    const page = await openApp(null, 'about:blank', { storageState });
    await page.clock.install({ time: STORED_AT });
    await page.route('**/api/**', (route) => route.abort());

    for (const [path, texts] of Object.entries(READABLE)) {
      await page.goto(path);
      for (const text of texts) await expect(page.locator('body')).toContainText(text);
    }
    await page.goto('/contact');
    await expect(page.locator('textarea')).toHaveValue('書きかけの要望');

    await page.unrouteAll();
    await page.reload();
    const get = async (path: string) => (await parent.get(path)).body;
    // Edits go in order, and this is the last.
    await expect.poll(() => get('/profile')).toMatchObject({ digestEnabled: false });
    expect((await get('/favorites')).favorites).toMatchObject([
      { schoolId: 'B', memo: '電車の中で書いたメモ' },
      { schoolId: 'A', memo: '図書館が広い📚', displacedMemo: null },
      { schoolId: 'D' },
    ]);
    expect((await get('/events/festival')).pref).toMatchObject({ saved: true, notify: false });
    expect((await get('/notifications')).notifications[0].read).toBe(true);
  });
}
