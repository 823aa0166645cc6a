import type { Localized } from '@kayoeru/contract/language';

/** A request that is turned down for a reason that the user can act on. Throw it anywhere. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly text: Localized;

  constructor(status: number, code: string, text: Localized) {
    super(text.en);
    this.status = status;
    this.code = code;
    this.text = text;
  }
}

export function notFound(thing: Localized): Refusal {
  return new Refusal(404, 'not_found', { en: `That ${thing.en} was not found.`, ja: `${thing.ja}が見つかりません。` });
}
