import { attempt, isNil } from 'es-toolkit';
import { quote } from '../findings';
import { LIMITS, refuseBeyond } from '../limits';
import { type Plan, isSkipped, reportFailure } from '../plan';
import type { Entry, Origin, Table } from '../table';
import type { Kind, Surroundings } from '../values/kind';
import { type Body, type BodyRow, DASH } from './body';
import type { Header } from './header';
import type { Layout } from './layout';
import type { Sheet } from './sheet';

/** A table as it was found in a sheet. */
export interface TableSheet {
  /** The file and, in a workbook, the sheet, as messages name them. */
  file: string;
  table: Table;
  sheet: Sheet;
  /** What stands above the header, then the sheet's name and the file's. */
  title: string;
  header: Header;
  body: Body;
  layout: Layout;
}

/** One entry for each row or, where figures run across, for each of a row's figures. */
export function readEntries(source: TableSheet, plan: Plan): Entry[] {
  const { file, body, layout } = source;
  const { data, remarks } = body;
  refuseBeyond(LIMITS.figures, data.length * layout.figures.length, 'figures');

  if (layout.ignored.length > 0) plan.notes.add({ file }, `Ignored columns: ${layout.ignored.join(', ')}.`);
  if (data.length === 0) plan.notes.add({ file }, 'It has no rows below its header.');
  for (const row of remarks) plan.notes.add({ file, row }, 'Skipped as a remark, units or a total.');
  return data.flatMap((row) => readRow(source, row, plan));
}

function readRow(source: TableSheet, { row, cells, captioned }: BodyRow, plan: Plan): Entry[] {
  const { file, table, sheet, header, layout } = source;
  const headingOf = (name: string): string =>
    layout.columns.get(name)?.text ?? table.columns[name]?.headings[0] ?? name;
  const textOf = (name: string): string => layout.set.get(name) ?? cells[layout.columns.get(name)?.index ?? -1] ?? '';
  const surroundings: Surroundings = {
    today: plan.today,
    directory: plan.directory,
    hasDecimalCommas: sheet.delimiter === ';',
    title: source.title,
    beside: textOf,
    note: (message) => plan.notes.add({ file, row }, message),
  };

  const failures: { column?: string; failure: unknown }[] = [];
  function read(name: string, text: string, column: string): unknown {
    const [failure, value] = attempt(() => readCell(text, table.columns[name]?.kind, surroundings));
    if (failure) failures.push({ column, failure });
    return failure ? undefined : value;
  }

  const origin: Origin = { file, row, headingOf, isFaulty: false };
  const shared: Entry = { ...layout.named, ...captioned, origin };
  for (const name of [...layout.columns.keys(), ...layout.set.keys()]) {
    shared[name] = read(name, textOf(name), headingOf(name));
  }
  const figures = layout.figures.map(({ index, text, heading: { column, values } }) => ({
    ...shared,
    ...values,
    [column]: read(column, cells[index] ?? '', text),
  }));
  if (sheet.delimiter && cells.slice(header.cells.length).some(Boolean)) {
    failures.push({
      failure: `It has more cells than the header. Put quotes around a value that contains "${sheet.delimiter}".`,
    });
  }

  const skip = failures.find(({ failure }) => isSkipped(plan, failure));
  for (const { column, failure } of skip ? [skip] : failures) reportFailure(plan, { file, row, column }, failure);
  origin.isFaulty = failures.length > 0;
  return skip ? [] : (figures.length > 0 ? figures : [shared]).filter((entry) => meetsNeeds(entry, table, plan));
}

const NO_VALUE = /^(?:なし|無し?|未定|不明|非公[表開]|未公表|n\/?a|null|none)$/i;
const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|#+)$/;

function readCell(text: string, kind: Kind<unknown> | undefined, surroundings: Surroundings): unknown {
  if (text === '' || !kind) return undefined;
  if (DASH.test(text)) return null;
  // なし is an answer where yes or no is asked, and elsewhere the lack of one.
  if (NO_VALUE.test(text)) return attempt(() => kind.read(text, surroundings))[1] ?? null;
  if (FORMULA_ERROR.test(text)) throw new Error(`Its formula has no result (${text}).`);
  const value = kind.read(text, surroundings);
  if (value === undefined) throw new Error(`${quote(text)} is not ${kind.expected}.`);
  return value;
}

function meetsNeeds(entry: Entry, { needs, across }: Table, plan: Plan): boolean {
  const { file, row, isFaulty } = entry.origin;
  const ofFigure = across && !isNil(entry[across.figures[0]]) ? across.needs : [];
  const unmet = [...needs, ...ofFigure].filter((names) => names.every((name) => isNil(entry[name])));
  for (const names of isFaulty ? [] : unmet) {
    const column = names.map((name) => entry.origin.headingOf(name)).join(' or ');
    plan.problems.add({ file, row, column }, 'It needs a value. To repeat the one above, write 〃.');
  }
  return unmet.length === 0;
}
