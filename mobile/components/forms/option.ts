import type { Icon } from '../text/Glyph';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Icon;
}

/** What every control takes that picks one of several options. */
export interface OneOf<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function optionsOf<Value>(values: readonly Value[], labelOf: (value: Value) => string): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}
