import type { Line } from '../outline';
import { BOOKING_WORD, type Field } from '../wording/labels';

export const WEB_ADDRESS = /https?:\/\/[!-'*-~]+/g;
export const IS_BOOKING = new RegExp(`${BOOKING_WORD}|参加登録`);
const BOOKING_ADDRESS = /mirai-compass\.net\/.*event|reserv|booking|yoyaku|forms\.gle|google\.com\/forms/i;
const OTHER_FORM = /出願|資料|問い?合|メール(?:マガ|で受)|方法|手順|マニュアル|証明書/;

/** The link in a line by which one books, as written. */
export function findBookingLink({ text, written, links }: Line, field: Field | undefined): string | undefined {
  const isAboutBooking = field === 'booking' || field === 'seats' || (IS_BOOKING.test(text) && !/出願|資料/.test(text));
  const usable = links.filter(
    (link) => !OTHER_FORM.test(link.text) && !/^(?:#|mailto:|tel:|javascript:)|\.pdf$/i.test(link.href),
  );
  const link =
    usable.find(({ href }) => BOOKING_ADDRESS.test(href)) ??
    (isAboutBooking ? (usable.find((each) => IS_BOOKING.test(each.text)) ?? usable[0]) : undefined);
  return link?.href ?? written.match(WEB_ADDRESS)?.find((address) => isAboutBooking || BOOKING_ADDRESS.test(address));
}
