const MEGABYTE = 1024 * 1024;

/** Past these, an import is refused before the work is done. */
export const LIMITS = {
  tableMegabytes: 20,
  unpackedWorkbookMegabytes: 100,
  feedMegabytes: 64,
  layerMegabytes: 20,
  rows: 200_000,
  columns: 500,
  /** Of tables one below another, or of a table's printed pages. */
  headers: 5000,
  /** Rows times the columns of figures, where years, scales or universities run across. */
  figures: 500_000,
};

export function refuseBeyond(most: number, amount: number, unit: string): void {
  if (amount > most) throw new Error(`It is over the limit of ${most.toLocaleString('en')} ${unit}.`);
}

export function toMegabytes(bytes: number): number {
  return bytes / MEGABYTE;
}
