import { AxeBuilder } from '@axe-core/playwright';
import { addSchool, addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer } from '@kayoeru/dev/testing/server';
import type { Page } from '@playwright/test';
import { readChart, readTable } from './support/charts';
import { HISTORY_CASES, addHistoryCase, addPasses, addScores } from './support/histories';
import { KEEPS_APP, restartOffline } from './support/offline';
import { expect, test } from './support/test';

const SIX_YEARS = [2021, 2022, 2023, 2024, 2025, 2026];

async function signInParent(server: TestServer) {
  return server.signIn({ homeStationId: (await addStation(server.db)).id, scoreScale: 'sapix' });
}

function sectionsOf(page: Page) {
  const [scores, results] = ['Score history', 'University results'].map((name) => page.getByRole('region', { name }));
  const drawn = (section: typeof scores) => () => readChart(section.getByRole('img'));
  return { scores, results, line: drawn(scores), bars: drawn(results) };
}

const DRAWINGS = {
  'six years': { scores: '54|55|55|56|57|58', totals: '174|192|204|213|231|249' },
  'a gap at the start': {
    scores: '|55|53|56|57|58',
    totals: '|192|204|213|231|249',
    gaps: [[2021]],
    lines: [SIX_YEARS.slice(1)],
  },
  'a gap in the middle': {
    scores: '54|55||56|57|58',
    totals: '174|192||213|231|249',
    gaps: [[2023]],
    lines: [
      [2021, 2022],
      [2024, 2025, 2026],
    ],
  },
  'a gap of two years': {
    scores: '58|57|||55|52',
    totals: '249|231|||192|174',
    gaps: [[2023, 2024]],
    lines: [
      [2021, 2022],
      [2025, 2026],
    ],
  },
  'a lone point between gaps': {
    scores: '50||53.5||51|52',
    totals: '90||120||105|135',
    gaps: [[2022], [2024]],
    lines: [[2025, 2026]],
  },
  'one year': { scores: '|||||47', totals: '|||||3', gaps: [SIX_YEARS.slice(0, 5)], lines: [] },
  'eight years': { scores: '40|44|49|53|58|63', totals: '15|30|45|60|75|90' },
  'all values equal': { scores: '50|50|50|50|50|50', totals: '60|60|60|60|60|60' },
  'a zero year': {
    scores: '36|35||37|36|37',
    totals: '9|0||6|0|12',
    gaps: [[2023]],
    lines: [
      [2021, 2022],
      [2024, 2025, 2026],
    ],
  },
  'a count above 1,000': { scores: '66|67|67|68|67|68', totals: '960|1,062|1,035|1,593|1,233|1,260' },
};

test('every shape of history is drawn as it is, from the narrowest phone to a tablet', async ({ server, openApp }) => {
  const names = Object.keys(HISTORY_CASES);
  for (const [index, name] of names.entries()) {
    await addHistoryCase(server.db, (await addSchool(server.db, { id: `case-${index}` })).id, HISTORY_CASES[name]);
  }
  const page = await openApp(await signInParent(server));
  const { line, bars } = sectionsOf(page);

  for (const [index, name] of names.entries()) {
    await test.step(name, async () => {
      const { scores, totals, gaps = [], lines = [SIX_YEARS] } = DRAWINGS[name];
      const figures = HISTORY_CASES[name];
      const markerCounts = scores.split('|').map((label) => (label ? 1 : 0));
      await page.goto(`/schools/case-${index}?tab=history`);
      for (const width of [820, 320]) {
        await page.setViewportSize({ width, height: 1100 });
        const frame = { years: SIX_YEARS, gaps, faults: [] };
        await expect.poll(line).toMatchObject({ ...frame, labels: scores.split('|'), lines, markerCounts });
        await expect.poll(bars).toMatchObject({ ...frame, labels: totals.split('|') });
      }
      expectInProportion((await line()).pointHeights, figures.scores);
      expectInProportion(
        [0, ...(await bars()).barHeights],
        [0, ...totals.split('|').map((total) => Number(total.replace(',', '')))],
      );
    });
  }
});

/** Heights rise with their figures along one straight line, to within two points. */
function expectInProportion(allHeights: (number | null)[], allFigures: (number | null)[]) {
  const heights = allHeights.filter((height) => height !== null);
  const figures = allFigures.filter((figure) => figure !== null).slice(-heights.length);
  const spread = (values: number[]) => Math.max(...values) - Math.min(...values);
  const slope = spread(figures) && spread(heights) / spread(figures);
  expect(spread(heights) > 10).toBe(spread(figures) > 0);
  for (const [index, figure] of figures.entries()) {
    expect(Math.abs(Math.min(...heights) + slope * (figure - Math.min(...figures)) - heights[index])).toBeLessThan(2);
  }
}

