/** How a school stands against a filter. They are ordered, so "and" is the least and "or" the greatest. */
export const FAILS = 0;
export const UNKNOWN = 1;
export const MEETS = 2;
export type Verdict = typeof FAILS | typeof UNKNOWN | typeof MEETS;

export function both(one: Verdict, other: Verdict): Verdict {
  return one < other ? one : other;
}

export function either(one: Verdict, other: Verdict): Verdict {
  return one > other ? one : other;
}

export function isTrue(fact: boolean | null): Verdict {
  if (fact === null) return UNKNOWN;
  return fact ? MEETS : FAILS;
}

export function isOneOf<Value>(value: Value | null, chosen: ReadonlySet<Value>): Verdict {
  if (chosen.size === 0) return MEETS;
  return value === null ? UNKNOWN : isTrue(chosen.has(value));
}

/** An empty list of values is one that is not known. */
export function hasAnyOf<Value>(values: readonly Value[], chosen: ReadonlySet<Value>): Verdict {
  if (chosen.size === 0) return MEETS;
  return values.length === 0 ? UNKNOWN : isTrue(values.some((value) => chosen.has(value)));
}

/** No figure is below zero, so a minimum of zero alone asks nothing. */
export function isWithin(figure: number | null, least = 0, most = Infinity): Verdict {
  if (least === 0 && most === Infinity) return MEETS;
  return figure === null ? UNKNOWN : isTrue(least <= figure && figure <= most);
}
