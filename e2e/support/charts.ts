import type { Locator } from '@playwright/test';

/** Reads a chart as the eye does: by where on the screen each thing is drawn, against the years on its axis. */
export function readChart(chart: Locator) {
  return chart.evaluate((root) => {
    const find = (selector: string) =>
      [...root.querySelectorAll(selector)].map((node) => {
        const box = node.getBoundingClientRect();
        return {
          node,
          box,
          text: node.textContent.replace(/\s+/g, ' '),
          x: box.x + box.width / 2,
          y: box.y + box.height / 2,
        };
      });
    const [years, values, markers, gaps] = ['year', 'value', 'marker', 'gap'].map((id) => find(`[data-testid=${id}]`));
    const yearsUnder = ({ left, right }: DOMRect) =>
      years.filter(({ x }) => x > left - 2 && x < right + 2).map(({ text }) => Number(text));
    const byYear = (things: typeof years) =>
      years.map((year) => things.filter(({ x }) => Math.abs(x - year.x) < 2).sort((a, b) => a.y - b.y));

    // The rules are paths too, a point thick.
    const paths = find('[data-testid=lines] path').filter(
      ({ node, box }) => box.width > 5 && Number(node.getAttribute('stroke-width')) > 1,
    );
    const ends = paths.flatMap(({ node }) => {
      const path = node as SVGPathElement;
      return [0, path.getTotalLength()].map((length) =>
        path.getPointAtLength(length).matrixTransform(path.getScreenCTM()!),
      );
    });
    const blocks = find('[data-testid=bars] div').filter(
      ({ node, box }) => box.height > 0 && getComputedStyle(node).backgroundColor !== 'rgba(0, 0, 0, 0)',
    );

    const frame = root.getBoundingClientRect();
    const overlap = (a: DOMRect, b: DOMRect) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;
    const isCut = ({ top, left, right }: DOMRect) =>
      top < frame.top - 0.5 || left < frame.left - 0.5 || right > frame.right + 0.5;
    const solids = [...values, ...years, ...markers, ...gaps, ...blocks];

    return {
      years: years.map(({ text }) => Number(text)),
      /** Each year's labels from the top down. */
      labels: byYear(values).map((column) => column.map(({ text }) => text).join(' ')),
      markerCounts: byYear(markers).map(({ length }) => length),
      gaps: gaps.filter(({ text }) => text === 'No data').map(({ box }) => yearsUnder(box)),
      /** The years that each unbroken line joins. */
      lines: paths.map(({ box }) => yearsUnder(box)),
      /** How far above the years' labels each year's highest marker is. */
      pointHeights: byYear(markers).map(([top], column) => (top ? years[column].y - top.y : null)),
      barHeights: byYear(blocks).map((bar) => (bar.length > 0 ? bar.at(-1)!.box.bottom - bar[0].box.top : 0)),
      barParts: byYear(blocks).map(({ length }) => length),
      faults: [
        ...values
          .filter((value) => solids.some((other) => other !== value && overlap(value.box, other.box)))
          .map(({ text }) => `${text} overlaps`),
        ...values.filter(({ box }) => isCut(box)).map(({ text }) => `${text} is cut off`),
        ...ends
          .filter((end) => !markers.some(({ x, y }) => Math.hypot(x - end.x, y - end.y) < 2))
          .map(() => 'a line misses its marker'),
      ],
    };
  });
}

/** A table's rows, each as the texts of its heading and cells. */
export function readTable(table: Locator) {
  return table
    .getByRole('row')
    .evaluateAll((rows) =>
      rows.map((row) =>
        [...row.querySelectorAll<HTMLElement>('[role$=header], [role=cell]')].map((cell) =>
          cell.innerText.replace(/\s+/g, ' ').trim(),
        ),
      ),
    );
}
