import { escape } from 'es-toolkit';

export interface Markup {
  source: string;
}

type Part = Markup | Markup[] | string | null | false | undefined;

/** A template in which strings are text, and only other templates are markup. */
export function html(pieces: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: String.raw({ raw: pieces }, ...parts.map(sourceOf)) };
}

function sourceOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return escape(part);
  return Array.isArray(part) ? part.map(sourceOf).join('') : part.source;
}
