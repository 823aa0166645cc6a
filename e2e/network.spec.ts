import { addStation } from '@kayoeru/dev/testing/rows';
import { expect, test } from './support/test';

test('a slow request shows a spinner, times out, and can be tried again', async ({ server, openApp }) => {
  const page = await openApp(await server.signIn({ homeStationId: (await addStation(server.db)).id }), '/api/health');
  let isStalled = true;
  await page.route('**/api/news', (route) => (isStalled ? undefined : route.continue()));
  await page.goto('/news');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('The server took too long. Please try again.').last()).toBeVisible();

  isStalled = false;
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Favourite a school to get its news here every morning.')).toBeVisible();
});