test('the score line switches scale, overlays all four, and stays readable offline', async ({ server, openApp }) => {
  const { id } = await addSchool(server.db);
  await addScores(server.db, id, [50, null, 51, 54], 'sapix', 'boys');
  await addScores(server.db, id, [52, null, 53, 54], 'sapix', 'girls');
  await addScores(server.db, id, [62, 61, 60, 59], 'yotsuya');
  await addScores(server.db, id, [61, 61, 61, 60], 'nichinoken');
  await addScores(server.db, id, [70, 70, 71, 71], 'shutoken');
  const parent = await signInParent(server);
  await parent.put('/favorites', { schoolIds: [id] });
  // The school's page is never opened while there is a connection.
  const page = await openApp(parent, '/favorites', { ...KEEPS_APP, colorScheme: 'dark' });
  await restartOffline(page, 'scoreHistory');
  await page.goto(`/schools/${id}?tab=history`);
  const { scores, results, line } = sectionsOf(page);

  await expect(scores.getByRole('radio', { name: 'SAPIX' })).toBeChecked();
  await expect.poll(line).toMatchObject({ labels: ['', '', '52 50', '', '53 51', '54'], faults: [] });
  await expect(scores.getByRole('listitem')).toContainText([
    /SAPIX · Boys.*\+4 in 3 years/,
    /SAPIX · Girls.*\+2 in 3 years/,
  ]);
  await expect(scores.getByTestId('trend')).toHaveText('Getting harder');
  await expect(results).toContainText('No university results are listed yet');

  await scores.getByRole('radio', { name: 'Yotsuya' }).tap();
  await expect
    .poll(line)
    .toMatchObject({ labels: ['', '', '62', '61', '60', '59'], lines: [SIX_YEARS.slice(2)], faults: [] });
  await expect(scores.getByTestId('trend')).toHaveText('Getting easier−3 in 3 years');
  await expect(scores.getByRole('img')).toHaveAccessibleName(
    'Yotsuya Otsuka, −3 in 3 years, 2021: No data, 2022: No data, 2023: 62, 2024: 61, 2025: 60, 2026: 59.',
  );

  await scores.getByRole('radio', { name: 'All' }).tap();
  await scores.getByRole('radio', { name: 'Girls' }).tap();
  await expect
    .poll(line)
    .toMatchObject({ labels: ['', '', '70 62 61 52', '70 61', '71 61 60 53', '71 60 59 54'], faults: [] });
  const dashes = await scores
    .locator('[data-testid=lines] path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('stroke-dasharray')));
  expect(new Set(dashes).size).toBe(4);
  expect((await new AxeBuilder({ page }).include('[aria-label="Score history"]').analyze()).violations).toEqual([]);

  await scores.getByRole('button', { name: 'Show table' }).tap();
  await expect
    .poll(() => readTable(scores.getByRole('table')))
    .toEqual([
      ['', ...SIX_YEARS.map(String)],
      ['SAPIX · Girls', '—', '—', '52', '—', '53', '54'],
      ['Yotsuya Otsuka', '—', '—', '62', '61', '60', '59'],
      ['Nichinoken', '—', '—', '61', '61', '61', '60'],
      ['Shutoken', '—', '—', '70', '70', '71', '71'],
    ]);
});

test('the placement bars show one category, shares, a year in detail and the rate’s sum', async ({
  server,
  openApp,
}) => {
  const { id } = await addSchool(server.db);
  const passes = {
    東京大学: [null, 0, 8, 12],
    一橋大学: [null, 0, 4, 7],
    早慶上理: [60, 80, 90, 100],
    GMARCH: [200, 320, 330, 340],
  };
  await addPasses(server.db, id, passes, [200, 200, null, 212]);
  const page = await openApp(await signInParent(server), `/schools/${id}?tab=history`, {
    viewport: { width: 320, height: 900 },
  });
  const { results, bars } = sectionsOf(page);

  await expect
    .poll(bars)
    .toMatchObject({ labels: ['', '', '260*', '400', '432', '459'], barParts: [0, 0, 2, 2, 3, 3], faults: [] });
  // The year that lacks a category would make the rise look three times as large.
  await expect(results.getByTestId('trend')).toHaveText('Improving+59 passes in 2 years');
  await expect(results.getByTestId('pass-rate')).toHaveText(/9\.0%2026 東京一科: 19 passes ÷ 212 graduates/);

  await results.getByRole('button', { name: '2026 in detail' }).tap();
  await expect(results.getByRole('group', { name: '2026 in detail' })).toHaveText(
    /212 graduates\s+東京一科\s+19 passes\s+9\.0%\s+東京大学 12\s+一橋大学 7\s+早慶上理\s+100 passes\s+47\.2%\s+GMARCH\s+340 passes\s+160\.4%/,
    { useInnerText: true },
  );
  expect((await new AxeBuilder({ page }).include('[aria-label="University results"]').analyze()).violations).toEqual(
    [],
  );

  await results.getByRole('radio', { name: 'Share of graduates' }).tap();
  await expect
    .poll(bars)
    .toMatchObject({ labels: ['', '', '130%*', '200%', '', '217%'], gaps: [[2021, 2022], [2025]], faults: [] });
  await results.getByRole('switch', { name: '東京一科 only' }).tap();
  await expect
    .poll(bars)
    .toMatchObject({ labels: ['', '', '', '0.0%', '', '9.0%'], barParts: [0, 0, 0, 0, 0, 1], faults: [] });

  await results.getByRole('button', { name: 'Show table' }).tap();
  await expect
    .poll(async () => (await readTable(results.getByRole('table'))).slice(1))
    .toEqual([
      ['東京一科', '—', '—', '—', '0.0%', '—', '9.0%'],
      ['Graduates', '—', '—', '200', '200', '—', '212'],
    ]);
});

test('a school with no figures has a finished page, which names an operator’s own rate', async ({
  server,
  openApp,
}) => {
  const { id } = await addSchool(server.db, { officialUrl: 'https://school.example/', topUniPassRate: 12.5 });
  const page = await openApp(await signInParent(server), `/schools/${id}?tab=history`);

  await expect(page.getByText('No history is listed yet')).toBeVisible();
  await expect(page.getByTestId('pass-rate')).toHaveText(/12\.5%As entered by the operator/);
  await expect(page.getByText('Open the official site')).toBeVisible();
  await expect(page.getByTestId('year')).toHaveCount(0);
});
